import { v4 as createUuid } from 'uuid';

import { ServiceError } from '../../src/services/ServiceError';

const PLANS = [
  { id: 'monthly', price: 7.99, priceText: '€7.99' },
  { id: 'annual', price: 47.99, priceText: '€47.99', monthlyPriceText: '€4.00' },
  { id: 'lifetime', price: 119.99, priceText: '€119.99' },
];

/** The development server's receipt verifier accepts `dev:<planId>:<transactionId>`. */
function createPurchase(planId) {
  return { planId, receipt: `dev:${planId}:${createUuid()}` };
}

export const STORE_ANSWERS = ['success', 'failure', 'cancellation', 'unavailable'];

/** Purchases succeed, and the store account owns a lifetime purchase, until told otherwise. */
export function createStandInBilling() {
  let answer = 'success';
  let ownedPurchase = createPurchase('lifetime');
  let entitlement = null;

  function assertReachable() {
    if (answer === 'unavailable') {
      throw new ServiceError('unavailable', 'The store is unreachable');
    }
  }

  return {
    async getPlans() {
      assertReachable();
      return PLANS;
    },
    async purchase(planId) {
      assertReachable();
      if (answer === 'failure') {
        throw new ServiceError('failed', `The store refused the payment for plan ${planId}`);
      }
      if (answer === 'cancellation') {
        return null;
      }
      ownedPurchase = createPurchase(planId);
      entitlement = ownedPurchase;
      return entitlement;
    },
    async restore() {
      assertReachable();
      entitlement = ownedPurchase;
      return entitlement;
    },
    async getEntitlement() {
      assertReachable();
      return entitlement;
    },

    /** @param {'success' | 'failure' | 'cancellation' | 'unavailable'} value */
    setAnswer(value) {
      answer = value;
    },
    /** Chooses what `restore` finds: a Purchase, or null. */
    setOwnedPurchase(purchase) {
      ownedPurchase = purchase;
    },
  };
}
