import { ServiceError } from '../../services/ServiceError';
import { selectUserId } from '../authSlice';
import { generatedApi } from '../generated/endpoints';
import { syncHealth } from '../health/syncHealth';
import { selectPreferences, updatePreferences } from '../preferencesSlice';

const ACTIVITY_TAGS = ['Workouts', 'Tests', 'Plan', 'Progress', 'Me', 'Badges'];
const SYNC_STOPPED = { code: 'health_sync_stopped' };

/** @typedef {'granted' | 'denied' | 'needsUpdate' | 'unavailable'} HealthAccess */

/** Runs `action` as a query function, giving a failure the shape of an ApiError. */
async function toQueryResult(action, crashReports) {
  try {
    return { data: await action() };
  } catch (error) {
    if (error instanceof ServiceError) {
      return {
        error: { code: error.code === 'permissionDenied' ? 'health_denied' : 'health_failed' },
      };
    }
    if (error instanceof Error) {
      crashReports.recordError(error);
      return { error: { code: 'health_failed' } };
    }
    return { error };
  }
}

/** @returns {Promise<HealthAccess>} */
async function readAccess(health) {
  const availability = await health.getAvailability();
  return availability === 'available' ? health.getPermission() : availability;
}

async function runSync({ dispatch, getState, extra: { services } }, baseQuery) {
  const userId = selectUserId(getState());

  // A sync takes many requests. None may follow a sign-out, or the user turning the sync off.
  function assertStillEnabled() {
    if (selectUserId(getState()) !== userId || !selectPreferences(getState()).isHealthSyncEnabled) {
      throw SYNC_STOPPED;
    }
  }

  async function sendRequest(request) {
    assertStillEnabled();
    const { data, error } = await baseQuery(request);
    if (error) {
      throw error;
    }
    return data;
  }

  const { checkpoint, hasChangedActivities } = await syncHealth(
    { health: services.health, clock: services.clock, userId, sendRequest },
    selectPreferences(getState()).healthSyncCheckpoint,
  );
  assertStillEnabled();
  dispatch(updatePreferences({ healthSyncCheckpoint: checkpoint }));
  dispatch(
    generatedApi.util.invalidateTags([
      'HealthDays',
      ...(hasChangedActivities ? ACTIVITY_TAGS : []),
    ]),
  );
  return null;
}

export const healthApi = generatedApi
  .enhanceEndpoints({
    addTagTypes: ['HealthAccess', 'HealthDays'],
    endpoints: {
      listHealthDays: { providesTags: ['HealthDays'] },
      deleteHealthSamples: { invalidatesTags: ['HealthDays'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      getHealthAccess: build.query({
        queryFn: (_, { extra: { services } }) =>
          toQueryResult(() => readAccess(services.health), services.crashReports),
        providesTags: ['HealthAccess'],
      }),
      requestHealthAccess: build.mutation({
        queryFn: (_, { extra: { services } }) =>
          toQueryResult(() => services.health.requestPermission(), services.crashReports),
        invalidatesTags: ['HealthAccess'],
      }),
      // As a query, the idempotent sync runs once at a time, and again on focus and on reconnection.
      syncHealth: build.query({
        queryFn: (_, api, extraOptions, baseQuery) =>
          toQueryResult(() => runSync(api, baseQuery), api.extra.services.crashReports),
        keepUnusedDataFor: 0,
        async onQueryStarted(_, { dispatch, queryFulfilled }) {
          // The failure may mean that access was revoked while the app stayed open.
          await queryFulfilled.catch(() =>
            dispatch(generatedApi.util.invalidateTags(['HealthAccess'])),
          );
        },
      }),
    }),
  });

export const {
  useDeleteHealthSamplesMutation,
  useGetHealthAccessQuery,
  useListHealthDaysQuery,
  useRequestHealthAccessMutation,
  useSyncHealthQuery,
} = healthApi;
