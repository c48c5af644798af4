import type { EditorInfo } from '../host/protocol';

export type TextField = HTMLInputElement | HTMLTextAreaElement;

const TYPE_CLASS_TEXT = 0x1;
const TYPE_TEXT_FLAG_MULTI_LINE = 0x20000;
const TYPE_TEXT_FLAG_NO_SUGGESTIONS = 0x80000;
const CAPITALIZATION_FLAGS: Record<string, number> = { characters: 0x1000, words: 0x2000, sentences: 0x4000 };
const IME_ACTIONS: Record<string, number> = { go: 2, search: 3, send: 4, next: 5 };
const IME_ACTION_DONE = 6;
const IME_FLAG_NO_ENTER_ACTION = 0x40000000;

/** The `EditorInfo` values that Android derives from the props of the same `TextInput` or `KeyLogField`. */
export function getEditorInfo(field: TextField): EditorInfo {
  const isMultiline = field instanceof HTMLTextAreaElement;
  const textInputType =
    TYPE_CLASS_TEXT |
    (isMultiline ? TYPE_TEXT_FLAG_MULTI_LINE : 0) |
    (field.getAttribute('autocorrect') === 'off' ? TYPE_TEXT_FLAG_NO_SUGGESTIONS : 0) |
    (CAPITALIZATION_FLAGS[field.autocapitalize] ?? 0);
  return {
    inputType: Number(field.dataset.inputType ?? textInputType),
    imeOptions: isMultiline ? IME_FLAG_NO_ENTER_ACTION : (IME_ACTIONS[field.enterKeyHint] ?? IME_ACTION_DONE),
    isKeyLogField: field.dataset.inputType !== undefined,
  };
}
