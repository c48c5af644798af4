import assert from 'node:assert/strict';
import { it } from 'node:test';

import presets from '../../../modules/keyboard/assets/presets.json';
import type { Terminal } from './Terminal';

/** Returns a function that defines the test of one macro. Also defines a test that fails if a macro has none. */
export function createMacroTester(presetId: string, getTerminal: () => Terminal) {
  const testedLabels = new Set<string>();

  it('has a test for every preset macro', () => {
    const keys = presets.find(({ id }) => id === presetId)?.keys ?? [];

    assert.deepEqual(testedLabels, new Set(keys.flatMap((key) => key.macro?.label ?? [])));
  });

  return (label: string, behavior: string, runTest: (tapMacro: () => Promise<void>) => Promise<void>) => {
    testedLabels.add(label);
    it(`preset macro "${label}" ${behavior}`, () => runTest(() => getTerminal().tapPresetMacro(presetId, label)));
  };
}
