import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';

const MAX_QUOTED_VALUE_LENGTH: number = 40;

export function createIntegerSchema({ min, max }: { min: number; max: number }): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.check(
      (value) => Number.isInteger(value) && value >= min && value <= max,
      (issue) => `Expected a whole number from ${min} to ${max}, but found ${issue.received}.`,
    ),
  );
}

/** Limits the number of user-perceived characters. `v.maxGraphemes` needs `Intl.Segmenter`, which Hermes lacks. */
export function limitGraphemeCount(maxCount: number): v.CheckAction<string, string> {
  return v.check(
    (text) => text.length <= maxCount || countGraphemes(text) <= maxCount,
    `Use ${maxCount} characters or fewer.`,
  );
}

/** The index of the first value that repeats an earlier one, or -1. */
export function findDuplicateIndex(values: readonly string[]): number {
  const seenValues = new Set<string>();
  for (const [index, value] of values.entries()) {
    if (seenValues.has(value)) return index;
    seenValues.add(value);
  }
  return -1;
}

function getDefaultMessage({ input, expected, received }: v.BaseIssue<unknown>): string {
  if (input === undefined) return 'This value is missing.';
  const isTruncated = received.length > MAX_QUOTED_VALUE_LENGTH;
  return `Expected ${expected}, but found ${received.slice(0, MAX_QUOTED_VALUE_LENGTH)}${isTruncated ? '…' : '.'}`;
}

export type ValidationResult<Value> = { isValid: true; value: Value } | { isValid: false; problem: string };

/** `problem` describes the first issue and names its field below `rootPath`: `macros[2].label: Enter a label.` */
export function validateValue<Value>(
  schema: v.GenericSchema<unknown, Value>,
  input: unknown,
  rootPath: string = '',
): ValidationResult<Value> {
  const result = v.safeParse(schema, input, { abortEarly: true, message: getDefaultMessage });
  if (result.success) return { isValid: true, value: result.output };

  const [{ path = [], message }] = result.issues;
  const segments = path.map(({ key }) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`));
  const fieldPath = (rootPath + segments.join('')).replace(/^\./, '');
  return { isValid: false, problem: fieldPath === '' ? message : `${fieldPath}: ${message}` };
}
