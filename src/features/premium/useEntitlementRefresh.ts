import { useEffect } from 'react';

import { useServices } from '../../services/ServicesProvider';

/**
 * Queries purchases at start and on each foreground. This completes a pending purchase and retries a failed
 * acknowledgement, which the store would otherwise refund.
 */
export function useEntitlementRefresh(): void {
  const { companion, system } = useServices();
  useEffect(() => {
    function refreshEntitlement(): void {
      // A failure keeps the stored entitlement, and the next foreground retries.
      companion.restorePurchases().catch(() => undefined);
    }
    refreshEntitlement();
    return system.addForegroundListener(refreshEntitlement);
  }, [companion, system]);
}
