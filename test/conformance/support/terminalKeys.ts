import assert from 'node:assert/strict';

import functionKeys from '../../../modules/keyboard/assets/function-keys.json';
import { readTable } from './dataFiles';
import type { EditorEvent } from './replay';

const MODIFIER_KEY_CODES = functionKeys.filter((key) => key.isModifier).map((key) => key.keyCode);

export const TERMINAL_KEYS = readTable('terminal-keys.tsv', ['chord', 'key_code', 'meta_state', 'xterm']).map(
  (row) => ({
    chord: row.chord,
    keyCode: Number(row.key_code),
    metaState: Number(row.meta_state),
    bytes: Buffer.from(row.xterm === 'none' ? '' : row.xterm.replaceAll(' ', ''), 'hex'),
  }),
);

export function removeModifierEvents(events: EditorEvent[]) {
  return events.filter(({ keyCode }) => keyCode === undefined || !MODIFIER_KEY_CODES.includes(keyCode));
}

function encodeEvent(event: EditorEvent) {
  if (event.type === 'commitText') return Buffer.from(event.text ?? '');
  const key = TERMINAL_KEYS.find(
    ({ keyCode, metaState }) => keyCode === event.keyCode && metaState === event.metaState,
  );
  assert.ok(key, `terminal-keys.tsv has no bytes for ${JSON.stringify(event)}`);
  return key.bytes;
}

/** The bytes that xterm writes to its pseudo-terminal for the keyboard's output. */
export function encodeEvents(events: EditorEvent[]) {
  const inputEvents = removeModifierEvents(events).filter(({ type }) => type === 'keyDown' || type === 'commitText');
  return Buffer.concat(inputEvents.map(encodeEvent));
}
