import type { ColorToken } from '../theme/tokens';

export type Tone = 'neutral' | 'primary' | 'success' | 'error';

export const COLORS_BY_TONE: Record<Tone, { fill: ColorToken; content: ColorToken }> = {
  neutral: { fill: 'divider', content: 'textSecondary' },
  primary: { fill: 'primaryContainer', content: 'onPrimaryContainer' },
  success: { fill: 'successContainer', content: 'success' },
  error: { fill: 'errorContainer', content: 'error' },
};
