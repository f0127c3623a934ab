export interface Random {
  /** In [0, 1). */
  nextFraction(): number;
  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;
/** Spreads consecutive seeds over the state space, whose first values would otherwise be nearly equal. */
const SEED_MULTIPLIER = 0x9e3779b1;

/** The MINSTD linear congruential generator: equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  let state = ((Math.imul(seed, SEED_MULTIPLIER) >>> 0) % (MODULUS - 1)) + 1;

  function nextFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(nextFraction() * items.length)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  return {
    nextFraction,
    pickItem,
    nextInteger: (min, max) => min + Math.floor(nextFraction() * (max - min + 1)),
    nextBoolean: (probability) => nextFraction() < probability,
  };
}
