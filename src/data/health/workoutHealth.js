import { averageByInterval, calculateMeanBpm, readHeartRateSamples } from './heartRate';

// Keeps the series of a 24-hour workout within the server's 1 MB limit.
const SERIES_INTERVAL_MS = 5000;
// The contract's maximums. A larger total is a fault of the source, and would be refused.
const MAX_TOTALS = { steps: 500000, calories: 50000 };

/**
 * @typedef {import('../../services/interfaces/health').Health} Health
 * @typedef {import('../../services/interfaces/health').TimeRange} TimeRange
 */

/**
 * Reads the store's own aggregate as whole numbers, never a sum of its sources.
 * @param {Health} health
 * @param {TimeRange} range
 * @returns {Promise<{steps?: number, calories?: number}>}
 */
export async function readRoundedTotals(health, range) {
  const totals = await health.readTotals(range);
  return Object.fromEntries(
    Object.entries(MAX_TOTALS)
      .filter(([name, maximum]) => totals[name] > 0 && totals[name] <= maximum)
      .map(([name]) => [name, Math.round(totals[name])]),
  );
}

/**
 * Reads what the store has for a workout. Rejects with the store's ServiceError.
 * @param {Health} health
 * @param {TimeRange} range From the workout's start to its end.
 * @returns {Promise<import('../generated/schema').WorkoutHealth>} Empty without data.
 */
export async function readWorkoutHealth(health, range) {
  const totals = await readRoundedTotals(health, range);
  const samples = await readHeartRateSamples(health, range);
  if (samples.length === 0) {
    return totals;
  }
  const series = averageByInterval(samples, range.fromMs, SERIES_INTERVAL_MS);
  const heartRate = {
    offsetMs: series.map(sample => Math.round(sample.atMs - range.fromMs)),
    bpm: series.map(sample => sample.bpm),
  };
  return { ...totals, heartRate };
}

/**
 * Rejects with the store's ServiceError.
 * @param {Health} health
 * @param {TimeRange} range
 * @returns {Promise<number | undefined>} Undefined without samples.
 */
export async function readAverageHeartRate(health, range) {
  const samples = await readHeartRateSamples(health, range);
  if (samples.length === 0) {
    return undefined;
  }
  return calculateMeanBpm(averageByInterval(samples, range.fromMs, SERIES_INTERVAL_MS));
}
