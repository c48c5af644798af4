import { LIMITS } from '../configuration/limits';

export type UserKeyKind = 'custom' | 'macro';

interface UserKeyKindProperties {
  /** The field of the configuration that lists the keys of this kind. */
  listName: 'customKeys' | 'macros';
  editorPath: '/custom-key/[id]' | '/macro/[id]';
  title: string;
  premiumRule: string;
}

export const USER_KEY_KINDS: Record<UserKeyKind, UserKeyKindProperties> = {
  custom: {
    listName: 'customKeys',
    editorPath: '/custom-key/[id]',
    title: 'Custom key',
    premiumRule: `Your first ${LIMITS.freeCustomKeyCount} custom keys are free. Premium makes room for up to ${LIMITS.maxUserKeyCount}.`,
  },
  macro: {
    listName: 'macros',
    editorPath: '/macro/[id]',
    title: 'Macro',
    premiumRule: 'Macros play key combos and text with one tap. They’re part of Premium.',
  },
};
