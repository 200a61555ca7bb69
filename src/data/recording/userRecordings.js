import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { restoreRecorder } from '../../recording/journal';
import { startLiveSession } from '../../recording/liveSession';
import { createTestPlan } from '../../recording/plans';
import { createRecorder, createRecordingState } from '../../recording/recorder';
import { createRecordingStorage } from '../../recording/recordingStorage';
import { createSnapshot } from '../../recording/snapshot';
import { createUpload } from '../../recording/upload';
import { createEmitter } from '../../services/createEmitter';
import { createUploadQueue } from './uploadQueue';

/**
 * Owns one user's recording from Start, or from recovery after a kill, to the upload queue.
 *
 * @param {object} options
 * @param {import('../../services/ServicesContext').Services} options.services
 * @param {string} options.userId
 * @param {() => import('../../recording/playCue').RecordingSettings} options.getSettings
 * @param {(upload: object, fixes: object) => Promise<object>} options.send
 * @param {() => boolean} options.canSend
 */
export function createUserRecordings({ services, userId, getSettings, send, canSend }) {
  const { clock, speech, crashReports } = services;
  const changes = createEmitter();
  const storage = createRecordingStorage(services, userId);
  const queue = createUploadQueue({ services, storage, send, canSend, onChange: emitChange });
  // The first recorder is the current one. Without a session it is interrupted.
  let recorders = [];
  let session = null;
  let snapshot = null;
  let voiceOverride;

  // Nothing renders while the phone is locked, which is most of a run.
  function emitChange() {
    if (AppState.currentState !== 'background') {
      changes.emit();
    }
  }

  function getSessionSettings() {
    const settings = getSettings();
    return voiceOverride === undefined ? settings : { ...settings, isVoiceEnabled: voiceOverride };
  }

  function publishSnapshot(next) {
    if (!shallowEqual(snapshot, next)) {
      snapshot = next;
      emitChange();
    }
  }

  function publishInterrupted() {
    const next = recorders.length > 0 ? createSnapshot(recorders[0]) : null;
    publishSnapshot(
      next && { ...next, status: 'interrupted', canResume: next.status === 'paused' },
    );
  }

  function handleSnapshot(next) {
    if (next.status !== 'complete') {
      publishSnapshot(next);
    } else if (next.plan.source === 'treadmill') {
      // It stays current until the runner types its distance.
      stopSession();
      publishSnapshot(next);
    } else {
      finish();
    }
  }

  function startSession() {
    session = startLiveSession({
      services,
      storage,
      recorder: recorders[0],
      getSettings: getSessionSettings,
      onSnapshot: handleSnapshot,
    });
  }

  function stopSession() {
    recorders[0]?.pause();
    session?.stop();
    session = null;
  }

  function closeRecorder(handleRecorder) {
    const [recorder] = recorders;
    if (recorder) {
      stopSession();
      recorders = recorders.slice(1);
      voiceOverride = undefined;
      handleRecorder(recorder);
      publishInterrupted();
    }
  }

  /** @param {{distanceM?: number}} [options] The typed distance of a treadmill run. */
  function finish({ distanceM } = {}) {
    closeRecorder(recorder => queue.add(createUpload(clock, recorder, distanceM), recorder.fixes));
  }

  function runCommand(command) {
    if (session) {
      command(recorders[0]);
      session.update();
    }
  }

  async function restoreRecords() {
    const records = await storage.readRecords();
    queue.restore(records.filter(record => record.status !== 'active'));
    for (const record of records.filter(({ status }) => status === 'active')) {
      const recorder = await restoreRecorder(clock, storage, record);
      // A test is one continuous effort, so it cannot continue after an interruption.
      if (recorder.plan.kind === 'test' || recorder.stopwatch.getActiveMs() === 0) {
        await storage.removeRecording(record.id);
      } else {
        recorders.push(recorder);
      }
    }
    if (!session) {
      publishInterrupted();
    }
  }

  return {
    userId,
    queue,
    /** Resolves once the stored recordings are loaded. */
    restoration: restoreRecords().catch(crashReports.recordError),
    subscribe: changes.subscribe,
    /** Catches up with the timers that did not run in the background. */
    handleForeground() {
      session?.update();
      changes.emit();
      queue.flush();
    },
    /** @returns {import('../../recording/snapshot').Snapshot | null} */
    getSnapshot: () => snapshot,

    /**
     * Starts the countdown and then the recording. A recording that is already running continues.
     * @param {import('../../recording/plans').Plan |
     *   {kind: 'test', testType: '5min' | '6min', durationSec: number}} request
     * @returns {string} The id of the running recording.
     */
    start(request) {
      if (session) {
        return snapshot.id;
      }
      const { kind, testType, durationSec } = request;
      const plan = kind === 'test' ? createTestPlan(testType, durationSec) : request;
      const state = createRecordingState(createUuid(), plan);
      recorders = [createRecorder(clock, state, []), ...recorders];
      startSession();
      session.update();
      return state.id;
    },
    pause: () => runCommand(recorder => recorder.pause()),
    resume() {
      if (!session && recorders.length > 0) {
        startSession();
      }
      runCommand(recorder => recorder.resume());
    },
    endBlock: () => runCommand(recorder => recorder.endBlock()),
    /** @param {(block: object, activeMs: number) => object} update From exerciseBlock.js. */
    updateExercises: update => runCommand(recorder => recorder.updateExercises(update)),
    /** Overrides the account's setting until this recording ends, also offline. */
    setVoiceEnabled(isEnabled) {
      voiceOverride = isEnabled;
      if (!isEnabled) {
        speech.stop().catch(crashReports.recordError);
      }
      session?.update();
    },
    finish,
    discard: () => closeRecorder(({ id }) => queue.discard(id)),
    /** Releases the device and keeps the recording as interrupted. */
    suspend() {
      if (recorders[0]?.plan.kind === 'test') {
        closeRecorder(({ id }) => queue.discard(id));
      }
      stopSession();
      publishInterrupted();
    },
    deleteUserData() {
      stopSession();
      recorders = [];
      queue.getUploads().forEach(({ id }) => queue.discard(id));
      publishInterrupted();
      return storage.removeAllRecordings();
    },
  };
}

/** @typedef {ReturnType<typeof createUserRecordings>} UserRecordings */
