import { generatedApi } from '../generated/endpoints';
import { invalidateOnSuccess } from '../mutationOptions';
import { definePagedEndpoint } from '../pagedEndpoint';

const SEARCH_CACHE_LIFETIME_SEC = 60;

// A friendship or block changes which posts and names the server sends.
const relationshipMutation = {
  invalidatesTags: invalidateOnSuccess(['Friends', 'Feed', 'Ranking', 'Alerts', 'Territory']),
};

export const {
  useAddFriendMutation,
  useBlockPagesInfiniteQuery,
  useBlockRunnerMutation,
  useCreateReportMutation,
  useFriendPagesInfiniteQuery,
  useGetRunnerProfileQuery,
  useRemoveFriendMutation,
  useSearchRunnersQuery,
  useUnblockRunnerMutation,
} = generatedApi
  .injectEndpoints({
    endpoints: build => ({
      friendPages: definePagedEndpoint(build, 'listFriends', { providesTags: ['Friends'] }),
      blockPages: definePagedEndpoint(build, 'listBlocks', { providesTags: ['Friends'] }),
    }),
  })
  .enhanceEndpoints({
    endpoints: {
      searchRunners: { providesTags: ['Friends'], keepUnusedDataFor: SEARCH_CACHE_LIFETIME_SEC },
      getRunnerProfile: { providesTags: ['Friends'] },
      addFriend: relationshipMutation,
      removeFriend: relationshipMutation,
      blockRunner: relationshipMutation,
      unblockRunner: relationshipMutation,
      createReport: { invalidatesTags: invalidateOnSuccess(['Feed']) },
    },
  });
