import { attachTestHeartRate, attachWorkoutHealth, importWatchRuns } from './importActivities';
import { importDailyTotals, importHeartRate } from './importSamples';

const DAY_MS = 24 * 60 * 60 * 1000;
const FIRST_SYNC_DURATION_MS = 7 * DAY_MS;
// A watch can deliver data long after it recorded them, so each sync overlaps the previous one.
const OVERLAP_MS = 2 * DAY_MS;
// Health Connect refuses reads of older data without a further permission.
const MAX_HISTORY_MS = 30 * DAY_MS;
// Sending the same record again would get the same answer.
const REFUSAL_STATUSES = [400, 404, 409, 413];

/**
 * What one sync leaves for the next.
 * @typedef {object} SyncCheckpoint
 * @property {number} [syncedAtMs]
 * @property {number} [lastHeartRateMs]
 * @property {Record<string, string>} [revisionsByUrl] What was last sent to each address.
 */

/**
 * What the steps of one sync share.
 * @typedef {object} SyncRun
 * @property {import('../../services/interfaces/health').Health} health
 * @property {import('../../services/interfaces/device').Clock} clock
 * @property {string} userId
 * @property {import('../../services/interfaces/health').TimeRange} range
 * @property {(request: object) => Promise<any>} sendRequest Rejects with an ApiError.
 * @property {(request: object, revision: string) => Promise<void>} sendOnce Skips a request whose
 *   revision was already sent, and ignores a refusal so that one record cannot block the others.
 */

function getSyncStartMs({ syncedAtMs }, nowMs) {
  if (syncedAtMs === undefined) {
    return nowMs - FIRST_SYNC_DURATION_MS;
  }
  return Math.max(Math.min(syncedAtMs, nowMs) - OVERLAP_MS, nowMs - MAX_HISTORY_MS);
}

function getHeartRateStartMs({ lastHeartRateMs }, { fromMs, toMs }) {
  const isUsable = lastHeartRateMs > toMs - MAX_HISTORY_MS && lastHeartRateMs <= toMs;
  return isUsable ? lastHeartRateMs : fromMs;
}

/**
 * Imports what the health store has gained since `checkpoint`. Every request is idempotent, so a
 * sync that fails part-way is simply run again. Rejects with a ServiceError or an ApiError.
 * @param {Pick<SyncRun, 'health' | 'clock' | 'userId' | 'sendRequest'>} dependencies
 * @param {SyncCheckpoint} checkpoint
 * @returns {Promise<{checkpoint: SyncCheckpoint, hasChangedActivities: boolean}>}
 */
export async function syncHealth(dependencies, checkpoint) {
  const nowMs = dependencies.clock.now();
  const range = { fromMs: getSyncStartMs(checkpoint, nowMs), toMs: nowMs };
  const revisionsByUrl = {};
  let hasChangedActivities = false;

  async function sendOnce(request, revision) {
    revisionsByUrl[request.url] = revision;
    if (checkpoint.revisionsByUrl?.[request.url] === revision) {
      return;
    }
    try {
      await dependencies.sendRequest(request);
      hasChangedActivities = true;
    } catch (error) {
      if (!REFUSAL_STATUSES.includes(error.status)) {
        throw error;
      }
    }
  }

  const run = { ...dependencies, range, sendOnce };
  await importWatchRuns(run);
  await attachWorkoutHealth(run);
  await attachTestHeartRate(run);
  await importDailyTotals(run);
  const lastHeartRateMs = await importHeartRate(run, getHeartRateStartMs(checkpoint, range));

  return {
    checkpoint: { syncedAtMs: nowMs, lastHeartRateMs, revisionsByUrl },
    hasChangedActivities,
  };
}
