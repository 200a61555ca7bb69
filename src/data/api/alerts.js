import { generatedApi } from '../generated/endpoints';
import { invalidateOnSuccess } from '../mutationOptions';
import { definePagedEndpoint } from '../pagedEndpoint';

export const {
  useAlertPagesInfiniteQuery,
  useGetUnreadAlertCountQuery,
  useMarkAlertsReadMutation,
} = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getUnreadAlertCount: { providesTags: ['Alerts'] },
      markAlertsRead: { invalidatesTags: invalidateOnSuccess(['Alerts']) },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      alertPages: definePagedEndpoint(build, 'listAlerts', { providesTags: ['Alerts'] }),
    }),
  });
