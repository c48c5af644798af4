import * as v from 'valibot';

import type { PickedFile } from '../../services/BackupFiles';
import type { OneHandedSide } from '../../services/CompanionApi';
import { BYTES_PER_MEGABYTE, LIMITS, MAX_BACKUP_BYTES } from '../configuration/limits';
import { mapRows } from '../configuration/rows';
import { ConfigurationSchema, SettingsSchema, type Configuration } from '../configuration/schemas';
import { getSlotId } from '../configuration/slots';
import { validateValue, type ValidationResult } from '../configuration/validation';
import { createKeyCatalog } from '../functionRow/rowEntries';
import { PROFILE_LIMIT_MESSAGE } from '../profiles/profileRules';
import { OneHandedSideSchema } from '../storedData/coreValues';
import { USER_KEY_LIMIT_MESSAGE } from '../userKeys/userKeyRules';
import { findInconsistency } from './findInconsistency';

export interface Backup {
  configuration: Configuration;
  /** `settings.oneHanded` in the file. On the device, the core stores it apart from the configuration. */
  oneHandedSide: OneHandedSide;
}

const FORMAT_NAME: string = 'function-key-keyboard-backup';
const FORMAT_VERSION: number = 1;
const TOO_LARGE_MESSAGE: string = `This file is larger than ${MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE} MB, the limit for a backup.`;

const SignatureSchema = v.object({ format: v.literal(FORMAT_NAME) });

/** Checks the version and the list lengths before any list entry is validated. */
const HeaderSchema = v.pipe(
  v.object({
    formatVersion: v.pipe(
      v.number(),
      v.maxValue(FORMAT_VERSION, 'This backup is from a newer version. Update the app to import it.'),
      v.value(FORMAT_VERSION),
    ),
    customKeys: v.array(v.unknown()),
    macros: v.array(v.unknown()),
    profiles: v.pipe(v.array(v.unknown()), v.maxLength(LIMITS.maxProfileCount, PROFILE_LIMIT_MESSAGE)),
  }),
  v.check(
    ({ customKeys, macros }) => customKeys.length + macros.length <= LIMITS.maxUserKeyCount,
    `This backup has too many keys. ${USER_KEY_LIMIT_MESSAGE}`,
  ),
);

const ContentSchema = v.object({
  ...ConfigurationSchema.entries,
  settings: v.object({ ...SettingsSchema.entries, oneHanded: OneHandedSideSchema }),
});

function createFailure(problem: string): ValidationResult<Backup> {
  return { isValid: false, problem };
}

/** Storage keeps the slot of a key that became unreadable, and an import would reject that slot. */
function removeDanglingSlots(configuration: Configuration): Configuration {
  const catalog = createKeyCatalog(configuration, true);
  return mapRows(configuration, (row) => ({ ...row, slots: row.slots.filter((slot) => catalog.has(getSlotId(slot))) }));
}

export function serializeBackup({ configuration, oneHandedSide }: Backup): string {
  const content = {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    ...removeDanglingSlots(configuration),
    settings: { ...configuration.settings, oneHanded: oneHandedSide },
  };
  return `${JSON.stringify(content, null, '\t')}\n`;
}

export function parseBackup(bytes: Uint8Array): ValidationResult<Backup> {
  let input: unknown;
  try {
    input = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    return createFailure(
      error instanceof SyntaxError
        ? `This file is incomplete or isn’t valid JSON. ${error.message}`
        : 'This file isn’t UTF-8 text. If you edited it, save it as UTF-8.',
    );
  }
  if (!v.is(SignatureSchema, input)) return createFailure('This file isn’t a Function Key Keyboard backup.');

  const header = validateValue(HeaderSchema, input);
  if (!header.isValid) return header;
  const content = validateValue(ContentSchema, input);
  if (!content.isValid) return content;

  const { oneHanded, ...settings } = content.value.settings;
  const configuration = { ...content.value, settings };
  const problem = findInconsistency(configuration);
  return problem === undefined
    ? { isValid: true, value: { configuration, oneHandedSide: oneHanded } }
    : createFailure(problem);
}

/** Refuses an oversized `file` without reading it. Rejects when the read fails. */
export async function readBackupFile(file: PickedFile): Promise<ValidationResult<Backup>> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return createFailure(TOO_LARGE_MESSAGE);
  return parseBackup(await file.readBytes());
}
