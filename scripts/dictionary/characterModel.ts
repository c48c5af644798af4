import { addToElement, createMatrix, getElement, sumValues } from './arrays';
import { BOUNDARY_SYMBOL, encodeCost, encodeSymbol, SYMBOL_COUNT } from './encoding';

const CONTEXT_LENGTH = 2;
const LOWER_ORDER_PRIOR_COUNT = 20;

function countSuccessors(words: ReadonlySet<string>, contextCount: number): Float64Array[] {
  const countRows = createMatrix(contextCount, SYMBOL_COUNT);
  for (const word of words) {
    let context = BOUNDARY_SYMBOL;
    for (const symbol of [...Array.from(word, encodeSymbol), BOUNDARY_SYMBOL]) {
      addToElement(getElement(countRows, context), symbol, 1);
      context = (context * SYMBOL_COUNT + symbol) % contextCount;
    }
  }
  return countRows;
}

/** Returns the array of the core's CharacterModel: the cost of each symbol after each pair of symbols in `words`. */
export function buildCharacterModel(words: readonly string[]): number[] {
  let probabilityRows = [new Array<number>(SYMBOL_COUNT).fill(1 / SYMBOL_COUNT)];
  for (let contextLength = 0; contextLength <= CONTEXT_LENGTH; contextLength++) {
    const lowerOrderRows = probabilityRows;
    probabilityRows = countSuccessors(new Set(words), SYMBOL_COUNT ** contextLength).map((counts, context) => {
      const totalCount = sumValues(counts) + LOWER_ORDER_PRIOR_COUNT;
      return getElement(lowerOrderRows, context % lowerOrderRows.length).map(
        (prior, symbol) => (getElement(counts, symbol) + LOWER_ORDER_PRIOR_COUNT * prior) / totalCount,
      );
    });
  }
  return probabilityRows.flat().map(encodeCost);
}
