import { generatedApi } from '../generated/endpoints';
import { invalidateOnSuccess } from '../mutationOptions';

const invalidatePlan = invalidateOnSuccess(['Plan']);

export const {
  useGetCurrentPlanQuery,
  useGetHomeQuery,
  useGetPlanQuery,
  useGetSeasonOverviewQuery,
  useGetSessionQuery,
  useListMoveOptionsQuery,
  useMoveSessionMutation,
  usePrefetch,
  useRepeatFirstMonthMutation,
  useRestoreSessionMutation,
  useSkipSessionMutation,
} = generatedApi.enhanceEndpoints({
  endpoints: {
    getHome: { providesTags: ['Plan'] },
    getCurrentPlan: { providesTags: ['Plan'] },
    getPlan: { providesTags: ['Plan'] },
    getSeasonOverview: { providesTags: ['Plan'] },
    getSession: { providesTags: ['Plan'] },
    listMoveOptions: { providesTags: ['Plan'], keepUnusedDataFor: 0 },
    moveSession: { invalidatesTags: invalidatePlan },
    skipSession: { invalidatesTags: invalidatePlan },
    restoreSession: { invalidatesTags: invalidatePlan },
    repeatFirstMonth: { invalidatesTags: invalidatePlan },
  },
});
