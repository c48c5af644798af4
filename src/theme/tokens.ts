import type { TextStyle } from 'react-native';

import type themes from '../../modules/keyboard/assets/themes.json';

export type ColorToken = keyof typeof themes.light;

export const SPACING = { small: 8, gap: 12, page: 16 } as const;

export const RADIUS = { keycap: 8, field: 12, button: 14, card: 20, sheet: 28 } as const;

export const MIN_TOUCH_TARGET_DP: number = 48;

export const MAX_CONTENT_WIDTH_DP: number = 640;

export const FADE_DURATION_MS: number = 150;

/** The bundled fonts, by family name. Roboto is a system font. */
export const FONT_ASSETS: Record<string, number> = {
  'JetBrainsMono-Medium': require('../../modules/keyboard/assets/fonts/JetBrainsMono-Medium.ttf') as number,
  'JetBrainsMono-Bold': require('../../modules/keyboard/assets/fonts/JetBrainsMono-Bold.ttf') as number,
};

const REGULAR: TextStyle = { fontFamily: 'Roboto', fontWeight: '400' };
const MEDIUM: TextStyle = { ...REGULAR, fontWeight: '500' };

/** JetBrains Mono draws sequences such as `->` and `!=` as one glyph unless contextual alternates are off. */
const MONOSPACE: TextStyle = {
  fontFamily: 'JetBrainsMono-Medium',
  fontVariant: ['no-contextual', 'no-common-ligatures'],
};

export const TYPOGRAPHY = {
  headline: { ...MEDIUM, fontSize: 28, lineHeight: 36 },
  title: { ...REGULAR, fontSize: 22, lineHeight: 28 },
  subtitle: { ...MEDIUM, fontSize: 16, lineHeight: 22 },
  row: { ...REGULAR, fontSize: 16, lineHeight: 22 },
  button: { ...MEDIUM, fontSize: 15, lineHeight: 20 },
  label: { ...MEDIUM, fontSize: 14, lineHeight: 20 },
  body: { ...REGULAR, fontSize: 14, lineHeight: 20 },
  badge: { ...MEDIUM, fontSize: 12, lineHeight: 16 },
  caption: { ...REGULAR, fontSize: 12, lineHeight: 16 },
  keycap: { ...MONOSPACE, fontSize: 13, lineHeight: 18 },
  code: { ...MONOSPACE, fontSize: 15, lineHeight: 22 },
  logo: { fontFamily: 'JetBrainsMono-Bold' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
