import { readAverageHeartRate, readWorkoutHealth } from '../health/workoutHealth';

/**
 * Returns the fields of an upload's body that come from the health store.
 * @param {import('../../services/interfaces/health').Health} health
 * @param {import('../../recording/upload').Upload} upload
 */
export async function readUploadHealth(health, { kind, body, figures }) {
  const range = { fromMs: Date.parse(figures.startedAt), toMs: Date.parse(body.endedAt) };
  try {
    return kind === 'test'
      ? { avgHr: await readAverageHeartRate(health, range) }
      : { health: await readWorkoutHealth(health, range) };
  } catch {
    // A locked or refusing store must not delay the upload; the health import attaches it later.
    return {};
  }
}
