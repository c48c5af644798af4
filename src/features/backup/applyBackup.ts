import type { CompanionApi } from '../../services/CompanionApi';
import type { ConfigurationState, SaveFailure } from '../configuration/configurationStore';
import type { Backup } from './backupFormat';

export type ImportFailure = SaveFailure | 'rollbackFailed';

/**
 * Replaces `current` with `backup`. The configuration is one atomic write. The one-handed side is a second write, by
 * the core, so its failure rolls the first one back.
 */
export async function applyBackup(
  backup: Backup,
  current: Backup,
  updateConfiguration: ConfigurationState['updateConfiguration'],
  companion: Pick<CompanionApi, 'setOneHandedSide'>,
): Promise<'saved' | ImportFailure> {
  const result = updateConfiguration(() => backup.configuration);
  if (result !== 'saved' || backup.oneHandedSide === current.oneHandedSide) return result;
  try {
    await companion.setOneHandedSide(backup.oneHandedSide);
    return 'saved';
  } catch {
    return updateConfiguration(() => current.configuration) === 'saved' ? 'writeFailed' : 'rollbackFailed';
  }
}
