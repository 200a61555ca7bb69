const POLL_INTERVAL_MS = 5000;
const MAX_SAMPLE_AGE_MS = 5 * 60 * 1000;

/**
 * Polls the health store for the latest heart rate. Watches write to it in batches, so the value
 * carries its age.
 *
 * @param {import('../services/ServicesContext').Services} services
 */
export function createHeartRateMonitor({ clock, health }) {
  let nextPollMs = 0;
  let latestSample = null;
  let reading = null;

  async function readLatestSample() {
    const nowMs = clock.now();
    try {
      const { samples } = await health.readHeartRate({
        fromMs: nowMs - MAX_SAMPLE_AGE_MS,
        toMs: nowMs + 1,
      });
      latestSample = samples.at(-1) ?? null;
    } catch {
      // The store refuses reads without permission and while the phone is locked. The last sample
      // stays, and its age shows that it is stale.
    }
  }

  return {
    /** Reads the store if the polling interval has passed. */
    poll() {
      if (clock.getMonotonicMs() >= nextPollMs) {
        nextPollMs = clock.getMonotonicMs() + POLL_INTERVAL_MS;
        readLatestSample();
      }
    },
    /** @returns {{bpm: number, ageSec: number} | null} The same object until a value changes. */
    getReading() {
      const ageMs = Math.max(clock.now() - latestSample?.atMs, 0);
      if (!latestSample || ageMs > MAX_SAMPLE_AGE_MS) {
        return null;
      }
      const [bpm, ageSec] = [Math.round(latestSample.bpm), Math.floor(ageMs / 1000)];
      if (bpm !== reading?.bpm || ageSec !== reading.ageSec) {
        reading = { bpm, ageSec };
      }
      return reading;
    },
  };
}
