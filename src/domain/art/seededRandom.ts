import { getItemAt } from '../collections/arrays';

export interface SeededRandom {
  /** Returns a number from min (inclusive) to max (exclusive). */
  getNumber: (min: number, max: number) => number;
  /** Returns an integer from min to max, both inclusive. */
  getInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** 32-bit FNV-1a. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash;
}

/** Returns a SplitMix32 generator. Equal seeds produce equal sequences. */
export function createSeededRandom(seed: string): SeededRandom {
  let state = hashText(seed);

  function getNumber(min: number, max: number): number {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    const fraction = ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
    return min + fraction * (max - min);
  }

  function getInteger(min: number, max: number): number {
    return Math.floor(getNumber(min, max + 1));
  }

  return {
    getNumber,
    getInteger,
    pickItem: (items) => getItemAt(items, getInteger(0, items.length - 1)),
  };
}
