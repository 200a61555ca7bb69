import { i18n } from '../i18n';
import { formatNumber } from './number';
import { formatSessionType } from './session';
import { formatClock } from './time';

const t = i18n.getFixedT(null, 'community');

/** @param {import('../data/generated/schema').Runner} [runner] Absent for an anonymous runner. */
export function formatRunnerName(runner) {
  return runner?.displayName ?? t('anonymousRunner');
}

/** @param {import('../data/generated/schema').SharedWorkout} workout */
export function formatSharedWorkoutTitle({ type }) {
  return type === 'freeRun' ? t('freeRun') : formatSessionType(type);
}

/**
 * Returns up to three figures that sum up a shared workout.
 * @param {import('../data/generated/schema').SharedWorkout} workout
 * @param {import('./units').Units} units
 * @returns {{label: string, value: string, unit?: string}[]}
 */
export function listSharedWorkoutStats(workout, units) {
  const { distanceM, durationSec, runDurationSec, capturedCellCount, setCount } = workout;
  const stats = [];
  if (distanceM > 0) {
    stats.push(
      {
        label: t('stats.distance'),
        unit: units.distanceUnit,
        value: units.formatDistance(distanceM, 1),
      },
      {
        label: t('stats.pace'),
        unit: units.paceUnit,
        value: units.formatAveragePace(runDurationSec, distanceM),
      },
    );
  }
  if (capturedCellCount > 0) {
    return [...stats, { label: t('stats.cells'), value: `+${formatNumber(capturedCellCount)}` }];
  }
  stats.push({ label: t('stats.time'), value: formatClock(durationSec) });
  if (distanceM === 0 && setCount > 0) {
    stats.push({ label: t('stats.sets'), value: formatNumber(setCount) });
  }
  return stats;
}
