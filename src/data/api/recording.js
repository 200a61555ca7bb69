import { generatedApi } from '../generated/endpoints';

export const { useListExerciseAlternativesQuery } = generatedApi.enhanceEndpoints({
  endpoints: { listExerciseAlternatives: { providesTags: ['Plan'] } },
});
