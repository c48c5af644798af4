import type { ReactElement } from 'react';

import { useHost } from './hostConnection';

/** Says why no keyboard can be drawn. Renders nothing while the host is ready. */
export function HostNotice(): ReactElement | null {
  const status = useHost((host) => host.status);
  if (status.state === 'ready') return null;
  return status.state === 'failed' ? (
    <p className="host-notice" role="alert">
      <strong>The keyboard isn’t running</strong>
      {status.reason} The terminal that runs “npm run dev” has the details.
    </p>
  ) : (
    <p className="host-notice" role="status">
      <strong>The keyboard is starting…</strong>
      Its Kotlin code is being compiled. The first time can take a few minutes.
    </p>
  );
}
