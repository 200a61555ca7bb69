import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatDate } from '../../format/time';
import { averageByInterval, readHeartRateSamples } from './heartRate';
import { readRoundedTotals } from './workoutHealth';

const MINUTE_MS = 60 * 1000;
// One day of minute averages is 1,440 samples, well within the server's 5,000 for a batch.
const BATCH_DURATION_MS = 24 * 60 * MINUTE_MS;
const MAX_SOURCE_LENGTH = 100;

function postBatch(sendRequest, body) {
  return sendRequest({ url: '/health-samples', method: 'POST', body });
}

/**
 * Uploads the mean heart rate of each minute from `fromMs` to the end of the run's range.
 * @param {import('./syncHealth').SyncRun} run
 * @param {number} fromMs
 * @returns {Promise<number | undefined>} The start of the last minute that had a sample.
 */
export async function importHeartRate({ health, range, sendRequest }, fromMs) {
  // Whole minutes give a sample the same time in every sync, so that the server replaces it.
  const originMs = fromMs - (fromMs % MINUTE_MS);
  let lastMinuteMs;
  for (let startMs = originMs; startMs < range.toMs; startMs += BATCH_DURATION_MS) {
    const toMs = Math.min(startMs + BATCH_DURATION_MS, range.toMs);
    const samples = await readHeartRateSamples(health, { fromMs: startMs, toMs });
    const averages = averageByInterval(samples, originMs, MINUTE_MS);
    if (averages.length > 0) {
      const heartRates = averages.map(({ atMs, bpm, source }) => ({
        at: new Date(atMs).toISOString(),
        bpm,
        source: source.slice(0, MAX_SOURCE_LENGTH),
      }));
      await postBatch(sendRequest, { heartRates });
      lastMinuteMs = averages.at(-1).atMs;
    }
  }
  return lastMinuteMs;
}

/**
 * Uploads the store's steps and calories for each whole local day that the run's range touches.
 * @param {import('./syncHealth').SyncRun} run
 */
export async function importDailyTotals({ health, range, sendRequest }) {
  const dailyTotals = [];
  for (const day of eachDayOfInterval({ start: range.fromMs, end: range.toMs })) {
    const dayRange = { fromMs: day.getTime(), toMs: addDays(day, 1).getTime() };
    const totals = await readRoundedTotals(health, dayRange);
    if (Object.keys(totals).length > 0) {
      dailyTotals.push({ date: formatDate(day, 'iso'), ...totals });
    }
  }
  if (dailyTotals.length > 0) {
    await postBatch(sendRequest, { dailyTotals });
  }
}
