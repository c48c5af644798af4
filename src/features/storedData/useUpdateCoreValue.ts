import { toast } from 'sonner-native';

import type { CompanionApi } from '../../services/CompanionApi';
import { useServices } from '../../services/ServicesProvider';
import { SAVE_FAILURE_MESSAGES, useConfigurationState } from '../configuration/ConfigurationProvider';

type CoreValueUpdate = (companion: CompanionApi) => Promise<void>;

/** The returned function runs a `CompanionApi` write and shows a toast if it fails. `useCoreValue` reports the change. */
export function useUpdateCoreValue(): (update: CoreValueUpdate) => void {
  const { companion } = useServices();
  const isFromNewerVersion = useConfigurationState((state) => state.isFromNewerVersion);
  return (update) => {
    if (isFromNewerVersion) toast.error(SAVE_FAILURE_MESSAGES.newerVersion);
    else update(companion).catch(() => toast.error(SAVE_FAILURE_MESSAGES.writeFailed));
  };
}
