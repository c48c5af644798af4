import { getKeyLabel } from './pcKeys';

/** In the order in which a chord is written. */
export const MODIFIERS = ['ctrl', 'alt', 'shift', 'meta'] as const;

export type Modifier = (typeof MODIFIERS)[number];

export interface Chord {
  modifiers: Modifier[];
  keyCode: number;
}

export const MODIFIER_LABELS: Record<Modifier, string> = { ctrl: 'Ctrl', alt: 'Alt', shift: 'Shift', meta: 'Meta' };

/** The `android.view.KeyEvent.META_*_MASK` values: the generic, left and right bits of each modifier. */
const META_STATE_MASKS: Record<Modifier, number> = { ctrl: 0x7000, alt: 0x32, shift: 0xc1, meta: 0x70000 };

export function getKeyEventChord(keyCode: number, metaState: number): Chord {
  return { keyCode, modifiers: MODIFIERS.filter((modifier) => (metaState & META_STATE_MASKS[modifier]) !== 0) };
}

/** One label for each keycap, such as `['Ctrl', 'C']`. */
export function getChordLabels({ modifiers, keyCode }: Chord): string[] {
  const orderedModifiers = MODIFIERS.filter((modifier) => modifiers.includes(modifier));
  return [...orderedModifiers.map((modifier) => MODIFIER_LABELS[modifier]), getKeyLabel(keyCode)];
}

export function formatChord(chord: Chord): string {
  return getChordLabels(chord).join('+');
}
