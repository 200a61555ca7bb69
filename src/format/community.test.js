import { buildSharedWorkout } from '../../test/builders/community';
import { listSharedWorkoutStats } from './community';
import { createUnits } from './units';

function listStats(overrides) {
  const stats = listSharedWorkoutStats(buildSharedWorkout(overrides), createUnits('metric'));
  return stats.map(({ label, value }) => `${label} ${value}`);
}

test('a run that captured cells shows them', () => {
  expect(listStats()).toEqual(['Distance 12.4', 'Pace 5:48', 'Cells +18']);
});

test('the pace of a hybrid workout leaves out its strength time', () => {
  const workout = {
    distanceM: 5000,
    runDurationSec: 1500,
    durationSec: 2400,
    capturedCellCount: 0,
    setCount: 6,
  };

  expect(listStats(workout)).toEqual(['Distance 5.0', 'Pace 5:00', 'Time 40:00']);
});

test('a strength workout shows its time and sets', () => {
  const workout = {
    distanceM: 0,
    runDurationSec: 0,
    durationSec: 1500,
    capturedCellCount: 0,
    setCount: 14,
  };

  expect(listStats(workout)).toEqual(['Time 25:00', 'Sets 14']);
});
