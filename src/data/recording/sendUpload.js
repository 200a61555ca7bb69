import { selectUserId } from '../authSlice';
import { generatedApi } from '../generated/endpoints';
import { selectPreferences } from '../preferencesSlice';
import { readUploadHealth } from './readUploadHealth';

const OPERATIONS = {
  workout: {
    mutation: 'uploadWorkout',
    query: 'getWorkout',
    idName: 'workoutId',
    bodyName: 'workoutUpload',
    changedTags: ['Workouts', 'Territory', 'Plan', 'Progress', 'Ranking', 'Badges', 'Feed', 'Me'],
  },
  test: {
    mutation: 'uploadTest',
    query: 'getTest',
    idName: 'testId',
    bodyName: 'testUpload',
    changedTags: ['Tests', 'Plan'],
  },
};

/**
 * A thunk that sends one upload as `userId` and puts the response in the query cache.
 * It resolves to `{data}` or `{error}`.
 *
 * @param {string} userId
 * @param {import('../../recording/upload').Upload} upload
 * @param {import('../generated/schema').Fixes} fixes
 */
export function sendUpload(userId, upload, fixes) {
  return async (dispatch, getState, { services }) => {
    const { mutation, query, idName, bodyName, changedTags } = OPERATIONS[upload.kind];
    const isSignedIn = () => selectUserId(getState()) === userId;
    const { isHealthSyncEnabled } = selectPreferences(getState());
    const health = isHealthSyncEnabled ? await readUploadHealth(services.health, upload) : {};
    if (!isSignedIn()) {
      return { error: { code: 'unauthorized', status: 401 } };
    }

    const body = {
      ...upload.body,
      ...health,
      fixes: upload.kind === 'test' || upload.body.source === 'gps' ? fixes : undefined,
      sentAt: new Date(services.clock.now()).toISOString(),
    };
    const request = { [idName]: upload.id, [bodyName]: body };
    const result = await dispatch(
      generatedApi.endpoints[mutation].initiate(request, { track: false }),
    );
    if (result.data && isSignedIn()) {
      dispatch(generatedApi.util.invalidateTags(changedTags));
      await dispatch(
        generatedApi.util.upsertQueryData(query, { [idName]: result.data.id }, result.data),
      );
    }
    return result;
  };
}
