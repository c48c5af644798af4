import { formatChord, getKeyEventChord } from './chords';
import { PC_KEY_GROUPS, searchPcKeys } from './pcKeys';

function searchLabels(query: string) {
  return searchPcKeys(query).flatMap(({ keys }) => keys.map((key) => key.label));
}

it('lists each of the 104 PC keys once', () => {
  const keyCodes = PC_KEY_GROUPS.flatMap(({ keys }) => keys.map((key) => key.keyCode));

  expect([keyCodes.length, new Set(keyCodes).size]).toEqual([104, 104]);
});

it.each([
  [31, 0x3000, 'Ctrl+C'],
  [112, 0x3012, 'Ctrl+Alt+Del'],
  [61, 0x41, 'Shift+Tab'],
  [46, 0x30000, 'Meta+R'],
  [142, 0, 'F12'],
  [29, 0x100000, 'A'],
  [85, 0, 'Key 85'],
])('formats key code %i with meta state %i as %s', (keyCode, metaState, expected) => {
  expect(formatChord(getKeyEventChord(keyCode, metaState))).toBe(expected);
});

it.each([
  ['print screen', ['PrtSc']],
  ['PrintScreen', ['PrtSc']],
  ['pause', ['Break']],
  [' MENU ', ['Menu']],
  ['f1', ['F1', 'F10', 'F11', 'F12']],
  ['k', ['K']],
  ['%', ['5']],
  ['no such key', []],
])('finds the keys for the query "%s"', (query, expectedLabels) => {
  expect(searchLabels(query)).toEqual(expectedLabels);
});
