import { generatedApi } from '../generated/endpoints';

export const { useListBadgesQuery, useMarkBadgesSeenMutation } = generatedApi.enhanceEndpoints({
  endpoints: {
    // Any workout, test or lesson can unlock a badge.
    listBadges: { providesTags: ['Badges', 'Workouts', 'Tests', 'Lessons'] },
    markBadgesSeen: { invalidatesTags: (_, error) => (error ? [] : ['Badges']) },
  },
});
