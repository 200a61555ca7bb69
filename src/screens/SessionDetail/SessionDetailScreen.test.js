import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildErrorRecord } from '../../../dev/api/memoryApi';
import { buildExercise } from '../../../test/builders/content';
import { buildMoveOptions, buildRaceSplits, buildSessionLesson } from '../../../test/builders/plan';
import { buildSession } from '../../../test/builders/session';
import { renderScreen } from '../../../test/renderScreen';
import { SessionDetailScreen } from './SessionDetailScreen';

const SESSION_ROUTE = 'GET /sessions/{sessionId}';
const MOVE_ROUTE = 'POST /sessions/{sessionId}/move';
const WORKOUT_ID = '00000000-0000-4000-8000-0000000000b1';

function renderSession(session, records, Component = SessionDetailScreen) {
  return renderScreen(Component, {
    params: { sessionId: session.id },
    records: {
      [SESSION_ROUTE]: session,
      'GET /exercises': { items: [buildExercise({ id: 'split-squat', name: 'Split squat' })] },
      'GET /sessions/{sessionId}/move-options': { items: buildMoveOptions() },
      ...records,
    },
  });
}

async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  }
}

test.each(['Repeat 5 times', '100% MAS · 4:33 /km', /Short, fast efforts raise/])(
  'shows %s for intervals',
  async text => {
    await renderSession(buildSession('intervals'));

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test('reported pain is a label and does not lengthen the explanation', async () => {
  const reasons = [{ code: 'strength' }, { code: 'painAdjusted', params: { area: 'knee' } }];
  await renderSession(buildSession('hybrid', { reasons }));

  expect(await screen.findByText('Exercises adapted for pain (knee)')).toBeOnTheScreen();
  expect(
    screen.getByText('Stronger legs and hips cope better with every step you run.'),
  ).toBeOnTheScreen();
});

test('lists the sets of a hybrid session', async () => {
  await renderSession(buildSession('hybrid'));

  expect(await screen.findByText('3 × 30 s')).toBeOnTheScreen();
});

test('opens a strength exercise', async () => {
  const { destinations } = await renderSession(buildSession('hybrid'));

  await pressButtons(/Split squat/);

  expect(destinations).toEqual([{ name: 'Exercise', params: { exerciseId: 'split-squat' } }]);
});

test('unfolds the stretches', async () => {
  await renderSession(buildSession('easy'));

  await pressButtons(/Stretch/);

  expect(screen.getAllByText('30 s each side')).toHaveLength(4);
});

test('opens the linked lesson', async () => {
  const { destinations } = await renderSession(
    buildSession('easy', { lesson: buildSessionLesson() }),
  );

  await pressButtons(/Find your cadence/);

  expect(destinations).toEqual([{ name: 'Lesson', params: { lessonId: 'find-your-cadence' } }]);
});

test('gives a race its splits', async () => {
  await renderSession(buildSession('race', { raceSplits: buildRaceSplits() }));

  expect(await screen.findByText('53:30')).toBeOnTheScreen();
});

test('does not offer to move a race', async () => {
  await renderSession(buildSession('race'));

  await screen.findByRole('heading', { name: 'Race day' });
  expect(screen.queryByRole('button', { name: 'Move or swap' })).toBeNull();
});

test('leads from a done session to its workout', async () => {
  const session = buildSession('easy', { status: 'done', workoutId: WORKOUT_ID });
  const { destinations } = await renderSession(session);

  await pressButtons('See the workout');

  expect(destinations).toEqual([{ name: 'WorkoutSummary', params: { workoutId: WORKOUT_ID } }]);
});

test('swaps with the session of the chosen day', async () => {
  const { api } = await renderSession(buildSession(), { [MOVE_ROUTE]: { isMoved: true } });

  await pressButtons('Move or swap', /Swap with Easy run \+ strength/);

  expect(await screen.findByText(/now on Friday 15 Jan/)).toBeOnTheScreen();
  expect(api.getRequests(MOVE_ROUTE)[0].body).toEqual({ date: '2027-01-15' });
});

test('offers the better day after a refused move', async () => {
  const refusal = { isMoved: false, reason: { code: 'moveHardDays' }, betterDate: '2027-01-14' };
  const { api } = await renderSession(buildSession(), {
    [MOVE_ROUTE]: ({ body }) => (body.date === '2027-01-14' ? { isMoved: true } : refusal),
  });

  await pressButtons('Move or swap', /Saturday 16 Jan/, 'Move to Thursday 14 Jan instead');

  await waitFor(() => expect(api.getRequests(MOVE_ROUTE)).toHaveLength(2));
  expect(await screen.findByText('Moved to Thursday 14 Jan')).toBeOnTheScreen();
});

test('skips a session after asking', async () => {
  const skipped = buildSession('intervals', { status: 'skipped' });
  const { api } = await renderSession(buildSession(), {
    'PUT /sessions/{sessionId}/skip': skipped,
  });
  await pressButtons('Change this session', /^Skip/);
  api.setRecord(SESSION_ROUTE, skipped);

  await pressButtons('Skip session');

  expect(await screen.findByText('Skipped')).toBeOnTheScreen();
});

test('says why a skipped session cannot come back', async () => {
  await renderSession(buildSession('intervals', { status: 'skipped' }), {
    'DELETE /sessions/{sessionId}/skip': buildErrorRecord(409, 'session_conflict'),
  });

  await pressButtons('Put it back in the plan');

  expect(await screen.findByText(/no longer fits on its day/)).toBeOnTheScreen();
});

test('warns before a later session is started on a day that does not suit it', async () => {
  const items = [{ date: '2027-01-13', isAllowed: false, reason: { code: 'moveHardDays' } }];
  await renderSession(buildSession('intervals', { scheduledDate: '2027-01-15' }), {
    'GET /sessions/{sessionId}/move-options': { items },
  });

  expect(await screen.findByText(/moves to today. That would put two hard/)).toBeOnTheScreen();
});

test('a test that is taken early closes its session, which saving the test removes', async () => {
  const Stack = createNativeStackNavigator();
  const EmptyScreen = () => null;
  const SessionStack = ({ route }) => (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="SessionDetail"
        component={SessionDetailScreen}
        initialParams={route.params}
      />
      <Stack.Screen name="TestIntro" component={EmptyScreen} />
    </Stack.Navigator>
  );
  await renderSession(buildSession('test', { scheduledDate: '2027-01-15' }), {}, SessionStack);

  await pressButtons('Start the test');

  expect(screen.UNSAFE_queryByType(SessionDetailScreen)).toBeNull();
});

test('a race cannot be started before its day', async () => {
  await renderSession(buildSession('race', { scheduledDate: '2027-01-17' }));

  await screen.findByText('Race day');
  expect(screen.queryByRole('button', { name: 'Warm up for the race' })).toBeNull();
});
