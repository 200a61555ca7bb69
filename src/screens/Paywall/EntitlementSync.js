import { useEffect } from 'react';
import { useSyncEntitlementMutation } from '../../data/api/billing';

/**
 * Sends this phone's purchase to the server at each start. That carries a renewal, and a purchase
 * whose receipt did not arrive. A failure keeps the current entitlement, so nothing is shown.
 */
export function EntitlementSync() {
  const [syncEntitlement] = useSyncEntitlementMutation();
  useEffect(() => {
    syncEntitlement();
  }, [syncEntitlement]);
  return null;
}
