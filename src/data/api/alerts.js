import { generatedApi } from '../generated/endpoints';
import { definePagedEndpoint } from '../pagedEndpoint';

export const {
  useAlertPagesInfiniteQuery,
  useGetUnreadAlertCountQuery,
  useMarkAlertsReadMutation,
} = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getUnreadAlertCount: { providesTags: ['Alerts'] },
      markAlertsRead: { invalidatesTags: result => (result ? ['Alerts'] : []) },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      alertPages: definePagedEndpoint(build, 'listAlerts', { providesTags: ['Alerts'] }),
    }),
  });
