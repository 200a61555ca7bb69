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

/** @returns {import('../../src/recording/plans').Plan} A free run, unless it is given blocks. */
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
