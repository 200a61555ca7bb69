import { getCurrentExercise, getCurrentSet } from './exerciseBlock';

const DRIFT_DURATION_SEC = 20;
const DRIFT_REPEAT_SEC = 90;
const TEST_REMINDERS_SEC = [10, 30, 60, 120, 180, 240, 300];
// Coordinates are rounded to about 0.1 m, and the screen shows whole meters.
const SPLIT_TOLERANCE_M = 0.5;

/** @typedef {{type: string} & Record<string, unknown>} Cue cueText.js has the wording by type. */

function getBlockCue(previous, { plan, blockIndex, isOvertime }) {
  if (isOvertime && !previous.isOvertime) {
    return { type: 'runComplete', nextBlock: plan.blocks[blockIndex + 1] };
  }
  const isNewBlock = previous.status === 'countdown' || blockIndex !== previous.blockIndex;
  return isNewBlock ? { type: 'block', block: plan.blocks[blockIndex] } : null;
}

function getExerciseCue(previous, { exerciseBlock, status }) {
  const before = previous.status === 'countdown' ? null : previous.exerciseBlock;
  if (!exerciseBlock || exerciseBlock === before || status !== 'recording') {
    return null;
  }
  const { timer } = exerciseBlock;
  const set = getCurrentSet(exerciseBlock);
  const { name } = getCurrentExercise(exerciseBlock).prescription;
  if (timer && (timer.phase !== before?.timer?.phase || timer.startMs !== before.timer.startMs)) {
    return { type: timer.phase, name, set, durationSec: (timer.endMs - timer.startMs) / 1000 };
  }
  const hasRestEnded = !timer && before?.timer?.phase === 'rest' && previous.remainingSec <= 1;
  return hasRestEnded ? { type: 'restOver', name } : null;
}

function getTestReminderCue(previous, { kind, remainingSec }) {
  const reminderSec = TEST_REMINDERS_SEC.find(
    seconds => remainingSec <= seconds && previous.remainingSec > seconds,
  );
  return kind === 'test' && reminderSec ? { type: 'timeLeft', durationSec: reminderSec } : null;
}

/**
 * Derives cues from the changes between consecutive snapshots. After a suspension only the
 * current state is announced.
 *
 * @param {import('./snapshot').Snapshot} initial
 */
export function createCueSchedule(initial) {
  let previous = { ...initial, countdownSec: 0 };
  let splitStart = initial;
  let splitOriginM = 0;
  let verdictStartSec = initial.durationSec;
  let nextDriftCueSec = 0;

  function getSplitCue(current, splitLengthM) {
    // A race's splits match the markers of its course, whatever was run to warm up.
    const { plan, blockIndex } = current;
    if (blockIndex !== previous.blockIndex && plan.blocks[blockIndex].effort === 'race') {
      splitOriginM = current.distanceM;
      splitStart = current;
    }
    const countSplits = ({ distanceM }) =>
      Math.floor((distanceM - splitOriginM + SPLIT_TOLERANCE_M) / splitLengthM);
    if (current.kind === 'test' || countSplits(current) <= countSplits(splitStart)) {
      return null;
    }
    const durationSec = current.runDurationSec - splitStart.runDurationSec;
    const paceSecPerKm = (durationSec * 1000) / (current.distanceM - splitStart.distanceM);
    splitStart = current;
    return { type: 'split', count: countSplits(current), paceSecPerKm };
  }

  function getDriftCue({ plan, blockIndex, paceVerdict, paceSecPerKm, durationSec }) {
    const isNewBlock = blockIndex !== previous.blockIndex;
    if (isNewBlock || paceVerdict !== previous.paceVerdict) {
      verdictStartSec = durationSec;
    }
    if (isNewBlock) {
      nextDriftCueSec = 0;
    }
    const isDrifting = paceVerdict === 'tooFast' || paceVerdict === 'tooSlow';
    const isDue = durationSec >= Math.max(verdictStartSec + DRIFT_DURATION_SEC, nextDriftCueSec);
    // A race's pace is a prediction, which the runner is free to beat.
    const { role, effort } = plan.blocks[blockIndex];
    if (!isDrifting || !isDue || role === 'recovery' || effort === 'race') {
      return null;
    }
    nextDriftCueSec = durationSec + DRIFT_REPEAT_SEC;
    return { type: paceVerdict, paceSecPerKm };
  }

  function listCues(current, splitLengthM) {
    const hasChanged = field => current[field] !== previous[field];
    switch (current.status) {
      case 'countdown':
        return [hasChanged('countdownSec') && { type: 'countdown' }];
      case 'paused':
        return [current.isAutoPaused && hasChanged('status') && { type: 'autoPaused' }];
      case 'complete':
        return [
          hasChanged('status') && { type: current.kind === 'test' ? 'testOver' : 'complete' },
        ];
      default: {
        const isRunningOutdoors = current.plan.source === 'gps' && !current.exerciseBlock;
        return [
          previous.isAutoPaused && { type: 'autoResumed' },
          getBlockCue(previous, current),
          getExerciseCue(previous, current),
          getTestReminderCue(previous, current),
          getSplitCue(current, splitLengthM),
          getDriftCue(current),
          current.kind === 'workout' && hasChanged('cells') && { type: 'cellCaptured' },
          isRunningOutdoors &&
            hasChanged('gpsQuality') &&
            current.gpsQuality === 'lost' && { type: 'signalLost' },
        ];
      }
    }
  }

  return {
    /** @returns {Cue[]} */
    collectCues(current, splitLengthM) {
      const cues = listCues(current, splitLengthM).filter(Boolean);
      previous = current;
      return cues;
    },
  };
}
