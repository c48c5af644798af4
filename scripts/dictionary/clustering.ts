import { addToElement, createMatrix, getElement, groupValues, sumValues } from './arrays';

const ITERATION_COUNT = 6;

/** `target` follows `source` in the corpus. */
export interface Transition {
  source: number;
  target: number;
  weight: number;
}

function calculateEntropyTerm(weight: number): number {
  return weight > 0 ? weight * Math.log(weight) : 0;
}

/** Adds to each `gains[i]` the change in log-likelihood when `weights[i]` grows by `addedWeight`, times `sign`. */
function addGains(gains: Float64Array, weights: Float64Array, addedWeight: number, sign: number): void {
  if (addedWeight === 0) return;
  for (let index = 0; index < weights.length; index++) {
    const weight = weights[index] ?? 0;
    const gain = calculateEntropyTerm(weight + addedWeight) - calculateEntropyTerm(weight);
    gains[index] = (gains[index] ?? 0) + sign * gain;
  }
}

/**
 * The exchange algorithm of Kneser and Ney: moves each item in turn to the class that maximizes the likelihood of a
 * class bigram model. Items are numbered from the most frequent. Returns each item's class.
 */
export function clusterItems(itemCount: number, allTransitions: readonly Transition[], classCount: number): number[] {
  const transitions = allTransitions.filter(({ source, target }) => source !== target);
  const outgoingByItem = groupValues(transitions, ({ source }) => source);
  const incomingByItem = groupValues(transitions, ({ target }) => target);
  const classIds = Array.from({ length: itemCount }, (_, item) => item % classCount);
  const weightsBySourceClass = createMatrix(classCount, classCount);
  const weightsByTargetClass = createMatrix(classCount, classCount);
  const sourceTotals = new Float64Array(classCount);
  const targetTotals = new Float64Array(classCount);

  function addTransitions(addedTransitions: readonly Transition[], sign: number): void {
    for (const { source, target, weight } of addedTransitions) {
      const sourceClass = getElement(classIds, source);
      const targetClass = getElement(classIds, target);
      addToElement(getElement(weightsBySourceClass, sourceClass), targetClass, sign * weight);
      addToElement(getElement(weightsByTargetClass, targetClass), sourceClass, sign * weight);
      addToElement(sourceTotals, sourceClass, sign * weight);
      addToElement(targetTotals, targetClass, sign * weight);
    }
  }

  function sumWeightsByClass(itemTransitions: readonly Transition[], endpoint: 'source' | 'target'): Float64Array {
    const weights = new Float64Array(classCount);
    for (const transition of itemTransitions) {
      addToElement(weights, getElement(classIds, transition[endpoint]), transition.weight);
    }
    return weights;
  }

  function findBestClass(outgoing: readonly Transition[], incoming: readonly Transition[]): number {
    const gains = new Float64Array(classCount);
    const outgoingWeights = sumWeightsByClass(outgoing, 'target');
    const incomingWeights = sumWeightsByClass(incoming, 'source');
    outgoingWeights.forEach((weight, classId) => addGains(gains, getElement(weightsByTargetClass, classId), weight, 1));
    incomingWeights.forEach((weight, classId) => addGains(gains, getElement(weightsBySourceClass, classId), weight, 1));
    addGains(gains, sourceTotals, sumValues(outgoingWeights), -1);
    addGains(gains, targetTotals, sumValues(incomingWeights), -1);
    return gains.indexOf(Math.max(...gains));
  }

  addTransitions(transitions, 1);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (let item = 0; item < itemCount; item++) {
      const outgoing = outgoingByItem.get(item) ?? [];
      const incoming = incomingByItem.get(item) ?? [];
      addTransitions([...outgoing, ...incoming], -1);
      classIds[item] = findBestClass(outgoing, incoming);
      addTransitions([...outgoing, ...incoming], 1);
    }
  }
  return classIds;
}
