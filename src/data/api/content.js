import { useMemo } from 'react';
import { generatedApi } from '../generated/endpoints';
import { dispatchOnSuccess, invalidateOnSuccess } from '../mutationOptions';

const contentApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listExercises: { providesTags: ['Exercises'] },
    listRoutines: { providesTags: ['Plan'] },
    listLessons: { providesTags: ['Lessons'] },
    completeLesson: {
      invalidatesTags: invalidateOnSuccess(['Me', 'Plan', 'Progress', 'Badges']),
      onQueryStarted: dispatchOnSuccess(({ completedAt }, { lessonId }) =>
        markLessonCompleted(lessonId, completedAt),
      ),
    },
    getProgress: { providesTags: ['Progress', 'Workouts', 'Tests'] },
    getProgressInsights: { providesTags: ['Progress', 'Workouts', 'Tests'] },
  },
});

function markLessonCompleted(lessonId, completedAt) {
  return generatedApi.util.updateQueryData('listLessons', undefined, ({ items }) => ({
    items: items.map(lesson => (lesson.id === lessonId ? { ...lesson, completedAt } : lesson)),
  }));
}

export const {
  useCompleteLessonMutation,
  useGetProgressInsightsQuery,
  useGetProgressQuery,
  useListExercisesQuery,
  useListLessonsQuery,
  useListRoutinesQuery,
  usePrefetch: usePrefetchContent,
} = contentApi;

/** @returns {Map<string, import('../generated/schema').Exercise>} Empty until the catalogue loads. */
export function useExercisesById() {
  const { data } = useListExercisesQuery();
  return useMemo(() => new Map(data?.items.map(exercise => [exercise.id, exercise])), [data]);
}
