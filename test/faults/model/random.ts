export type Random = ReturnType<typeof createRandom>;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator, for the choices that depend on the current records. */
export function createRandom(seed: number) {
  let state = (seed % (MODULUS - 1)) + 1;

  /** Both ends are inclusive. */
  function getInteger(min: number, max: number) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state % (max - min + 1));
  }

  return {
    getInteger,
    isChosen: (percent: number) => getInteger(1, 100) <= percent,
    pickValue: <T>(values: readonly T[]): T | undefined =>
      values[getInteger(0, Math.max(0, values.length - 1))],
  };
}
