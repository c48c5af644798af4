import { formatCount } from '../../components/formatCount';
import { formatNames } from '../../components/formatNames';
import { KEY_SIZE_LABELS, THEME_LABELS } from '../appearance/labels';
import { getLanguages } from '../configuration/languages';
import type { Configuration, Settings } from '../configuration/schemas';
import type { Clip } from '../storedData/coreValues';

function formatSwitch(label: string, isOn: boolean): string {
  return `${label} ${isOn ? 'on' : 'off'}`;
}

export function summarizeFunctionRow({ customKeys, macros, profiles }: Configuration): string {
  const counts = [
    { count: customKeys.length, noun: 'custom key' },
    { count: macros.length, noun: 'macro' },
    { count: profiles.length, noun: 'profile' },
  ].filter(({ count }) => count > 0);
  if (counts.length === 0) return 'Order, custom keys and macros';
  return counts.map(({ count, noun }) => formatCount(count, noun)).join(' · ');
}

export function summarizeLanguages({ enabledLanguages }: Settings): string {
  return formatNames(getLanguages(enabledLanguages).map((language) => language.englishName));
}

export function summarizeTyping({ suggestions, autocorrect }: Settings): string {
  return `${formatSwitch('Suggestions', suggestions)} · ${formatSwitch('Autocorrect', autocorrect)}`;
}

export function summarizeAppearance({ theme, keySize }: Settings): string {
  return `${THEME_LABELS[theme]} theme · ${KEY_SIZE_LABELS[keySize]} keys`;
}

export function summarizeFeedback({ preview, volume }: Settings): string {
  return `${formatSwitch('Preview', preview)} · ${formatSwitch('Sound', volume > 0)}`;
}

export function summarizeClipboard(clips: readonly Clip[]): string {
  if (clips.length === 0) return 'Nothing copied yet';
  const pinnedCount = clips.filter((clip) => clip.pinned).length;
  return `${pinnedCount} pinned · ${clips.length - pinnedCount} recent`;
}
