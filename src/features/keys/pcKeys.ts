import { BUILTIN_KEYS } from './builtinKeys';

export interface PcKey {
  /** An `android.view.KeyEvent.KEYCODE_*` value. */
  keyCode: number;
  label: string;
  name: string;
  /** The character that the key produces with Shift on a US layout. */
  shiftedLabel?: string;
}

export interface PcKeyGroup {
  title: string;
  keys: readonly PcKey[];
}

const KEYCODE_0: number = 7;
const KEYCODE_A: number = 29;
const KEYCODE_NUMPAD_0: number = 144;
const DIGITS: readonly string[] = [...'0123456789'];
const SHIFTED_DIGITS: string = ')!@#$%^&*(';

function filterBuiltinKeys(idPattern: RegExp): PcKey[] {
  return BUILTIN_KEYS.filter((key) => idPattern.test(key.id));
}

/** The 104 keys of a US PC keyboard. */
export const PC_KEY_GROUPS: readonly PcKeyGroup[] = [
  {
    title: 'Letters',
    keys: [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map((label, index) => ({ keyCode: KEYCODE_A + index, label, name: label })),
  },
  {
    title: 'Editing',
    keys: [
      ...filterBuiltinKeys(/^(escape|tab|insert|delete)$/),
      { keyCode: 66, label: 'Enter', name: 'Enter / Return' },
      { keyCode: 62, label: 'Space', name: 'Space' },
      { keyCode: 67, label: 'Backspace', name: 'Backspace' },
    ],
  },
  { title: 'Navigation', keys: filterBuiltinKeys(/^(arrow|page|home|end)/) },
  { title: 'Function keys', keys: filterBuiltinKeys(/^f\d+$/) },
  {
    title: 'Digits',
    keys: DIGITS.map((label, index) => ({
      keyCode: KEYCODE_0 + index,
      label,
      name: label,
      shiftedLabel: SHIFTED_DIGITS[index],
    })),
  },
  {
    title: 'Punctuation',
    keys: [
      { keyCode: 68, label: '`', name: 'Backtick', shiftedLabel: '~' },
      { keyCode: 69, label: '-', name: 'Minus', shiftedLabel: '_' },
      { keyCode: 70, label: '=', name: 'Equals', shiftedLabel: '+' },
      { keyCode: 71, label: '[', name: 'Left bracket', shiftedLabel: '{' },
      { keyCode: 72, label: ']', name: 'Right bracket', shiftedLabel: '}' },
      { keyCode: 73, label: '\\', name: 'Backslash', shiftedLabel: '|' },
      { keyCode: 74, label: ';', name: 'Semicolon', shiftedLabel: ':' },
      { keyCode: 75, label: "'", name: 'Apostrophe', shiftedLabel: '"' },
      { keyCode: 55, label: ',', name: 'Comma', shiftedLabel: '<' },
      { keyCode: 56, label: '.', name: 'Period', shiftedLabel: '>' },
      { keyCode: 76, label: '/', name: 'Slash', shiftedLabel: '?' },
    ],
  },
  {
    title: 'System',
    keys: [
      { keyCode: 120, label: 'PrtSc', name: 'Print Screen / SysRq' },
      { keyCode: 121, label: 'Break', name: 'Pause / Break' },
      { keyCode: 82, label: 'Menu', name: 'Menu' },
      { keyCode: 115, label: 'CapsLock', name: 'Caps Lock' },
      { keyCode: 116, label: 'ScrollLock', name: 'Scroll Lock' },
      { keyCode: 143, label: 'NumLock', name: 'Num Lock' },
    ],
  },
  {
    title: 'Numpad',
    keys: [
      ...DIGITS.map((digit, index) => ({
        keyCode: KEYCODE_NUMPAD_0 + index,
        label: `Num${digit}`,
        name: `Numpad ${digit}`,
      })),
      { keyCode: 154, label: 'Num/', name: 'Numpad divide' },
      { keyCode: 155, label: 'Num*', name: 'Numpad multiply' },
      { keyCode: 156, label: 'Num-', name: 'Numpad minus' },
      { keyCode: 157, label: 'Num+', name: 'Numpad plus' },
      { keyCode: 158, label: 'Num.', name: 'Numpad decimal point' },
      { keyCode: 160, label: 'NumEnter', name: 'Numpad Enter' },
    ],
  },
  {
    title: 'Modifiers on their own',
    keys: [
      ...BUILTIN_KEYS.filter((key) => key.isModifier).map((key) => ({ ...key, name: `Left ${key.name}` })),
      { keyCode: 114, label: 'RCtrl', name: 'Right Control' },
      { keyCode: 58, label: 'RAlt', name: 'Right Alt / AltGr' },
      { keyCode: 60, label: 'RShift', name: 'Right Shift' },
      { keyCode: 118, label: 'RMeta', name: 'Right Meta / Win' },
    ],
  },
];

const LABELS_BY_KEY_CODE: ReadonlyMap<number, string> = new Map(
  PC_KEY_GROUPS.flatMap((group) => group.keys).map((key) => [key.keyCode, key.label]),
);

export function isPcKeyCode(keyCode: number): boolean {
  return LABELS_BY_KEY_CODE.has(keyCode);
}

/** A hardware keyboard can send a `keyCode` outside the table to the key log. */
export function getKeyLabel(keyCode: number): string {
  return LABELS_BY_KEY_CODE.get(keyCode) ?? `Key ${keyCode}`;
}

function matchesTerm({ label, name, shiftedLabel }: PcKey, term: string): boolean {
  if (term.length === 1) return label.toLowerCase().startsWith(term) || shiftedLabel === term;
  return [label, name].some((text) => normalizeSearchText(text).includes(term));
}

function normalizeSearchText(text: string): string {
  return text.toLowerCase().replace(/\s/g, '');
}

/** The groups that have a matching key. A single character matches only keycaps, since most names contain it. */
export function searchPcKeys(query: string): PcKeyGroup[] {
  const term = normalizeSearchText(query);
  const groups = PC_KEY_GROUPS.map(({ title, keys }) => ({
    title,
    keys: keys.filter((key) => matchesTerm(key, term)),
  }));
  return groups.filter((group) => group.keys.length > 0);
}
