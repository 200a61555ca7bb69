import { useEffect } from 'react';
import { usePrefetchContent } from '../../data/api/content';

/** Loads the lessons and exercises at launch, so that they can be read offline before any visit. */
export function ContentPrefetch() {
  const prefetchLessons = usePrefetchContent('listLessons');
  const prefetchExercises = usePrefetchContent('listExercises');
  useEffect(() => {
    prefetchLessons();
    prefetchExercises();
  }, [prefetchLessons, prefetchExercises]);
  return null;
}
