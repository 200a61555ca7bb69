import { getCornerCoordinate } from '../../dev/standIns/streetGrid';

const METERS_PER_DEGREE = 111195.08;
export const COUNTDOWN_SEC = 3;

export function buildRunBlock(overrides) {
  return { kind: 'run', role: 'main', effort: 'easy', durationSec: 600, ...overrides };
}

/** A prescribed exercise as a plan holds it, with its name. */
export function buildPrescription(overrides) {
  const amount = overrides?.holdSec ? {} : { minReps: 10, maxReps: 15 };
  return {
    exerciseId: 'squat',
    name: 'Squat',
    sets: 2,
    restSec: 45,
    isPerSide: false,
    ...amount,
    ...overrides,
  };
}

export function buildStrengthBlock(exercises = [buildPrescription()]) {
  return { kind: 'strength', role: 'main', durationSec: 300, exercises };
}

export function buildStretchBlock() {
  const stretch = {
    exerciseId: 'calf-stretch',
    name: 'Calf stretch',
    sets: 1,
    holdSec: 30,
    restSec: 0,
    isPerSide: true,
  };
  return { kind: 'mobility', role: 'coolDown', durationSec: 60, exercises: [stretch] };
}

/** @returns {import('../../src/recording/timeline').Plan} A free run, unless it is given blocks. */
export function buildRecordingPlan(overrides) {
  const blocks = [{ kind: 'run', role: 'main' }];
  return {
    kind: 'workout',
    source: 'gps',
    type: 'freeRun',
    title: 'Free run',
    blocks,
    ...overrides,
  };
}

/** Moves the stand-in clock and location together, one fix a second. */
export function createSimulatedRunner({ clock, location }) {
  let position = getCornerCoordinate(0, 0);

  /** @param {object} [fixOverrides] Such as `accuracyM` or `isMocked`. */
  function runNorth(durationSec, speedKmh, fixOverrides) {
    for (let second = 0; second < durationSec; second += 1) {
      position = { ...position, latitude: position.latitude + speedKmh / 3.6 / METERS_PER_DEGREE };
      clock.advance(1000);
      location.emitFix({ ...position, ...fixOverrides });
    }
  }

  return {
    runNorth,
    standStill: durationSec => runNorth(durationSec, 0),
    waitForCountdown: () => runNorth(COUNTDOWN_SEC, 0),
  };
}

export function buildWorkout(overrides) {
  const at = '2027-01-13T09:41:00Z';
  return {
    id: '0b9f6c1e-5a52-4c0b-8d43-2f1f0f6d7a10',
    source: 'gps',
    type: 'freeRun',
    status: 'finished',
    startedAt: at,
    endedAt: at,
    localDate: '2027-01-13',
    durationSec: 60,
    runDurationSec: 60,
    distanceM: 200,
    xpEarned: 2,
    cellCounts: { captured: 0, retaken: 0, refreshed: 0, saved: 0, superseded: 0 },
    isCaloriesEstimated: true,
    isSessionCompleted: false,
    pointsEarned: 0,
    cells: [],
    kmSplits: [],
    mileSplits: [],
    blocks: [],
    sets: [],
    feedback: {},
    ...overrides,
  };
}
