import { v5 as createNameBasedUuid } from 'uuid';
import { formatDate } from '../../format/time';
import { TEST_DURATIONS_SEC } from '../fitnessTest';
import { readAverageHeartRate, readWorkoutHealth } from './workoutHealth';

// A shorter record is a watch that was started by accident.
const MIN_RUN_DURATION_MS = 60 * 1000;
const WORKOUT_PAGE_SIZE = 10;

/** @typedef {import('./syncHealth').SyncRun} SyncRun */

/**
 * Uploads the runs that a watch or another app recorded. The server completes the day's session
 * with one, or merges it into a phone recording of the same time.
 * @param {SyncRun} run
 */
export async function importWatchRuns({ health, clock, userId, range, sendOnce }) {
  for (const { id, startedAtMs, endedAtMs, distanceM = 0 } of await health.readRunSessions(range)) {
    const elapsedMs = Math.round(endedAtMs - startedAtMs);
    if (elapsedMs < MIN_RUN_DURATION_MS) {
      continue;
    }
    // The id is the same in every sync and on every phone of the user, which makes this idempotent.
    const url = `/workouts/${createNameBasedUuid(id, userId)}`;
    const body = {
      source: 'watch',
      endedAt: new Date(endedAtMs).toISOString(),
      sentAt: new Date(clock.now()).toISOString(),
      elapsedMs,
      distanceM: Math.round(distanceM),
    };
    await sendOnce({ url, method: 'PUT', body }, 'uploaded');
  }
}

async function listRecentWorkouts({ range, sendRequest }) {
  const isRecent = workout => Date.parse(workout.endedAt) >= range.fromMs;
  const workouts = [];
  let cursor;
  do {
    const page = await sendRequest({
      url: '/workouts',
      params: { cursor, limit: WORKOUT_PAGE_SIZE },
    });
    workouts.push(...page.items.filter(isRecent));
    cursor = page.items.every(isRecent) ? page.nextCursor : undefined;
  } while (cursor);
  return workouts;
}

/**
 * Attaches heart rate, steps and calories to recent workouts. Watches deliver them late, so this
 * sends a workout's values again whenever the store has more.
 * @param {SyncRun} run
 */
export async function attachWorkoutHealth(run) {
  for (const { id, startedAt, endedAt } of await listRecentWorkouts(run)) {
    const range = { fromMs: Date.parse(startedAt), toMs: Date.parse(endedAt) };
    const body = await readWorkoutHealth(run.health, range);
    if (Object.keys(body).length > 0) {
      const revision = [body.heartRate?.bpm.length, body.steps, body.calories].join();
      await run.sendOnce({ url: `/workouts/${id}/health`, method: 'PUT', body }, revision);
    }
  }
}

/**
 * Attaches the average heart rate to the latest saved test and to one that awaits saving.
 * @param {SyncRun} run
 */
export async function attachTestHeartRate({ health, range, sendRequest, sendOnce }) {
  const { lastTest, openTestId } = await sendRequest({ url: '/tests/eligibility' });
  const isLastTestRecent = lastTest && lastTest.takenOn >= formatDate(range.fromMs, 'iso');

  for (const testId of [openTestId, isLastTestRecent && lastTest.id].filter(Boolean)) {
    const { type, takenAt } = await sendRequest({ url: `/tests/${testId}` });
    const toMs = Date.parse(takenAt);
    const avgHr = await readAverageHeartRate(health, {
      fromMs: toMs - TEST_DURATIONS_SEC[type] * 1000,
      toMs,
    });
    if (avgHr) {
      const request = { url: `/tests/${testId}/heart-rate`, method: 'PUT', body: { avgHr } };
      await sendOnce(request, String(avgHr));
    }
  }
}
