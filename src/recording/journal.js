import { createRecorder } from './recorder';

const CHECKPOINT_INTERVAL_MS = 3000;
const CHUNK_FIX_COUNT = 60;

/**
 * Persists a recorder as it runs. The record is rewritten when the state changes, and only the
 * newest chunk of fixes otherwise, so the cost does not grow with the recording.
 *
 * @param {import('../services/ServicesContext').Services} services
 * @param {import('./recordingStorage').RecordingStorage} storage
 * @param {import('./recorder').Recorder} recorder
 */
export function createJournal({ clock, crashReports }, storage, recorder) {
  let chunkStartIndex = recorder.fixes.length;
  let savedState = null;
  let checkpointOffsetMs = -Infinity;
  let hasError = false;

  function hasStateChanged({ progress, stopwatch, hasMockedFixes }) {
    return (
      progress !== savedState?.progress ||
      stopwatch.pausedAtMs !== savedState.stopwatch.pausedAtMs ||
      stopwatch.pauses !== savedState.stopwatch.pauses ||
      hasMockedFixes !== savedState.hasMockedFixes
    );
  }

  async function writeCheckpoint(state, includesRecord) {
    const { id } = state;
    const checkpoint = { offsetMs: state.stopwatch.offsetMs, savedAtMs: clock.now() };
    const firstIndex = chunkStartIndex;
    const fixes = recorder.fixes.slice(firstIndex);
    const endIndex = firstIndex + fixes.length;
    savedState = state;
    checkpointOffsetMs = checkpoint.offsetMs;
    if (fixes.length >= CHUNK_FIX_COUNT) {
      chunkStartIndex = endIndex;
    }
    try {
      await Promise.all([
        includesRecord && storage.writeRecord({ id, status: 'active', state, checkpoint }),
        storage.writeChunk(id, firstIndex, fixes, checkpoint),
      ]);
      hasError = false;
    } catch (error) {
      if (!hasError) {
        crashReports.recordError(error);
      }
      hasError = true;
      chunkStartIndex = Math.min(chunkStartIndex, firstIndex);
    }
  }

  return {
    /** Writes if the state has changed or the checkpoint interval has passed. */
    update() {
      const state = recorder.getState();
      const isChanged = hasStateChanged(state);
      const sinceCheckpointMs = state.stopwatch.offsetMs - checkpointOffsetMs;
      const isIdle = recorder.stopwatch.isPaused() && !hasError;
      if (isChanged || (sinceCheckpointMs >= CHECKPOINT_INTERVAL_MS && !isIdle)) {
        writeCheckpoint(state, isChanged || hasError);
      }
    },
    hasError: () => hasError,
  };
}

/**
 * Rebuilds the recorder of a process that ended. It is paused at its last checkpoint, and the
 * downtime is part of that pause.
 *
 * @param {import('../services/interfaces/device').Clock} clock
 * @param {import('./recordingStorage').RecordingStorage} storage
 * @param {import('./recordingStorage').ActiveRecord} record
 */
export async function restoreRecorder(clock, storage, record) {
  const chunks = await storage.readChunks(record.id);
  const { offsetMs, savedAtMs } =
    chunks.checkpoint?.offsetMs > record.checkpoint.offsetMs
      ? chunks.checkpoint
      : record.checkpoint;
  const { pauses, pausedAtMs } = record.state.stopwatch;
  const stopwatch = {
    offsetMs: Math.max(offsetMs, 0) + Math.max(clock.now() - savedAtMs, 0),
    pauses,
    pausedAtMs: pausedAtMs ?? Math.max(offsetMs, 0),
  };
  return createRecorder(clock, { ...record.state, stopwatch }, chunks.fixes);
}
