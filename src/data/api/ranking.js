import { generatedApi } from '../generated/endpoints';
import { definePagedEndpoint } from '../pagedEndpoint';

export const { usePastSeasonPagesInfiniteQuery, useRankingPagesInfiniteQuery } =
  generatedApi.injectEndpoints({
    endpoints: build => ({
      rankingPages: definePagedEndpoint(build, 'getRanking', {
        providesTags: ['Ranking', 'Workouts'],
      }),
      pastSeasonPages: definePagedEndpoint(build, 'listPastSeasons', { providesTags: ['Ranking'] }),
    }),
  });
