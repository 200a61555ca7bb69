// The app store's side of a subscription. The server alone decides what a receipt grants.
import { generatedApi } from '../generated/endpoints';
import { invalidateOnSuccess } from '../mutationOptions';

function toStoreError(error) {
  return { error: { code: error.code === 'failed' ? 'payment_failed' : 'store_unavailable' } };
}

/** Defines a mutation that obtains a purchase from the store and sends its receipt to the server. */
function defineReceiptMutation(build, obtainPurchase) {
  return build.mutation({
    async queryFn(argument, { dispatch, extra: { services } }) {
      let purchase;
      try {
        purchase = await obtainPurchase(services.billing, argument);
      } catch (error) {
        return toStoreError(error);
      }
      if (!purchase) {
        return { data: null };
      }
      const receipt = { receipt: purchase.receipt };
      return dispatch(generatedApi.endpoints.submitReceipt.initiate({ receipt }));
    },
  });
}

/** Each mutation resolves to the new entitlement, or to null if the store gave no purchase. */
export const {
  useBuyPlanMutation,
  useGetStorePlansQuery,
  useRestorePurchaseMutation,
  useSyncEntitlementMutation,
} = generatedApi
  .enhanceEndpoints({
    endpoints: {
      submitReceipt: {
        invalidatesTags: invalidateOnSuccess(['Me', 'Plan', 'Tests', 'Progress']),
      },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      getStorePlans: build.query({
        queryFn: (_, { extra: { services } }) =>
          services.billing.getPlans().then(plans => ({ data: plans }), toStoreError),
        // A price must be the store's current one.
        keepUnusedDataFor: 0,
      }),
      buyPlan: defineReceiptMutation(build, (billing, planId) => billing.purchase(planId)),
      restorePurchase: defineReceiptMutation(build, billing => billing.restore()),
      syncEntitlement: defineReceiptMutation(build, billing => billing.getEntitlement()),
    }),
  });
