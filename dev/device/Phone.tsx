import type { PropsWithChildren, ReactElement } from 'react';

import { SystemDialog } from './SystemDialog';
import { useDeviceState } from './useDeviceState';

export function Phone({ children }: PropsWithChildren): ReactElement {
  const isLandscape = useDeviceState((state) => state.isLandscape);
  return (
    <div className="phone" data-landscape={isLandscape}>
      <main>{children}</main>
      <SystemDialog />
    </div>
  );
}
