import { describe, it } from 'node:test';

import { assertCases } from './support/assertCases';
import { readDataFile, readTable } from './support/dataFiles';
import { convertToKeystrokes, convertToTraditionalTonePlacement } from './support/keystrokes';
import { createLanguageScenario, type ReplayResult, type Step } from './support/replay';

const REQUIRED_ALPHABET_FIELDS = ['letters', 'uppercase', 'additional_letters', 'native_digits', 'punctuation'];
const NODE_IDS_BY_SYMBOL: Record<string, string> = { '␣': 'space', '⌫': 'backspace' };

const JAMO_BY_US_KEY = new Map(
  readTable('chord-keys.tsv', ['language', 'character', 'layer', 'us_key'])
    .filter((row) => row.language === 'ko' && row.layer === 'base')
    .map((row) => [row.us_key, row.character]),
);

function createKeySteps(key: string): Step[] {
  const nodeId = NODE_IDS_BY_SYMBOL[key];
  return [nodeId === undefined ? { typeText: key } : { tap: nodeId }];
}

function createKoreanKeySteps(usKey: string): Step[] {
  const jamo = JAMO_BY_US_KEY.get(usKey.toLowerCase());
  if (jamo === undefined) return createKeySteps(usKey);
  return JAMO_BY_US_KEY.has(usKey) ? [{ tap: jamo }] : [{ tap: 'letterShift' }, { tap: jamo }];
}

function createTextCase(languageId: string, text: string) {
  const steps = [{ typeText: convertToKeystrokes(languageId, text) }];
  const expected = languageId === 'vi' ? convertToTraditionalTonePlacement(text) : text;
  return { name: languageId, scenario: createLanguageScenario(languageId, steps), expected };
}

function getText(result: ReplayResult) {
  return result.text;
}

for (const { fileName, languageId, createSteps } of [
  { fileName: 'korean.tsv', languageId: 'ko', createSteps: createKoreanKeySteps },
  { fileName: 'vietnamese-telex.tsv', languageId: 'vi', createSteps: createKeySteps },
]) {
  describe(fileName, () => {
    const cases = readTable(fileName, ['keys', 'expected']).map(({ keys, expected }) => ({
      name: keys,
      scenario: createLanguageScenario(languageId, [...keys].flatMap(createSteps)),
      expected: expected.replaceAll('␣', ' '),
    }));

    it(`composes the text of ${cases.length} rows`, () => assertCases(cases, getText));
  });
}

describe('alphabets.json', () => {
  const alphabets: Record<string, Record<string, Iterable<string>>> = JSON.parse(readDataFile('alphabets.json'));

  for (const [languageId, alphabet] of Object.entries(alphabets)) {
    const characters = REQUIRED_ALPHABET_FIELDS.flatMap((field) => [...(alphabet[field] ?? [])]);
    const cases = characters.map((character) => createTextCase(languageId, character));

    it(`types the ${cases.length} required characters of ${languageId}`, () => assertCases(cases, getText));
  }
});

describe('running-text.tsv', () => {
  const rows = readTable('running-text.tsv', ['language', 'text']);

  for (const languageId of new Set(rows.map((row) => row.language))) {
    const cases = rows.filter((row) => row.language === languageId).map((row) => createTextCase(languageId, row.text));

    it(`reproduces the ${cases.length} paragraphs of ${languageId}`, () => assertCases(cases, getText));
  }
});
