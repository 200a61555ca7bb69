import { generatedApi } from '../generated/endpoints';
import { invalidateOnSuccess } from '../mutationOptions';

export const { useListBadgesQuery, useMarkBadgesSeenMutation } = generatedApi.enhanceEndpoints({
  endpoints: {
    // Any workout, test or lesson can unlock a badge.
    listBadges: { providesTags: ['Badges', 'Workouts', 'Tests', 'Lessons'] },
    markBadgesSeen: { invalidatesTags: invalidateOnSuccess(['Badges']) },
  },
});
