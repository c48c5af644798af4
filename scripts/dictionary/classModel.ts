import { addToElement, assignIndexes, createMatrix, getElement, normalizeWeights, sumValues } from './arrays';
import { clusterItems, type Transition } from './clustering';
import { SENTENCE_START_ID } from './corpus';
import { encodeCost } from './encoding';
import type { Ngram } from './ngrams';
import type { Word } from './vocabulary';

const CLASS_COUNT = 192;
const MIN_CLUSTERED_COUNT = 8;
const SUFFIX_LENGTH = 2;
// The class model predicts what the bigram table discounts, so it is trained on damped counts.
const COUNT_EXPONENT = 0.6;
const DAMPING_PRIOR_COUNT = 10;
const TRANSITION_PRIOR_COUNT = 2;
const UNIGRAM_WEIGHT = 0.08;

/** A rare word has too few bigrams for a class of its own, so words with the same case and suffix share one. */
function getItemKey(word: Word, wordId: number): string {
  if (wordId === SENTENCE_START_ID || word.corpusCount >= MIN_CLUSTERED_COUNT) return word.text;
  return `${word.capitalizedProbability > 0.5 ? 'capitalized' : 'lowercase'}:${word.text.slice(-SUFFIX_LENGTH)}`;
}

function assignClasses(words: readonly Word[], transitions: readonly Transition[]): number[] {
  const { distinctValues: itemKeys, indexes: items } = assignIndexes(words.map(getItemKey));
  const itemTransitions = transitions.map(({ source, target, weight }) => ({
    source: getElement(items, source),
    target: getElement(items, target),
    weight,
  }));
  const classIdByItem = clusterItems(itemKeys.length, itemTransitions, CLASS_COUNT);
  return items.map((item) => getElement(classIdByItem, item));
}

/** As in Kneser-Ney smoothing, a word that follows few distinct words is unlikely in an unseen bigram. */
function estimateContinuationProbabilities(words: readonly Word[], transitions: readonly Transition[]): number[] {
  const dampedCounts = new Float64Array(words.length);
  for (const { target, weight } of transitions) addToElement(dampedCounts, target, weight);
  return normalizeWeights(
    words.map(
      (word, wordId) =>
        (word.probability * (getElement(dampedCounts, wordId) + DAMPING_PRIOR_COUNT)) /
        (word.corpusCount + DAMPING_PRIOR_COUNT),
    ),
  );
}

/** Returns P(class | previous class): `classProbabilities`, scaled by each pair's observed over expected weight. */
function estimateTransitionRows(
  transitions: readonly Transition[],
  classIds: readonly number[],
  classProbabilities: readonly number[],
): number[][] {
  const weightRows = createMatrix(CLASS_COUNT, CLASS_COUNT);
  const targetTotals = new Float64Array(CLASS_COUNT);
  for (const { source, target, weight } of transitions) {
    addToElement(getElement(weightRows, getElement(classIds, source)), getElement(classIds, target), weight);
    addToElement(targetTotals, getElement(classIds, target), weight);
  }
  const targetProbabilities = normalizeWeights([...targetTotals]);
  return weightRows.map((weights) => {
    const rowTotal = sumValues(weights);
    return normalizeWeights(
      classProbabilities.map((probability, classId) => {
        const observedWeight = getElement(weights, classId) + TRANSITION_PRIOR_COUNT;
        const expectedWeight = rowTotal * getElement(targetProbabilities, classId) + TRANSITION_PRIOR_COUNT;
        return probability * (UNIGRAM_WEIGHT + ((1 - UNIGRAM_WEIGHT) * observedWeight) / expectedWeight);
      }),
    );
  });
}

/** Returns the arrays of the core's WordClassModel. */
export function buildClassModel(words: readonly Word[], bigrams: readonly Ngram[]): number[][] {
  const transitions = bigrams.map(({ context, wordId, count }) => ({
    source: context,
    target: wordId,
    weight: count ** COUNT_EXPONENT,
  }));
  const classIds = assignClasses(words, transitions);
  const wordProbabilities = estimateContinuationProbabilities(words, transitions);
  const classTotals = new Float64Array(CLASS_COUNT);
  classIds.forEach((classId, wordId) => addToElement(classTotals, classId, getElement(wordProbabilities, wordId)));
  const memberProbabilities = classIds.map(
    (classId, wordId) => getElement(wordProbabilities, wordId) / getElement(classTotals, classId),
  );
  const classProbabilities = [...classTotals];
  return [
    classIds,
    memberProbabilities.map(encodeCost),
    classProbabilities.map(encodeCost),
    estimateTransitionRows(transitions, classIds, classProbabilities).flat().map(encodeCost),
  ];
}
