import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesProvider';
import type { MicrophonePermission } from '../../services/SystemService';

interface MicrophonePermissionState {
  permission: MicrophonePermission;
  requestPermission: () => void;
}

/** Requests the permission on mount, and detects a grant in the system settings on each foreground. */
export function useMicrophonePermission(): MicrophonePermissionState {
  const { system } = useServices();
  const [permission, setPermission] = useState<MicrophonePermission>('requestable');

  const requestPermission = useCallback(() => {
    system.requestMicrophonePermission().then(setPermission, () => setPermission('blocked'));
  }, [system]);

  useEffect(requestPermission, [requestPermission]);

  useEffect(() => {
    async function detectGrant(): Promise<void> {
      if (await system.hasMicrophonePermission()) setPermission('granted');
    }
    return system.addForegroundListener(() => void detectGrant());
  }, [system]);

  return { permission, requestPermission };
}
