const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator of numbers between 0 and 1. Equal seeds give equal sequences. */
export function createRandom(seed: number): () => number {
  // Without the cube, consecutive seeds would start with nearly equal numbers.
  let state = ((seed + MULTIPLIER) ** 3 % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
