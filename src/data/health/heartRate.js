const MIN_BPM = 30;
const MAX_BPM = 250;

/** @typedef {import('../../services/interfaces/health').HeartRateSample} HeartRateSample */

/**
 * Reads every page of `range` and drops values that no heart produces.
 * @param {import('../../services/interfaces/health').Health} health
 * @param {import('../../services/interfaces/health').TimeRange} range
 * @returns {Promise<HeartRateSample[]>}
 */
export async function readHeartRateSamples(health, range) {
  const pages = [];
  let pageToken;
  do {
    const page = await health.readHeartRate({ ...range, pageToken });
    pages.push(page.samples);
    pageToken = page.nextPageToken;
  } while (pageToken);
  return pages.flat().filter(({ bpm }) => bpm >= MIN_BPM && bpm <= MAX_BPM);
}

/** @param {HeartRateSample[]} samples At least one. */
export function calculateMeanBpm(samples) {
  return Math.round(samples.reduce((total, { bpm }) => total + bpm, 0) / samples.length);
}

/**
 * Returns one mean sample for each interval that has any, dated at the interval's start.
 * @param {HeartRateSample[]} samples
 * @param {number} originMs The start of the first interval.
 * @param {number} intervalMs
 * @returns {HeartRateSample[]} Oldest first.
 */
export function averageByInterval(samples, originMs, intervalMs) {
  const samplesByStartMs = new Map();
  for (const sample of samples) {
    const startMs = sample.atMs - ((sample.atMs - originMs) % intervalMs);
    if (!samplesByStartMs.has(startMs)) {
      samplesByStartMs.set(startMs, []);
    }
    samplesByStartMs.get(startMs).push(sample);
  }
  return [...samplesByStartMs]
    .map(([atMs, group]) => ({ atMs, bpm: calculateMeanBpm(group), source: group[0].source }))
    .sort((first, second) => first.atMs - second.atMs);
}
