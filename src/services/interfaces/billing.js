/** @typedef {'monthly' | 'annual' | 'lifetime'} PlanId */

/**
 * @typedef {object} BillingPlan
 * @property {PlanId} id
 * @property {number} price In the store's currency, for comparing plans.
 * @property {string} priceText The billed price as the store formats it.
 * @property {string} [monthlyPriceText] The annual price divided by 12.
 */

/** @typedef {{planId: PlanId, receipt: string}} Purchase The server verifies `receipt`. */

/**
 * Every method rejects with a ServiceError with code `unavailable` when the store is unreachable.
 *
 * @typedef {object} BillingService
 * @property {() => Promise<BillingPlan[]>} getPlans
 * @property {(planId: PlanId) => Promise<Purchase | null>} purchase Null when the user cancels;
 *   rejects with code `failed` when the payment is refused.
 * @property {() => Promise<Purchase | null>} restore Null when the store account owns nothing.
 * @property {() => Promise<Purchase | null>} getEntitlement The purchase known on this device.
 */

export {};
