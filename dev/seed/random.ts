export type IntegerRange = readonly [minimum: number, maximum: number];
export type DrawInteger = (range: IntegerRange) => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Park–Miller generator. Both ends of a range are inclusive. */
export function createRandomSource(seed: number): DrawInteger {
  let state = seed;
  return ([minimum, maximum]) => {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + (state % (maximum - minimum + 1));
  };
}
