import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../test/builders/account';
import { buildSession } from '../../../test/builders/session';
import { buildWorkout, buildWorkoutBlock } from '../../../test/builders/workout';
import { renderScreen } from '../../../test/renderScreen';
import { RaceResult } from './RaceResult';

const SESSION = buildSession('race');

/** The race is predicted at 53:30, and its target is 52:00. */
async function renderResult({ durationSec, distanceM = 10020, raceDate = SESSION.scheduledDate }) {
  const block = buildWorkoutBlock({
    zone: 'race',
    plannedDurationSec: 3210,
    durationSec,
    distanceM,
  });
  const workout = buildWorkout({ sessionId: SESSION.id, blocks: [block] });
  const goal = { type: 'performance', targetDistance: '10k', targetTimeSec: 3120, raceDate };
  await renderScreen(() => <RaceResult workout={workout} />, {
    user: buildUser({ goal }),
    records: { 'GET /sessions/{sessionId}': SESSION },
  });
}

test.each([
  [3100, '1:50 faster than predicted'],
  [3100, 'You reached your target of 52:00'],
  [3240, '0:30 slower than predicted'],
  [3240, '2:00 from your target of 52:00'],
])('a race in %i s shows "%s"', async (durationSec, text) => {
  await renderResult({ durationSec });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('an unfinished race shows its time without a comparison', async () => {
  await renderResult({ durationSec: 1800, distanceM: 6000 });

  expect(await screen.findByText('30:00')).toBeOnTheScreen();
  expect(screen.queryByText(/predicted|target/)).toBeNull();
});

test('the target of a later race is not applied to this one', async () => {
  await renderResult({ durationSec: 3100, raceDate: '2027-06-06' });

  await screen.findByText(/faster than predicted/);
  expect(screen.queryByText(/target/)).toBeNull();
});
