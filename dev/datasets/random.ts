/** A seeded pseudo-random sequence. */
export interface Random {
  /** In 0..1, excluding 1. */
  getFraction(): number;
  /** In `min`..`max`, inclusive. */
  getInteger(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  selectElement<T>(elements: readonly T[]): T;
  /** `count` must be at most the number of distinct `elements`. */
  selectDistinct<T>(elements: readonly T[], count: number): T[];
  /** Has the shape of the UUIDs that the app creates. */
  createId(): string;
}

const UINT32_RANGE = 2 ** 32;

export function createRandom(seed: number): Random {
  let state = seed;

  // Mulberry32
  function getUint32(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return (bits ^ (bits >>> 14)) >>> 0;
  }

  const getFraction = (): number => getUint32() / UINT32_RANGE;
  const getInteger = (min: number, max: number): number =>
    min + Math.floor(getFraction() * (max - min + 1));
  const getHexWord = (): string => getUint32().toString(16).padStart(8, '0');

  function selectElement<T>(elements: readonly T[]): T {
    const element = elements[getInteger(0, elements.length - 1)];
    if (element === undefined) {
      throw new Error('selectElement requires non-empty elements');
    }
    return element;
  }

  return {
    getFraction,
    getInteger,
    getBoolean: probability => getFraction() < probability,
    selectElement,
    selectDistinct<T>(elements: readonly T[], count: number) {
      const selection = new Set<T>();
      while (selection.size < count) {
        selection.add(selectElement(elements));
      }
      return [...selection];
    },
    createId: () =>
      (getHexWord() + getHexWord() + getHexWord() + getHexWord()).replace(
        /^(.{8})(.{4}).(.{3}).(.{3})/,
        '$1-$2-4$3-8$4-',
      ),
  };
}
