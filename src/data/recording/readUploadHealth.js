const MIN_BPM = 30;
const MAX_BPM = 250;
const MAX_SAMPLE_COUNT = 100000;

async function readHeartRateSamples(health, range) {
  let samples = [];
  let pageToken;
  do {
    const page = await health.readHeartRate({ ...range, pageToken });
    samples = samples.concat(page.samples);
    pageToken = page.nextPageToken;
  } while (pageToken);
  return samples.filter(({ bpm }) => bpm >= MIN_BPM && bpm <= MAX_BPM).slice(0, MAX_SAMPLE_COUNT);
}

async function readTestHealth(health, range) {
  const samples = await readHeartRateSamples(health, range);
  const totalBpm = samples.reduce((sum, { bpm }) => sum + bpm, 0);
  return samples.length > 0 ? { avgHr: Math.round(totalBpm / samples.length) } : {};
}

async function readWorkoutHealth(health, range) {
  const samples = await readHeartRateSamples(health, range);
  const { steps, calories } = await health.readTotals(range);
  const heartRate = {
    offsetMs: samples.map(({ atMs }) => Math.round(atMs - range.fromMs)),
    bpm: samples.map(({ bpm }) => Math.round(bpm)),
  };
  return {
    health: {
      heartRate: samples.length > 0 ? heartRate : undefined,
      steps: steps && Math.round(steps),
      calories: calories && Math.round(calories),
    },
  };
}

/**
 * Returns the fields of an upload's body that come from the health store.
 * @param {import('../../services/interfaces/health').Health} health
 * @param {import('../../recording/upload').Upload} upload
 */
export async function readUploadHealth(health, { kind, body, figures }) {
  const range = { fromMs: Date.parse(figures.startedAt), toMs: Date.parse(body.endedAt) };
  try {
    return await (kind === 'test' ? readTestHealth : readWorkoutHealth)(health, range);
  } catch {
    // A locked or refusing store must not delay the upload; the health import attaches it later.
    return {};
  }
}
