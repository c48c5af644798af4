import * as fc from 'fast-check';
import * as v from 'valibot';

import {
  createMistypedArbitrary,
  createTruncationArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/configurationArbitraries';
import { createCustomKey, createProfile } from '../../../test/configurationBuilders';
import storageFixture from '../../../test/fixtures/storage-format-1.json';
import { BUILTIN_ROW, DEFAULT_CONFIGURATION } from './defaults';
import { readConfiguration } from './readConfiguration';
import { ConfigurationSchema } from './schemas';

function readValue(value: unknown) {
  return readConfiguration(JSON.stringify(value));
}

it('reads a missing value as the defaults, with no problem', () => {
  expect(readConfiguration(undefined)).toEqual({ configuration: DEFAULT_CONFIGURATION, problems: [] });
});

it('replaces only the invalid setting with its default', () => {
  const { configuration } = readValue({ settings: { heightPct: 500, theme: 'dark' } });

  expect(configuration.settings).toMatchObject({ heightPct: 100, theme: 'dark' });
});

it('names the field and the value of an invalid setting', () => {
  expect(readValue({ settings: { heightPct: 500 } }).problems).toEqual([
    'settings.heightPct: Expected a whole number from 70 to 130, but found 500.',
  ]);
});

it('keeps the known languages of a list with an unknown one', () => {
  const { configuration } = readValue({ settings: { enabledLanguages: ['ko', 'xx', 'de'] } });

  expect(configuration.settings.enabledLanguages).toEqual(['ko', 'de']);
});

it('keeps the custom keys around an invalid one', () => {
  const [first, last] = [createCustomKey({ label: 'first' }), createCustomKey({ label: 'last' })];

  expect(readValue({ customKeys: [first, { id: 7 }, last] }).configuration.customKeys).toEqual([first, last]);
});

it('keeps the first of two keys with the same id', () => {
  const customKeys = [createCustomKey({ id: 'same', label: 'first' }), createCustomKey({ id: 'same', label: 'last' })];

  expect(readValue({ customKeys }).configuration.customKeys).toEqual([customKeys[0]]);
});

it('keeps a profile whose row is unreadable, with the built-in row', () => {
  const profile = createProfile({ packageNames: ['com.termux'] });

  expect(readValue({ profiles: [{ ...profile, row: 'text' }] }).configuration.profiles).toEqual([
    { ...profile, row: BUILTIN_ROW },
  ]);
});

it('gives distinct names to profiles whose names are unreadable', () => {
  const { profiles } = readValue({ profiles: [{ id: 'first' }, { id: 'second' }] }).configuration;

  expect(profiles.map(({ name }) => name)).toEqual(['Recovered profile 1', 'Recovered profile 2']);
});

describe('properties', () => {
  const mistypedValue = createMistypedArbitrary(storageFixture.configuration);

  it('reads truncated text as the defaults and names the cause', () => {
    const property = fc.property(createTruncationArbitrary(JSON.stringify(storageFixture.configuration)), (text) => {
      expect(readConfiguration(text)).toEqual({
        configuration: DEFAULT_CONFIGURATION,
        problems: ['The saved data is incomplete or isn’t valid JSON.'],
      });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('names a mistyped field in the first problem', () => {
    const property = fc.property(mistypedValue, ({ text, fieldPath }) => {
      expect(readConfiguration(text).problems[0]).toContain(fieldPath);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('leaves the sections around a mistyped value untouched', () => {
    const property = fc.property(mistypedValue, ({ text, rootField }) => {
      expect(readConfiguration(text).configuration).toEqual({
        ...storageFixture.configuration,
        [rootField]: expect.anything(),
      });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns a valid configuration for any JSON text', () => {
    const property = fc.property(
      fc.oneof(
        fc.json(),
        mistypedValue.map(({ text }) => text),
      ),
      (text) => {
        expect(v.is(ConfigurationSchema, readConfiguration(text).configuration)).toBe(true);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
