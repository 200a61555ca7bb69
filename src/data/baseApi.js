import { createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';
import { isConnectionError } from './apiError';
import { setServerReachable } from './connectivitySlice';

const CACHE_LIFETIME_SEC = 14 * 24 * 3600;
const STALE_AFTER_SEC = 20;

async function sendQuery(request, { dispatch, extra }) {
  const result = await extra.httpClient.sendRequest(request);
  dispatch(setServerReachable(!isConnectionError(result.error)));
  return result;
}

/** The query cache: the only copy of server data. Files in `api/` add tags and export hooks. */
export const baseApi = createApi({
  baseQuery: sendQuery,
  tagTypes: [
    'Alerts',
    'Badges',
    'Exercises',
    'Feed',
    'Friends',
    'Lessons',
    'Me',
    'Plan',
    'Progress',
    'Ranking',
    'Territory',
    'Tests',
    'Workouts',
  ],
  keepUnusedDataFor: CACHE_LIFETIME_SEC,
  refetchOnMountOrArgChange: STALE_AFTER_SEC,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // The default waits until no request is running, which a slow upload or a health sync prevents.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: (action, { reducerPath }) =>
    action.type === REHYDRATE ? action.payload?.[reducerPath] : undefined,
  endpoints: () => ({}),
});
