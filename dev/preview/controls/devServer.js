import axios from 'axios';

const MIN_CLOCK_DIFFERENCE_MS = 5000;

/** The development server's control routes, for the phone that `standIns` belong to. */
export function createDevServer({ clock, config, network, secureStorage }) {
  const client = axios.create({ baseURL: config.apiUrl });
  const getPhoneOffsetMs = () => clock.now() - Date.now();
  let serverOffsetMs = null;

  /**
   * Starts the phone at the server's time, and afterwards lets the server catch up with a phone
   * that has run fast. Otherwise two replayed workouts would overlap and merge.
   */
  async function synchronizeClocks() {
    if (serverOffsetMs === null) {
      serverOffsetMs = (await client.get('/dev/clock')).data.offsetMs;
      clock.setNow(Date.now() + serverOffsetMs);
    }
    const durationMs = Math.round(getPhoneOffsetMs() - serverOffsetMs);
    if (durationMs >= MIN_CLOCK_DIFFERENCE_MS) {
      serverOffsetMs += durationMs;
      await client.post('/dev/clock/advance', { durationMs });
    }
  }

  return {
    synchronizeClocks,

    async advanceClocks(durationMs) {
      clock.skip(durationMs);
      await synchronizeClocks();
      await client.post('/dev/jobs/run');
      // A reconnection makes the app refetch what it shows.
      if (network.isOnline()) {
        network.setOnline(false);
        network.setOnline(true);
      }
    },

    async invadeCells() {
      const session = await secureStorage.readSession();
      if (!session) {
        throw new Error('Sign in before starting an invasion.');
      }
      const headers = { Authorization: `Bearer ${session.accessToken}` };
      await client.post('/dev/invasions', undefined, { headers });
    },
  };
}
