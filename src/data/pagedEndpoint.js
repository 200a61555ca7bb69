import { generatedApi } from './generated/endpoints';

/**
 * Defines an infinite query over a generated list endpoint that takes `cursor` and answers
 * `{items, nextCursor}`.
 * @param {object} build The builder of `injectEndpoints`.
 * @param {string} operationId
 * @param {object} [options] Further options of the endpoint, such as `providesTags`.
 */
export function definePagedEndpoint(build, operationId, options) {
  let buildRequest;
  generatedApi.enhanceEndpoints({
    endpoints: {
      [operationId]: definition => {
        buildRequest = definition.query;
      },
    },
  });
  return build.infiniteQuery({
    infiniteQueryOptions: { initialPageParam: '', getNextPageParam: page => page.nextCursor },
    query: ({ queryArg, pageParam }) =>
      buildRequest({ ...queryArg, cursor: pageParam || undefined }),
    ...options,
  });
}
