import { getElement } from './arrays';
import { BOUNDARY_SYMBOL, encodeSymbol, SYMBOL_COUNT } from './encoding';
import type { Word } from './vocabulary';

const TRIGRAM_COUNT = SYMBOL_COUNT ** 3;

/** Returns the array of the core's SuffixFilter: for each symbol trigram, a mask of the symbols that precede it. */
export function buildSuffixFilter(words: readonly Word[]): number[] {
  const masks = new Array<number>(TRIGRAM_COUNT).fill(0);
  for (const word of words) {
    let trigramIndex = BOUNDARY_SYMBOL;
    for (const symbol of Array.from(word.text, encodeSymbol).reverse()) {
      masks[trigramIndex] = getElement(masks, trigramIndex) | (1 << symbol);
      trigramIndex = (trigramIndex * SYMBOL_COUNT + symbol) % TRIGRAM_COUNT;
    }
  }
  return masks;
}
