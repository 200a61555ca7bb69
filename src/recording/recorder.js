import { createGpsSignal } from './gpsSignal';
import { createMotionDetector } from './motionDetector';
import { createStopwatch, MAX_ELAPSED_MS } from './stopwatch';
import {
  advanceProgress,
  createProgress,
  endBlock,
  getBlockIndex,
  getBlockStartMs,
  isPlanComplete,
  listBlockSpans,
  updateExerciseBlock,
} from './timeline';
import { createLiveTrack, isAccurateFix } from './track/liveTrack';

export const COUNTDOWN_SEC = 3;
const MAX_PAUSE_MS = 6 * 3600 * 1000;
const MAX_FIX_COUNT = 100000;
const AUTO_PAUSE_EFFORTS = [undefined, 'easy', 'walk'];

/**
 * Everything except the fixes that a recording needs to continue in another process.
 *
 * @typedef {object} RecordingState
 * @property {string} id
 * @property {import('./plans').Plan} plan
 * @property {import('./timeline').Progress} progress
 * @property {import('./stopwatch').StopwatchState} stopwatch
 * @property {boolean} hasMockedFixes
 */

/** @returns {RecordingState} */
export function createRecordingState(id, plan) {
  return {
    id,
    plan,
    progress: createProgress(plan),
    stopwatch: { offsetMs: -COUNTDOWN_SEC * 1000, pauses: [], pausedAtMs: null },
    hasMockedFixes: false,
  };
}

/** Auto-pause would distort the timing of a test or of a session with harder efforts. */
export function supportsAutoPause({ source, blocks }) {
  return source === 'gps' && blocks.every(block => AUTO_PAUSE_EFFORTS.includes(block.effort));
}

function roundTo(value, fractionDigits) {
  return Number(value.toFixed(fractionDigits));
}

/**
 * The state machine of one recording. It has no timer and no side effect: the caller feeds it
 * fixes, calls `advance` as time passes and reads the result.
 *
 * @param {import('../services/interfaces/device').Clock} clock
 * @param {RecordingState} state
 * @param {import('./track/liveTrack').RecordedFix[]} storedFixes
 */
export function createRecorder(clock, state, storedFixes) {
  const { id, plan } = state;
  const fixes = [...storedFixes];
  const stopwatch = createStopwatch(clock, state.stopwatch);
  const signal = createGpsSignal(clock);
  const motion = createMotionDetector();
  const track = createLiveTrack();
  let { progress, hasMockedFixes } = state;
  let isAutoPaused = false;
  let sectionStartMs = 0;

  function listBlockIntervals() {
    return listBlockSpans(plan, progress, stopwatch.getActiveMs()).map(span => ({
      block: span.block,
      startOffsetMs: stopwatch.convertToOffsetMs(span.startMs),
      endOffsetMs: stopwatch.convertToOffsetMs(span.endMs),
    }));
  }

  function isInGpsRun() {
    return plan.source === 'gps' && plan.blocks[getBlockIndex(progress)]?.kind === 'run';
  }

  function isComplete() {
    const offsetMs = stopwatch.getOffsetMs();
    const isAbandoned = offsetMs - stopwatch.getEndOffsetMs() >= MAX_PAUSE_MS;
    return isPlanComplete(plan, progress) || isAbandoned || offsetMs >= MAX_ELAPSED_MS;
  }

  function getStatus() {
    if (isComplete()) {
      return 'complete';
    }
    if (stopwatch.isPaused()) {
      return 'paused';
    }
    return stopwatch.getOffsetMs() < 0 ? 'countdown' : 'recording';
  }

  function startSection(offsetMs) {
    sectionStartMs = offsetMs;
    track.endSection();
    motion.reset();
  }

  function setProgress(next) {
    const wasInGpsRun = isInGpsRun();
    const isNewBlock = getBlockIndex(next) !== getBlockIndex(progress);
    progress = next;
    if (!isNewBlock) {
      return;
    }
    track.startBlock();
    if (isPlanComplete(plan, progress)) {
      stopwatch.pauseAt(getBlockStartMs(progress));
    } else if (!wasInGpsRun) {
      startSection(stopwatch.convertToOffsetMs(getBlockStartMs(progress)));
    }
  }

  function advance() {
    setProgress(advanceProgress(plan, progress, stopwatch.getActiveMs()));
  }

  function pause() {
    advance();
    stopwatch.pause();
    isAutoPaused = false;
  }

  function resume() {
    if (getStatus() === 'paused') {
      stopwatch.resume();
      isAutoPaused = false;
      startSection(stopwatch.getOffsetMs());
    }
  }

  function applyAutoPause(fix) {
    motion.addFix(fix);
    if (isAutoPaused && !motion.isStopped()) {
      resume();
    } else if (!stopwatch.isPaused() && motion.isStopped()) {
      pause();
      isAutoPaused = true;
    }
  }

  /** @param {import('../services/interfaces/recording').Fix} deviceFix */
  function addFix(deviceFix, { isAutoPauseEnabled }) {
    advance();
    const fix = {
      offsetMs: stopwatch.getOffsetMs() - signal.addFix(deviceFix),
      latitude: roundTo(deviceFix.latitude, 6),
      longitude: roundTo(deviceFix.longitude, 6),
      accuracyM: roundTo(deviceFix.accuracyM, 1),
    };
    const isInOrder = fix.offsetMs >= sectionStartMs && !(fix.offsetMs <= fixes.at(-1)?.offsetMs);
    if (!isInGpsRun() || !isInOrder) {
      return;
    }
    if (isAutoPauseEnabled && supportsAutoPause(plan) && isAccurateFix(fix)) {
      applyAutoPause(fix);
    }
    if (
      getStatus() === 'recording' &&
      fix.offsetMs >= sectionStartMs &&
      fixes.length < MAX_FIX_COUNT
    ) {
      fixes.push(fix);
      track.addFix(fix);
      hasMockedFixes ||= deviceFix.isMocked;
    }
  }

  /** Wraps a command of the runner, which applies to the progress as of this moment. */
  function changeProgress(getNext) {
    advance();
    if (!isComplete()) {
      setProgress(getNext(stopwatch.getActiveMs()));
    }
  }

  const exerciseIntervals = listBlockIntervals().filter(
    ({ block, startOffsetMs, endOffsetMs }) => block.kind !== 'run' && endOffsetMs > startOffsetMs,
  );
  track.replayFixes(
    fixes,
    [...stopwatch.getPauses(), ...exerciseIntervals],
    stopwatch.convertToOffsetMs(getBlockStartMs(progress)),
  );

  return {
    id,
    plan,
    fixes,
    stopwatch,
    signal,
    track,
    getStatus,
    getProgress: () => progress,
    isAutoPaused: () => isAutoPaused,
    listBlockIntervals,
    /** @returns {RecordingState} */
    getState: () => ({ id, plan, progress, stopwatch: stopwatch.getState(), hasMockedFixes }),

    advance,
    addFix,
    pause,
    resume,
    endBlock: () => changeProgress(activeMs => endBlock(progress, activeMs)),
    updateExercises: update =>
      changeProgress(activeMs => updateExerciseBlock(progress, activeMs, update)),
  };
}

/** @typedef {ReturnType<typeof createRecorder>} Recorder */
