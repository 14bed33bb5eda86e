import type { LengthRange } from './limits';

// U+2800, the blank Braille pattern, renders as nothing but is in no invisible category.
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;
const UNPAIRED_SURROGATE = /\p{Surrogate}/u;

export function normalizeText(text: string): string {
  return text.normalize('NFC').trim();
}

/** Counts Unicode code points after NFC normalization and trimming. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function normalizeClassCode(code: string): string {
  return code.replace(/\s/g, '').toUpperCase();
}

export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_CHARACTER.test(text);
}

/** False for NUL and unpaired surrogates, which PostgreSQL cannot store. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !UNPAIRED_SURROGATE.test(text);
}

/** Returns the user-visible reason that `text` is invalid, or undefined if it is valid. */
export function findTextError(text: string, { min, max }: LengthRange): string | undefined {
  const length = countCharacters(text);
  if (!isStorableText(text)) return "This has a character that can't be saved.";
  if (length === 0) return min > 0 ? "This can't be empty." : undefined;
  if (!hasVisibleCharacter(text)) return 'Write something that people can see.';
  if (length < min) return `Use at least ${min} characters.`;
  if (length > max) return `Use at most ${max} characters.`;
  return undefined;
}

/** Formats a count with its noun, as in "1 student" or "3 students". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${Math.abs(count) === 1 ? singular : plural}`;
}
