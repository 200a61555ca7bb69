import { useEffect } from 'react';
import { usePrefetchContent } from '../data/api/content';
import { useGetHealthAccessQuery, useSyncHealthQuery } from '../data/api/health';
import { usePreferences } from '../data/usePreferences';

const HEALTH_SYNC_INTERVAL_MS = 5 * 60 * 1000;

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

/** Keeps importing from the health store while the user has the sync on and has granted access. */
export function HealthImport() {
  const [{ isHealthSyncEnabled }] = usePreferences();
  const { currentData: access } = useGetHealthAccessQuery(undefined, {
    skip: !isHealthSyncEnabled,
  });
  useSyncHealthQuery(undefined, {
    skip: !isHealthSyncEnabled || access !== 'granted',
    pollingInterval: HEALTH_SYNC_INTERVAL_MS,
  });
  return null;
}
