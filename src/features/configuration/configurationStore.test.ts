import * as fc from 'fast-check';

import { configurationArbitrary, PROPERTY_OPTIONS } from '../../../test/configurationArbitraries';
import { createConfiguration, createCustomKey, createLargestConfiguration } from '../../../test/configurationBuilders';
import { FakeKeyValueStore } from '../../../test/fakes/FakeKeyValueStore';
import storageFixture from '../../../test/fixtures/storage-format-1.json';
import { createConfigurationStore } from './configurationStore';

const CHANGED_CONFIGURATION = createConfiguration({ customKeys: [createCustomKey()] });
const UNREADABLE_VALUE = { settings: { haptic: 'strong' } };

function openStore(storage: FakeKeyValueStore, deviceLanguageTag = 'en-US') {
  const store = createConfigurationStore(storage, deviceLanguageTag);
  return {
    getConfiguration: () => store.getState().configuration,
    saveConfiguration: (configuration = CHANGED_CONFIGURATION) =>
      store.getState().updateConfiguration(() => configuration),
  };
}

it('opens the fixture of storage format 1', () => {
  expect(openStore(new FakeKeyValueStore(storageFixture)).getConfiguration()).toEqual(storageFixture.configuration);
});

it.each([
  ['en-GB', ['en']],
  ['pt-BR', ['en', 'pt']],
  ['tl', ['en', 'fil']],
  ['ja-JP', ['en']],
])('enables the default languages for the device language %s', (languageTag, expectedLanguages) => {
  expect(openStore(new FakeKeyValueStore(), languageTag).getConfiguration().settings.enabledLanguages).toEqual(
    expectedLanguages,
  );
});

it('writes the format version before the first configuration', () => {
  const storage = new FakeKeyValueStore();
  const writtenKeys: string[] = [];
  storage.addChangeListener((key) => writtenKeys.push(key));

  openStore(storage).saveConfiguration();

  expect(writtenKeys).toEqual(['formatVersion', 'configuration']);
});

it('keeps the previous configuration when the write fails', () => {
  const storage = new FakeKeyValueStore();
  storage.isWriteFailing = true;
  const store = openStore(storage);

  expect(store.saveConfiguration()).toBe('writeFailed');
  expect(store.getConfiguration().customKeys).toEqual([]);
});

it('keeps the original of an unreadable value after overwriting it', () => {
  const storage = new FakeKeyValueStore({ configuration: UNREADABLE_VALUE });

  openStore(storage).saveConfiguration();

  expect(storage.readJson('unreadable.configuration')).toEqual(UNREADABLE_VALUE);
});

it('copies an unreadable value at the first save when the copy at start-up failed', () => {
  const storage = new FakeKeyValueStore({ configuration: UNREADABLE_VALUE });
  storage.isWriteFailing = true;
  const store = openStore(storage);
  storage.isWriteFailing = false;

  store.saveConfiguration();

  expect(storage.readJson('unreadable.configuration')).toEqual(UNREADABLE_VALUE);
});

it('refuses a configuration that is too large to back up', () => {
  const configuration = createLargestConfiguration({ type: 'text', text: '👍🏽'.repeat(400) });

  expect(openStore(new FakeKeyValueStore()).saveConfiguration(configuration)).toBe('tooLarge');
});

it('uses the readable values of a newer format', () => {
  const storage = new FakeKeyValueStore({
    formatVersion: 2,
    configuration: { settings: { haptic: 80, theme: 'sepia' } },
  });

  expect(openStore(storage).getConfiguration().settings).toMatchObject({ haptic: 80, theme: 'system' });
});

describe('properties', () => {
  it('never writes over a newer format', () => {
    const property = fc.property(fc.integer({ min: 2 }), fc.jsonValue(), (formatVersion, configuration) => {
      const storage = new FakeKeyValueStore({ formatVersion, configuration });
      const changeListener = jest.fn();
      storage.addChangeListener(changeListener);

      expect(openStore(storage).saveConfiguration()).toBe('newerVersion');
      expect(changeListener).not.toHaveBeenCalled();
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reads back what it saved', () => {
    const property = fc.property(configurationArbitrary, (configuration) => {
      const storage = new FakeKeyValueStore();
      openStore(storage).saveConfiguration(configuration);

      expect(openStore(storage).getConfiguration()).toEqual(configuration);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
