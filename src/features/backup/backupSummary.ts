import type { IconName } from '../../components/Icon';
import type { Configuration, Settings } from '../configuration/schemas';
import type { Backup } from './backupFormat';

interface BackupSection {
  title: string;
  icon: IconName;
  countItems: (configuration: Configuration) => number;
}

export const BACKUP_SECTIONS: readonly BackupSection[] = [
  {
    title: 'Function row keys',
    icon: 'keyboard',
    countItems: ({ defaultRow }) => defaultRow.slots.filter((slot) => slot.visible).length,
  },
  { title: 'Custom keys', icon: 'edit', countItems: ({ customKeys }) => customKeys.length },
  { title: 'Macros', icon: 'bolt', countItems: ({ macros }) => macros.length },
  { title: 'Profiles', icon: 'grid_view', countItems: ({ profiles }) => profiles.length },
];

const SETTING_NAMES: Record<keyof Settings, string> = {
  enabledLanguages: 'languages',
  theme: 'theme',
  keySize: 'key size',
  heightPct: 'height',
  preview: 'key preview',
  haptic: 'haptic strength',
  volume: 'sound volume',
  longPressMs: 'long-press delay',
  suggestions: 'suggestions',
  autocorrect: 'autocorrect',
  isAutoCapitalizationEnabled: 'automatic capitals',
  isNumberRowEnabled: 'number row',
};

/** The display names of the settings that differ. */
export function listChangedSettings(current: Backup, imported: Backup): string[] {
  const fieldNames = Object.keys(SETTING_NAMES) as (keyof Settings)[];
  const changedNames = fieldNames
    .filter((name) => String(current.configuration.settings[name]) !== String(imported.configuration.settings[name]))
    .map((name) => SETTING_NAMES[name]);
  return current.oneHandedSide === imported.oneHandedSide ? changedNames : [...changedNames, 'one-handed mode'];
}
