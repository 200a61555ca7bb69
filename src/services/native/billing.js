import { ServiceError } from '../ServiceError';

async function rejectAsUnavailable() {
  throw new ServiceError('unavailable', 'This build has no store billing integration');
}

/**
 * The app includes no billing library, so the store is always unavailable.
 *
 * @returns {import('../interfaces/billing').BillingService}
 */
export function createBilling() {
  return {
    getPlans: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getEntitlement: rejectAsUnavailable,
  };
}
