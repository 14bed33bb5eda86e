const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a repeatable source of numbers from 0 to 1 (the Park–Miller generator). */
export function createSeededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Returns the item at `index`, wrapping around the end of the array. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[Math.floor(index) % items.length];
  if (item === undefined) throw new Error(`No item at index ${index} of ${items.length}.`);
  return item;
}
