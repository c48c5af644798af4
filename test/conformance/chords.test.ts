import { describe, it } from 'node:test';

import { assertCases } from './support/assertCases';
import { readTable } from './support/dataFiles';
import { createLanguageScenario, RAW_EDITOR, type EditorEvent, type ReplayResult, type Step } from './support/replay';
import { encodeEvents, removeModifierEvents, TERMINAL_KEYS } from './support/terminalKeys';

const CTRL_META_STATE = 0x3000;
const SHIFT_META_STATE = 0x41;
const TEXT_CHORDS = ['Space', 'Shift+Space'];
const IRREGULAR_NODE_IDS: Record<string, string> = {
  Esc: 'escape',
  Left: 'arrowLeft',
  Down: 'arrowDown',
  Up: 'arrowUp',
  Right: 'arrowRight',
};

function createStep(keyName: string): Step {
  if (keyName.length === 1) return { typeText: keyName };
  return { tap: IRREGULAR_NODE_IDS[keyName] ?? keyName.charAt(0).toLowerCase() + keyName.slice(1) };
}

function createChordScenario(chord: string) {
  return { editor: RAW_EDITOR, steps: chord.split(/\+(?=.)/).map(createStep) };
}

function createKeyPress(keyCode: number, metaState: number): EditorEvent[] {
  return ['keyDown', 'keyUp'].map((type) => ({ type, keyCode, metaState }));
}

function getKeyPress(result: ReplayResult) {
  return removeModifierEvents(result.events);
}

describe('terminal-keys.tsv', () => {
  const keys = TERMINAL_KEYS.filter(({ chord }) => !TEXT_CHORDS.includes(chord));

  it(`sends the key code and meta state of ${keys.length} chords`, async () => {
    const cases = keys.map(({ chord, keyCode, metaState }) => ({
      name: chord,
      scenario: createChordScenario(chord),
      expected: createKeyPress(keyCode, metaState),
    }));

    await assertCases(cases, getKeyPress);
  });

  it('sends a space for plain and shifted Space, as text or as a key event', async () => {
    const cases = TEXT_CHORDS.map((chord) => ({ name: chord, scenario: createChordScenario(chord), expected: ' ' }));

    await assertCases(cases, (result) => encodeEvents(result.events).toString());
  });
});

describe('chord-keys.tsv', () => {
  const rows = readTable('chord-keys.tsv', ['language', 'character', 'layer', 'key_code']);

  it(`sends the key code of ${rows.length} letters after Ctrl`, async () => {
    const cases = rows.map((row) => ({
      name: `${row.language} ${row.character}`,
      scenario: createLanguageScenario(row.language, [{ tap: 'ctrl' }, { typeText: row.character }]),
      expected: createKeyPress(Number(row.key_code), CTRL_META_STATE | (row.layer === 'shift' ? SHIFT_META_STATE : 0)),
    }));

    await assertCases(cases, getKeyPress);
  });
});
