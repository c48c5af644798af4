import * as fc from 'fast-check';

import {
  configurationArbitrary,
  createMistypedArbitrary,
  createTruncationArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/configurationArbitraries';
import {
  createConfiguration,
  createCustomKey,
  createCustomKeys,
  createLargestConfiguration,
  createMacro,
  createProfile,
  createProfiles,
} from '../../../test/configurationBuilders';
import backupFixture from '../../../test/fixtures/backup-format-1.json';
import storageFixture from '../../../test/fixtures/storage-format-1.json';
import { MAX_BACKUP_BYTES, MAX_CONFIGURATION_BYTES, MAX_PROFILE_APP_COUNT } from '../configuration/limits';
import type { Configuration } from '../configuration/schemas';
import { MODIFIERS } from '../keys/chords';
import { parseBackup, readBackupFile, serializeBackup } from './backupFormat';

const FIXTURE_TEXT = JSON.stringify(backupFixture, null, 2);
const FIXTURE_RESULT = {
  isValid: true,
  value: { configuration: storageFixture.configuration, oneHandedSide: 'right' },
};

function parseText(text: string) {
  return parseBackup(Uint8Array.from(Buffer.from(text)));
}

function findProblem(text: string) {
  const result = parseText(text);
  return result.isValid ? undefined : result.problem;
}

function exportConfiguration(configuration: Configuration) {
  return serializeBackup({ configuration, oneHandedSide: 'off' });
}

it('opens the fixture of backup format 1', () => {
  expect(parseText(FIXTURE_TEXT)).toEqual(FIXTURE_RESULT);
});

it('exports the stored fixture as the backup fixture', () => {
  expect(JSON.parse(serializeBackup(FIXTURE_RESULT.value))).toEqual(backupFixture);
});

it.each([
  ['a byte-order mark', `\uFEFF${FIXTURE_TEXT}`],
  ['CRLF', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
  ['no indentation', JSON.stringify(backupFixture)],
  ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(backupFixture).reverse()))],
  ['unknown keys', FIXTURE_TEXT.replaceAll('{\n', '{"entitlement": {"premium": true},\n')],
])('gives the same result with %s', (_, text) => {
  expect(parseText(text)).toEqual(FIXTURE_RESULT);
});

it.each([
  ['This file isn’t a Function Key Keyboard backup.', { format: 'other' }],
  ['settings.oneHanded: This value is missing.', { settings: storageFixture.configuration.settings }],
  ['customKeys[0].label: Enter a label.', { customKeys: [createCustomKey({ label: ' ' })] }],
  ['macros[0].label: “SIG” is used twice.', { macros: [createMacro({ label: 'SIG' })] }],
  [
    'macros[1].id: “sidebar” is used twice.',
    { macros: [createMacro(), createMacro({ id: 'sidebar', label: 'other' })] },
  ],
  [
    'defaultRow.slots[28].refId: No key has the id “sig”.',
    { defaultRow: createConfiguration({ customKeys: [createCustomKey()] }).defaultRow },
  ],
  [
    'profiles[1].packageNames[0]: “com.termux” is used twice.',
    { profiles: ['A', 'B'].map((name) => createProfile({ name, packageNames: ['com.termux'] })) },
  ],
  ['profiles: You can have up to 20 profiles.', { profiles: createProfiles(21) }],
  [
    'This backup has too many keys. You can have up to 500 custom keys and macros together.',
    { customKeys: createCustomKeys(500), macros: [createMacro()] },
  ],
])('reports "%s"', (expectedProblem, changedFields) => {
  expect(findProblem(JSON.stringify({ ...backupFixture, ...changedFields }))).toBe(expectedProblem);
});

it('asks for UTF-8 when the file has another encoding', () => {
  const bytes = Uint8Array.from(Buffer.from(`\uFEFF${FIXTURE_TEXT}`, 'utf16le'));

  expect(parseBackup(bytes)).toMatchObject({ problem: expect.stringContaining('isn’t UTF-8 text') });
});

it('refuses a file over 32 MB without reading it', async () => {
  const readBytes = jest.fn();

  const result = await readBackupFile({ name: 'video.mp4', sizeBytes: 32 * 1024 * 1024 + 1, readBytes });

  expect(result).toMatchObject({ problem: 'This file is larger than 32 MB, the limit for a backup.' });
  expect(readBytes).not.toHaveBeenCalled();
});

describe('every export imports', () => {
  it('after a stored key became unreadable', () => {
    const configuration = { ...createConfiguration({ macros: [createMacro()] }), macros: [] };

    expect(findProblem(exportConfiguration(configuration))).toBeUndefined();
  });

  it('with the maximum number of keys, steps and profiles', () => {
    expect(findProblem(exportConfiguration(createLargestConfiguration({ type: 'text', text: 'a' })))).toBeUndefined();
  });

  it('because the largest header and indentation fit in the reserved bytes', () => {
    const largest = createLargestConfiguration({ type: 'chord', modifiers: [...MODIFIERS], keyCode: 29 });
    const packageNames = Array.from({ length: MAX_PROFILE_APP_COUNT }, (_, index) => `com.example.app${index}`);
    const configuration = { ...largest, profiles: largest.profiles.map((profile) => ({ ...profile, packageNames })) };

    const addedBytes = exportConfiguration(configuration).length - JSON.stringify(configuration).length;

    expect(addedBytes).toBeLessThan(MAX_BACKUP_BYTES - MAX_CONFIGURATION_BYTES);
  });
});

describe('properties', () => {
  it('imports exactly what it exported', () => {
    const backupArbitrary = fc.record({
      configuration: configurationArbitrary,
      oneHandedSide: fc.constantFrom('off', 'left', 'right'),
    });
    const property = fc.property(backupArbitrary, (backup) => {
      expect(parseText(serializeBackup(backup))).toEqual({ isValid: true, value: backup });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('rejects a truncated file as incomplete', () => {
    const property = fc.property(createTruncationArbitrary(FIXTURE_TEXT), (text) => {
      expect(findProblem(text)).toContain('incomplete');
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('names the field of a mistyped value', () => {
    const mistypedFile = createMistypedArbitrary(backupFixture).filter(({ rootField }) => rootField !== 'format');
    const property = fc.property(mistypedFile, ({ text, fieldPath }) => {
      expect(findProblem(text)).toContain(fieldPath);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('asks for an update for a newer version, whatever its content', () => {
    const property = fc.property(fc.integer({ min: 2 }), fc.jsonValue(), (formatVersion, macros) => {
      expect(findProblem(JSON.stringify({ format: backupFixture.format, formatVersion, macros }))).toContain(
        'newer version',
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
