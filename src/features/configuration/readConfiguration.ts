import * as v from 'valibot';

import { BUILTIN_ROW, DEFAULT_CONFIGURATION, DEFAULT_SETTINGS } from './defaults';
import { LenientReader } from './LenientReader';
import {
  CustomKeySchema,
  LanguageIdSchema,
  MacroSchema,
  PackageNameSchema,
  ProfileSchema,
  RowSchema,
  SettingsSchema,
  SlotSchema,
  type Configuration,
  type Profile,
  type Row,
  type Settings,
} from './schemas';

export interface ReadResult {
  configuration: Configuration;
  /** One message for each unreadable value, naming its field. */
  problems: string[];
}

function readSettings(reader: LenientReader, defaults: Settings): Settings {
  const fields = Object.entries(SettingsSchema.entries).map(([name, schema]): [string, unknown] => [
    name,
    reader.getField(name).readValue<unknown>(schema),
  ]);
  const languageIds = reader.getField('enabledLanguages').readList((item) => item.readValue(LanguageIdSchema)) ?? [];
  return {
    ...defaults,
    ...Object.fromEntries(fields.filter(([, value]) => value !== undefined)),
    enabledLanguages: languageIds.length > 0 ? [...new Set(languageIds)] : defaults.enabledLanguages,
  };
}

function readRow(reader: LenientReader): Row {
  return (
    reader.readValue(RowSchema) ?? {
      slots: reader.getField('slots').readList((item) => item.readValue(SlotSchema)) ?? BUILTIN_ROW.slots,
      pinnedKeyCount:
        reader.getField('pinnedKeyCount').readValue(RowSchema.entries.pinnedKeyCount) ?? BUILTIN_ROW.pinnedKeyCount,
    }
  );
}

/** `index` keeps the fallback names distinct, which an import requires. */
function recoverProfile(reader: LenientReader, index: number): Profile | undefined {
  const id = reader.getField('id').readValue(ProfileSchema.entries.id);
  if (id === undefined) return undefined;
  return {
    id,
    name: reader.getField('name').readValue(ProfileSchema.entries.name) ?? `Recovered profile ${index + 1}`,
    packageNames: reader.getField('packageNames').readList((item) => item.readValue(PackageNameSchema)) ?? [],
    isTerminal: reader.getField('isTerminal').readValue(ProfileSchema.entries.isTerminal) ?? false,
    row: readRow(reader.getField('row')),
  };
}

/** Keeps the first readable entry for each `id`. */
function readEntities<Entity extends { id: string }>(
  reader: LenientReader,
  readEntity: (item: LenientReader, index: number) => Entity | undefined,
): Entity[] {
  const usedIds = new Set<unknown>();
  const unusedIdSchema = v.custom<string>((id) => !usedIds.has(id), 'An earlier entry has the same id.');
  const entities = reader.readList((item, index) => {
    const entity = readEntity(item, index);
    if (entity === undefined || item.getField('id').readValue(unusedIdSchema) === undefined) return undefined;
    usedIds.add(entity.id);
    return entity;
  });
  return entities ?? [];
}

/** Never throws: an invalid field takes its default, and an invalid list entry is omitted. */
export function readConfiguration(text: string | undefined, defaultSettings: Settings = DEFAULT_SETTINGS): ReadResult {
  let input: unknown;
  try {
    input = JSON.parse(text ?? '{}');
  } catch {
    return {
      configuration: { ...DEFAULT_CONFIGURATION, settings: defaultSettings },
      problems: ['The saved data is incomplete or isn’t valid JSON.'],
    };
  }

  const problems = new Set<string>();
  const root = new LenientReader(input, problems);

  const configuration: Configuration = {
    settings: readSettings(root.getField('settings'), defaultSettings),
    defaultRow: readRow(root.getField('defaultRow')),
    customKeys: readEntities(root.getField('customKeys'), (item) => item.readValue(CustomKeySchema)),
    macros: readEntities(root.getField('macros'), (item) => item.readValue(MacroSchema)),
    profiles: readEntities(
      root.getField('profiles'),
      (item, index) => item.readValue(ProfileSchema) ?? recoverProfile(item, index),
    ),
  };
  return { configuration, problems: [...problems] };
}
