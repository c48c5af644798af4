import type { TextStyle } from 'react-native';

import type themes from '../../modules/keyboard/assets/themes.json';

export type ColorToken = keyof typeof themes.light;

export const SPACING = { small: 8, gap: 12, page: 16 } as const;

export const RADIUS = { keycap: 8, field: 12, button: 14, card: 20, sheet: 28 } as const;

export const MIN_TOUCH_TARGET_DP: number = 48;

export const MAX_CONTENT_WIDTH_DP: number = 640;

export const FADE_DURATION_MS: number = 150;

/**
 * The bundled fonts, by family name. React Native on Android ignores `fontVariant: ['no-contextual']` and would draw
 * `->` and `!=` as ligatures, so the files were made with `pyftsubset --unicodes='*' --layout-features-=calt`.
 */
export const FONT_ASSETS: Record<string, number> = {
  'JetBrainsMono-Medium': require('../../modules/keyboard/assets/fonts/JetBrainsMono-Medium.ttf') as number,
  'JetBrainsMono-Bold': require('../../modules/keyboard/assets/fonts/JetBrainsMono-Bold.ttf') as number,
};

const MONOSPACE: TextStyle = { fontFamily: 'JetBrainsMono-Medium' };

/** Roboto is the default font. With an explicit `fontFamily`, Android would draw weight 500 as 400. */
export const TYPOGRAPHY = {
  headline: { fontSize: 28, lineHeight: 36, fontWeight: '500' },
  title: { fontSize: 22, lineHeight: 28 },
  subtitle: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  row: { fontSize: 16, lineHeight: 22 },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  body: { fontSize: 14, lineHeight: 20 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16 },
  keycap: { ...MONOSPACE, fontSize: 13, lineHeight: 18 },
  code: { ...MONOSPACE, fontSize: 15, lineHeight: 22 },
  logo: { fontFamily: 'JetBrainsMono-Bold' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
