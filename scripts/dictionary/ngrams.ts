import { getElement, groupValues, sumValues } from './arrays';
import { UNKNOWN_WORD_ID } from './corpus';
import { encodeCost } from './encoding';

const WORD_ID_LIMIT = 2 ** 17;

/** An n-gram's count loses `scale * count ** exponent` to the lower order. Counts below `minCount` lose everything. */
interface Discount {
  scale: number;
  exponent: number;
  minCount: number;
}

const BIGRAM_DISCOUNT: Discount = { scale: 0.85, exponent: 0.7, minCount: 1 };
const TRIGRAM_DISCOUNT: Discount = { scale: 1, exponent: 0.7, minCount: 5 };

export interface Ngram {
  /** For a bigram, the previous word's id. For a trigram, the index of the bigram of its first two words. */
  context: number;
  wordId: number;
  count: number;
}

function encodeKey(context: number, wordId: number): number {
  return context * WORD_ID_LIMIT + wordId;
}

function countOccurrences(
  sentences: readonly number[][],
  findContext: (wordIds: readonly number[], index: number) => number | undefined,
): Ngram[] {
  const countByKey = new Map<number, number>();
  for (const wordIds of sentences) {
    wordIds.forEach((wordId, index) => {
      if (wordId === UNKNOWN_WORD_ID || wordIds[index - 1] === UNKNOWN_WORD_ID) return;
      const context = findContext(wordIds, index);
      if (context === undefined) return;
      const key = encodeKey(context, wordId);
      countByKey.set(key, (countByKey.get(key) ?? 0) + 1);
    });
  }
  return [...countByKey]
    .sort((first, second) => first[0] - second[0])
    .map(([key, count]) => ({ context: Math.floor(key / WORD_ID_LIMIT), wordId: key % WORD_ID_LIMIT, count }));
}

/** Both lists are sorted by context, then by word id. */
export function countNgrams(sentences: readonly number[][]): { bigrams: Ngram[]; trigrams: Ngram[] } {
  const bigrams = countOccurrences(sentences, (wordIds, index) => wordIds[index - 1]);
  const bigramIndexByKey = new Map(bigrams.map((bigram, index) => [encodeKey(bigram.context, bigram.wordId), index]));
  const trigrams = countOccurrences(sentences, (wordIds, index) =>
    index < 2
      ? undefined
      : bigramIndexByKey.get(encodeKey(getElement(wordIds, index - 2), getElement(wordIds, index - 1))),
  );
  return { bigrams, trigrams };
}

function buildNgramTable(ngrams: readonly Ngram[], discount: Discount): number[][] {
  const contexts: number[] = [];
  const backoffCosts: number[] = [];
  const firstEntries: number[] = [];
  const wordIds: number[] = [];
  const costs: number[] = [];
  for (const [context, successors] of groupValues(ngrams, (ngram) => ngram.context)) {
    const retainedSuccessors = successors.filter((ngram) => ngram.count >= discount.minCount);
    if (retainedSuccessors.length === 0) continue;
    const contextCount = sumValues(successors.map((ngram) => ngram.count));
    contexts.push(context);
    firstEntries.push(wordIds.length);
    let backoffProbability = 1;
    for (const { wordId, count } of retainedSuccessors) {
      const probability = (count - discount.scale * count ** discount.exponent) / contextCount;
      backoffProbability -= probability;
      wordIds.push(wordId);
      costs.push(encodeCost(probability));
    }
    backoffCosts.push(encodeCost(backoffProbability));
  }
  firstEntries.push(wordIds.length);
  return [contexts, backoffCosts, firstEntries, wordIds, costs];
}

/** Returns the arrays of the core's two NgramTable instances. */
export function buildNgramTables(bigrams: readonly Ngram[], trigrams: readonly Ngram[]): number[][] {
  return [...buildNgramTable(bigrams, BIGRAM_DISCOUNT), ...buildNgramTable(trigrams, TRIGRAM_DISCOUNT)];
}
