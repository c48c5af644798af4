import * as v from 'valibot';

import type { OneHandedSide } from '../../services/CompanionApi';
import { LenientReader } from '../configuration/LenientReader';

// These schemas declare only the fields that the app displays.
const ClipSchema = v.object({
  id: v.string(),
  text: v.string(),
  pinned: v.boolean(),
  copiedAt: v.pipe(v.string(), v.toDate()),
});
const UserWordSchema = v.object({ word: v.string() });
export const OneHandedSideSchema = v.picklist(['off', 'left', 'right']);

export type Clip = v.InferOutput<typeof ClipSchema>;
export type UserWord = v.InferOutput<typeof UserWordSchema>;

/** The stored values that the keyboard core writes, by key. The app changes them only through `CompanionApi`. */
export interface CoreValues {
  clipboard: Clip[];
  userWords: UserWord[];
  entitlement: { premium: boolean };
  keyboardState: { oneHanded: OneHandedSide };
}

const READERS: { [Key in keyof CoreValues]: (root: LenientReader) => CoreValues[Key] } = {
  clipboard: (root) => root.readList((item) => item.readValue(ClipSchema)) ?? [],
  userWords: (root) => root.readList((item) => item.readValue(UserWordSchema)) ?? [],
  entitlement: (root) => ({ premium: root.getField('premium').readValue(v.boolean()) ?? false }),
  keyboardState: (root) => ({ oneHanded: root.getField('oneHanded').readValue(OneHandedSideSchema) ?? 'off' }),
};

const JsonSchema = v.fallback(v.pipe(v.string(), v.parseJson()), undefined);

/** Undefined when `text` is absent or is not valid JSON. */
export function parseStoredJson(text: string | undefined): unknown {
  return v.parse(JsonSchema, text);
}

/** Never throws: an invalid field takes its default, and an invalid list entry is omitted. The core reports both. */
export function readCoreValue<Key extends keyof CoreValues>(key: Key, text: string | undefined): CoreValues[Key] {
  return READERS[key](new LenientReader(parseStoredJson(text), new Set()));
}
