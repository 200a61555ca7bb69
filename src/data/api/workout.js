import { generatedApi } from '../generated/endpoints';
import { invalidateOnSuccess } from '../mutationOptions';
import { definePagedEndpoint } from '../pagedEndpoint';

const workoutApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getWorkout: { providesTags: ['Workouts'] },
      saveWorkoutFeedback: {
        invalidatesTags: invalidateOnSuccess(['Plan']),
        async onQueryStarted({ workoutId, workoutFeedback }, { dispatch, queryFulfilled }) {
          const patch = dispatch(
            generatedApi.util.updateQueryData('getWorkout', { workoutId }, workout => {
              workout.feedback = workoutFeedback;
            }),
          );
          await queryFulfilled.catch(patch.undo);
        },
      },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      workoutPages: definePagedEndpoint(build, 'listWorkouts', { providesTags: ['Workouts'] }),
      // A mutation, so that the file is not kept in the persisted cache.
      downloadWorkoutGpx: build.mutation({
        query: ({ workoutId }) => ({ url: `/workouts/${workoutId}/gpx` }),
      }),
    }),
  });

export const {
  useDownloadWorkoutGpxMutation,
  useGetWorkoutQuery,
  useSaveWorkoutFeedbackMutation,
  useWorkoutPagesInfiniteQuery,
} = workoutApi;
