import { generatedApi } from '../generated/endpoints';

const invalidateOnSuccess = tags => (_, error) => (error ? [] : tags);

const weightMutation = {
  invalidatesTags: invalidateOnSuccess(['Me', 'Plan', 'Progress']),
  async onQueryStarted(_, { dispatch, queryFulfilled }) {
    // The screen that started the mutation shows its failure.
    const result = await queryFulfilled.catch(() => null);
    if (result) {
      dispatch(generatedApi.util.upsertQueryData('getWeightLog', undefined, result.data));
    }
  },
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
