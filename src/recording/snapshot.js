import { getPaceVerdict } from './paceTarget';
import {
  getBlockIndex,
  getBlockStartMs,
  getDeadlineMs,
  getExerciseBlock,
  sumRunMs,
} from './timeline';

/**
 * What the screens and the cues see of a recording. Each value keeps its identity until it changes.
 *
 * @typedef {object} Snapshot
 * @property {string} id
 * @property {'workout' | 'test'} kind
 * @property {import('./plans').Plan} plan
 * @property {'countdown' | 'recording' | 'paused' | 'complete' | 'interrupted'} status
 * @property {boolean} isAutoPaused
 * @property {number} countdownSec
 * @property {number} durationSec Pauses excluded.
 * @property {number} runDurationSec
 * @property {number} blockIndex Stays on the last block when the plan is complete.
 * @property {number} blockElapsedSec
 * @property {number} [remainingSec] Of the run block or the exercise timer.
 * @property {boolean} isOvertime The run block is over and waits for the runner's tap.
 * @property {import('./exerciseBlock').ExerciseBlock | null} exerciseBlock
 * @property {number} distanceM
 * @property {number} blockDistanceM
 * @property {number} [paceSecPerKm]
 * @property {'onTarget' | 'tooFast' | 'tooSlow'} [paceVerdict]
 * @property {import('./gpsSignal').GpsQuality} gpsQuality
 * @property {import('./track/geometry').Coordinate | null} position
 * @property {import('./track/geometry').Coordinate[]} route
 * @property {string[]} cells Provisionally captured.
 * @property {{bpm: number, ageSec: number} | null} [heartRate]
 * @property {boolean} [hasStorageError]
 * @property {boolean} [isVoiceEnabled]
 * @property {boolean} [canResume] Present when the status is interrupted.
 */

/**
 * @param {import('./recorder').Recorder} recorder
 * @returns {Snapshot}
 */
export function createSnapshot(recorder) {
  const { id, plan, stopwatch, signal, track } = recorder;
  const progress = recorder.getProgress();
  const status = recorder.getStatus();
  const activeMs = stopwatch.getActiveMs();
  const deadlineMs = status === 'complete' ? activeMs : getDeadlineMs(plan, progress);
  const blockIndex = Math.min(getBlockIndex(progress), plan.blocks.length - 1);
  const isOvertime = status !== 'complete' && deadlineMs <= activeMs;
  const gpsQuality = signal.getQuality();
  const hasSignal = gpsQuality === 'good' || gpsQuality === 'weak';
  const paceSecPerKm = status === 'recording' && hasSignal ? track.getPaceSecPerKm() : undefined;

  return {
    id,
    kind: plan.kind,
    plan,
    status,
    isAutoPaused: recorder.isAutoPaused(),
    countdownSec: Math.max(Math.ceil(-stopwatch.getOffsetMs() / 1000), 0),
    durationSec: Math.floor(activeMs / 1000),
    runDurationSec: Math.floor(sumRunMs(plan, progress, activeMs) / 1000),
    blockIndex,
    blockElapsedSec: Math.floor((activeMs - getBlockStartMs(progress)) / 1000),
    remainingSec:
      deadlineMs === undefined ? undefined : Math.max(Math.ceil((deadlineMs - activeMs) / 1000), 0),
    isOvertime,
    exerciseBlock: getExerciseBlock(progress),
    distanceM: track.getDistanceM(),
    blockDistanceM: track.getBlockDistanceM(),
    paceSecPerKm,
    paceVerdict: isOvertime
      ? undefined
      : getPaceVerdict(paceSecPerKm, plan.blocks[blockIndex].pace),
    gpsQuality,
    position: signal.getPosition(),
    route: track.getRoute(),
    cells: track.getCapturedCells(),
  };
}
