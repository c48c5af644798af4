import type { OneHandedSide } from '../../services/CompanionApi';
import type { Settings } from '../configuration/schemas';

export const THEME_LABELS: Record<Settings['theme'], string> = { system: 'System', light: 'Light', dark: 'Dark' };

export const KEY_SIZE_LABELS: Record<Settings['keySize'], string> = { s: 'Small', m: 'Medium', l: 'Large' };

export const ONE_HANDED_LABELS: Record<OneHandedSide, string> = { off: 'Off', left: 'Left', right: 'Right' };
