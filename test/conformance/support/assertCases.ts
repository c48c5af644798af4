import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { runScenario, type ReplayResult, type Scenario } from './replay';

interface Case<Value> {
  name: string;
  scenario: Scenario;
  expected: Value;
}

/** Runs every case before failing, so that one report lists all mismatches. */
export async function assertCases<Value>(cases: Case<Value>[], getActual: (result: ReplayResult) => Value) {
  assert.ok(cases.length > 0, 'The data has no cases for this test');
  const mismatches = [];
  for (const { name, scenario, expected } of cases) {
    const actual = getActual(await runScenario(scenario));
    if (!isDeepStrictEqual(actual, expected)) mismatches.push({ name, expected, actual });
  }
  assert.deepEqual(mismatches, []);
}
