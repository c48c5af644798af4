import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { after } from 'node:test';

import { getJavaArguments } from '../../../scripts/host/buildHost';

export type Step = { tap: string } | { typeText: string } | { waitMs: number };

export interface Scenario {
  steps: Step[];
  editor?: { inputType: number; packageName?: string };
  settings?: { enabledLanguages: string[] };
  profiles?: { preset: string; packageNames: string[] }[];
  isPremium?: boolean;
}

export interface EditorEvent {
  type: string;
  keyCode?: number;
  metaState?: number;
  text?: string;
}

export interface ReplayResult {
  text: string;
  events: EditorEvent[];
  error?: string;
}

export const RAW_EDITOR = { inputType: 0, packageName: 'com.termux' };

// node:test gives each test file its own process, so each file that imports this module has one JVM.
const java = spawn('java', getJavaArguments('replay.ReplayMainKt'), { stdio: ['pipe', 'pipe', 'inherit'] });
const resultLines = createInterface({ input: java.stdout })[Symbol.asyncIterator]();
after(() => java.stdin.end());

/** Runs `scenario` on the real keyboard core, and fails if it reports an error. */
export async function runScenario(scenario: Scenario) {
  const scenarioLine = JSON.stringify(scenario);
  java.stdin.write(`${scenarioLine}\n`);
  const resultLine = await resultLines.next();
  assert.ok(!resultLine.done, `Replay exited during ${scenarioLine}`);
  const result: ReplayResult = JSON.parse(resultLine.value);
  assert.equal(result.error, undefined, `${result.error} in ${scenarioLine}`);
  return result;
}

export function createLanguageScenario(languageId: string, steps: Step[]): Scenario {
  return { settings: { enabledLanguages: [languageId] }, steps };
}
