import { screen } from '@testing-library/react-native';
import { buildRunBlock } from '../../../test/builders/recording';
import { perform, performPress, renderRecordingScreen } from '../../../test/renderRecordingScreen';
import { LiveWorkoutScreen } from './LiveWorkoutScreen';

const BLOCKS = [
  buildRunBlock({ role: 'warmUp', durationSec: 60 }),
  buildRunBlock({ effort: 'race', durationSec: 250, distanceM: 1000 }),
  buildRunBlock({ role: 'coolDown', effort: 'walk', durationSec: 300 }),
];

/** Warms up for twice the planned time, and starts the race. */
async function startRace() {
  const { runner } = await renderRecordingScreen(LiveWorkoutScreen, { plan: { blocks: BLOCKS } });
  await perform(() => runner.runNorth(120, 9));
  await performPress('Start the race');
  return runner;
}

test('a race’s time, distance and average pace leave the warm-up out', async () => {
  const runner = await startRace();

  await perform(() => runner.runNorth(120, 15));

  expect(screen.getByRole('timer')).toHaveTextContent('2:00');
  expect(screen.getByText('0.50')).toBeOnTheScreen();
  expect(screen.getByText('Average, /km')).toBeOnTheScreen();
});

test('near the finish line, the main button ends the race', async () => {
  const runner = await startRace();
  await perform(() => runner.runNorth(240, 15));

  await performPress('I’ve finished');

  expect(screen.getByText('Cool-down walk')).toBeOnTheScreen();
});
