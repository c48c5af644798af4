import {
  createConfiguration,
  createCustomKey,
  createMacro,
  CTRL_B,
  CTRL_K,
  listVisibleKeyIds,
} from '../../../test/configurationBuilders';
import { BUILTIN_KEYS } from '../keys/builtinKeys';
import { createKeyIdentity } from '../userKeys/createKeyIdentity';
import { createPresetRow, PRESETS, type Preset } from './presets';

function createPreset(label: string): Preset {
  return { ...PRESETS[0], keys: [{ builtinKeyId: 'escape' }, { macro: { label, steps: [CTRL_B] } }] };
}

function listPresetMacros(preset: Preset) {
  return preset.keys.flatMap((key) => ('macro' in key ? [key.macro] : []));
}

describe('bundled presets', () => {
  it('are the six documented ones', () => {
    expect(PRESETS.map(({ id }) => id)).toEqual(['shell', 'tmux', 'vim', 'emacs', 'remoteDesktop', 'writing']);
  });

  it('include the tmux prefix', () => {
    expect(PRESETS.filter(({ id }) => id === 'tmux').flatMap(listPresetMacros)).toContainEqual({
      label: 'prefix',
      steps: [CTRL_B],
    });
  });

  it('share a label only between identical macros', () => {
    const macros = PRESETS.flatMap(listPresetMacros);

    expect(new Set(macros.map(({ label }) => label.toLowerCase())).size).toBe(
      new Set(macros.map((macro) => JSON.stringify(macro))).size,
    );
  });

  describe.each(PRESETS)('$id', ({ keys, pinnedKeyCount }) => {
    const builtinKeyIds = keys.flatMap((key) => ('builtinKeyId' in key ? [key.builtinKeyId] : []));

    it('refers only to existing built-in keys', () => {
      expect(BUILTIN_KEYS.map(({ id }) => id)).toEqual(expect.arrayContaining(builtinKeyIds));
    });

    it('has Ctrl and the arrows without Premium', () => {
      expect(builtinKeyIds).toEqual(
        expect.arrayContaining(['ctrl', 'arrowLeft', 'arrowDown', 'arrowUp', 'arrowRight']),
      );
    });

    it('pins the same keys with and without Premium', () => {
      expect(keys.slice(0, pinnedKeyCount).filter((key) => 'macro' in key)).toEqual([]);
    });
  });
});

describe('createPresetRow', () => {
  it('shows the keys of the preset in its order', () => {
    const { row, newMacros } = createPresetRow(createPreset('prefix'), createConfiguration(), createKeyIdentity);

    expect(listVisibleKeyIds(row)).toEqual(['escape', newMacros[0].id]);
  });

  it('reuses a macro with the same label and steps', () => {
    const configuration = createConfiguration({ macros: [createMacro({ label: 'Prefix', steps: [CTRL_B] })] });

    const { row, newMacros } = createPresetRow(createPreset('prefix'), configuration, createKeyIdentity);

    expect(newMacros).toEqual([]);
    expect(listVisibleKeyIds(row)).toEqual(['escape', 'Prefix']);
  });

  it('numbers the label when a different macro has it', () => {
    const configuration = createConfiguration({ macros: [createMacro({ label: 'prefix', steps: [CTRL_K] })] });

    expect(createPresetRow(createPreset('prefix'), configuration, createKeyIdentity).newMacros).toMatchObject([
      { label: 'prefix2' },
    ]);
  });

  it('keeps a numbered label within eight characters', () => {
    const configuration = createConfiguration({ customKeys: [createCustomKey({ label: 'next win' })] });

    expect(createPresetRow(createPreset('next win'), configuration, createKeyIdentity).newMacros).toMatchObject([
      { label: 'next wi2' },
    ]);
  });
});
