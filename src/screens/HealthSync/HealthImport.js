import { useGetHealthAccessQuery, useSyncHealthQuery } from '../../data/api/health';
import { usePreferences } from '../../data/usePreferences';

const HEALTH_SYNC_INTERVAL_MS = 5 * 60 * 1000;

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
