import { generatedApi } from '../generated/endpoints';
import { dispatchOnSuccess, invalidateOnSuccess } from '../mutationOptions';

const weightMutation = {
  invalidatesTags: invalidateOnSuccess(['Me', 'Plan', 'Progress']),
  onQueryStarted: dispatchOnSuccess(log =>
    generatedApi.util.upsertQueryData('getWeightLog', undefined, log),
  ),
};

export const {
  useDeleteWeightMutation,
  useDiscardTestMutation,
  useGetMonthReviewQuery,
  useGetTestEligibilityQuery,
  useGetTestQuery,
  useGetWeightLogQuery,
  useMarkMonthReviewSeenMutation,
  usePausePlanMutation,
  useResumePlanMutation,
  useSaveCheckInMutation,
  useSaveTestMutation,
  useSaveWeightMutation,
  useStartWalkingPlanMutation,
} = generatedApi.enhanceEndpoints({
  endpoints: {
    getTestEligibility: { providesTags: ['Tests', 'Plan'] },
    getTest: { providesTags: ['Tests'] },
    saveTest: {
      invalidatesTags: invalidateOnSuccess(['Tests', 'Plan', 'Progress', 'Badges', 'Me']),
    },
    discardTest: { invalidatesTags: invalidateOnSuccess(['Tests']) },
    startWalkingPlan: { invalidatesTags: invalidateOnSuccess(['Plan']) },
    getMonthReview: { providesTags: ['Plan'] },
    markMonthReviewSeen: { invalidatesTags: invalidateOnSuccess(['Plan']) },
    pausePlan: { invalidatesTags: invalidateOnSuccess(['Plan']) },
    resumePlan: { invalidatesTags: invalidateOnSuccess(['Plan']) },
    saveCheckIn: { invalidatesTags: invalidateOnSuccess(['Plan']) },
    getWeightLog: { providesTags: ['Workouts'] },
    saveWeight: weightMutation,
    deleteWeight: weightMutation,
  },
});
