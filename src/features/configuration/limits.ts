import settingsAsset from '../../../modules/keyboard/assets/settings.json';

export const LIMITS: Readonly<typeof settingsAsset.limits> = settingsAsset.limits;

export const BYTES_PER_MEGABYTE: number = 1024 * 1024;
export const MAX_BACKUP_BYTES: number = 32 * BYTES_PER_MEGABYTE;

/** A backup adds a header and indentation, which take under 2 MB when every list has its maximum length. */
export const MAX_CONFIGURATION_BYTES: number = MAX_BACKUP_BYTES - 2 * BYTES_PER_MEGABYTE;

export const MAX_PROFILE_APP_COUNT: number = 500;
