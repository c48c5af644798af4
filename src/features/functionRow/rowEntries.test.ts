import {
  createConfiguration,
  createCustomKey,
  createCustomKeys,
  createMacro,
} from '../../../test/configurationBuilders';
import { BUILTIN_ROW } from '../configuration/defaults';
import type { Configuration } from '../configuration/schemas';
import { createKeyCatalog, listRowEntries } from './rowEntries';

function listEntries(configuration: Configuration, isPremium = false) {
  return listRowEntries(configuration.defaultRow, createKeyCatalog(configuration, isPremium));
}

function listLockedLabels(configuration: Configuration, isPremium = false) {
  return listEntries(configuration, isPremium)
    .filter(({ key }) => key.isLocked)
    .map(({ key }) => key.label);
}

it('sorts slots by order, not by list index', () => {
  const defaultRow = { ...BUILTIN_ROW, slots: [...BUILTIN_ROW.slots].reverse() };

  expect(listEntries(createConfiguration({ defaultRow }))[0].key.refId).toBe('escape');
});

it('skips the slot of a key that does not exist', () => {
  expect(listEntries({ ...createConfiguration({ macros: [createMacro()] }), macros: [] })).toHaveLength(28);
});

it('lists a key without a slot last and hidden', () => {
  const configuration = createConfiguration({ customKeys: [createCustomKey()], defaultRow: BUILTIN_ROW });

  expect(listEntries(configuration).at(-1)).toMatchObject({ key: { label: 'sig' }, isVisible: false });
});

it('locks all but the three oldest custom keys without Premium', () => {
  const newestKey = createCustomKey({ label: 'newest', createdAt: '2026-06-01T00:00:00.000Z' });

  expect(listLockedLabels(createConfiguration({ customKeys: [newestKey, ...createCustomKeys(3)] }))).toEqual([
    'newest',
  ]);
});

it('breaks a tie in creation time by list index', () => {
  expect(listLockedLabels(createConfiguration({ customKeys: createCustomKeys(4) }))).toEqual(['key4']);
});

it('locks nothing with Premium', () => {
  expect(
    listLockedLabels(createConfiguration({ customKeys: createCustomKeys(4), macros: [createMacro()] }), true),
  ).toEqual([]);
});

it.each([
  ['a\r\n\tb', 'a↵⇥b'],
  ['    ', '␣␣␣␣'],
])('describes the output %j as %s', (output, expectedDescription) => {
  const configuration = createConfiguration({ customKeys: [createCustomKey({ output })] });

  expect(listEntries(configuration).at(-1)?.key.description).toBe(expectedDescription);
});
