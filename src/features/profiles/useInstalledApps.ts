import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesProvider';
import type { InstalledApp } from '../../services/SystemService';

interface LoadState {
  status: 'loading' | 'loaded' | 'failed';
  /** Sorted by label. Empty unless `status` is `loaded`. */
  apps: readonly InstalledApp[];
}

export interface InstalledApps extends LoadState {
  reloadApps: () => void;
}

export function useInstalledApps(): InstalledApps {
  const { system } = useServices();
  const [state, setState] = useState<LoadState>({ status: 'loading', apps: [] });

  const loadApps = useCallback(() => {
    const collator = new Intl.Collator();
    system.listInstalledApps().then(
      (apps) =>
        setState({
          status: 'loaded',
          apps: [...apps].sort((first, second) => collator.compare(first.label, second.label)),
        }),
      () => setState({ status: 'failed', apps: [] }),
    );
  }, [system]);

  useEffect(loadApps, [loadApps]);

  function reloadApps(): void {
    setState({ status: 'loading', apps: [] });
    loadApps();
  }

  return { ...state, reloadApps };
}
