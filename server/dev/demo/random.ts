const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a number from 0 up to, but not including, 1. */
export type Random = () => number;

/** The Park–Miller generator, so that each seed gives the same sequence on every run. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function pickItem<Item>(random: Random, items: Item[]): Item {
  return items[Math.floor(random() * items.length)] as Item;
}
