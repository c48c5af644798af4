import * as v from 'valibot';

/** Labels and profile names are equal when these keys are. */
export function getComparisonKey(name: string): string {
  return name.toLowerCase().normalize('NFC');
}

export function includesName(names: readonly string[], name: string): boolean {
  return names.map(getComparisonKey).includes(getComparisonKey(name));
}

export function excludeNames(usedNames: readonly string[], message: string): v.CheckAction<string, string> {
  return v.check((name) => !includesName(usedNames, name), message);
}
