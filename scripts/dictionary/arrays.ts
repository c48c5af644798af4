/** Reads an element whose index the caller knows to be valid. */
export function getElement<T>(values: ArrayLike<T>, index: number): T {
  const value = values[index];
  if (value === undefined) throw new RangeError(`index must be in 0..${values.length - 1}, got ${index}`);
  return value;
}

export function addToElement(values: Float64Array, index: number, amount: number): void {
  values[index] = getElement(values, index) + amount;
}

export function sumValues(values: Iterable<number>): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum;
}

export function normalizeWeights(weights: readonly number[]): number[] {
  const totalWeight = sumValues(weights);
  return weights.map((weight) => weight / totalWeight);
}

export function createMatrix(rowCount: number, columnCount: number): Float64Array[] {
  return Array.from({ length: rowCount }, () => new Float64Array(columnCount));
}

/** Groups `values` in order of first occurrence. Node 20 has no `Map.groupBy`. */
export function groupValues<K, T>(values: readonly T[], getKey: (value: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** Returns the distinct values in order of first occurrence, and the index of each of `values` among them. */
export function assignIndexes<T>(values: readonly T[]): { distinctValues: T[]; indexes: number[] } {
  const indexByValue = new Map<T, number>();
  const indexes = values.map((value) => {
    const index = indexByValue.get(value) ?? indexByValue.size;
    indexByValue.set(value, index);
    return index;
  });
  return { distinctValues: [...indexByValue.keys()], indexes };
}
