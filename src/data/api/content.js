import { useMemo } from 'react';
import { generatedApi } from '../generated/endpoints';

const contentApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listExercises: { providesTags: ['Exercises'] },
    listRoutines: { providesTags: ['Plan'] },
    listLessons: { providesTags: ['Lessons'] },
    completeLesson: {
      invalidatesTags: result => (result ? ['Me', 'Plan', 'Progress', 'Badges'] : []),
      async onQueryStarted({ lessonId }, { dispatch, queryFulfilled }) {
        // The screen that started the mutation shows its failure.
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(markLessonCompleted(lessonId, result.data.completedAt));
        }
      },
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
