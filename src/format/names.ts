const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Wraps a right-to-left name in Unicode isolates, so that it cannot reorder the text beside it. */
export function isolateName(name: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(name) ? `\u200E\u2068${name}\u2069` : name;
}

export function formatFirstName(displayName: string): string {
  return isolateName(displayName.split(' ')[0] ?? displayName);
}

export function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}
