import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorRecord } from '../../../dev/api/memoryApi';
import { buildLibraryRoutine } from '../../../test/builders/content';
import { buildHome } from '../../../test/builders/plan';
import { buildSession } from '../../../test/builders/session';
import { buildKeepAlive } from '../../../test/builders/territory';
import { perform, renderRecordingScreen } from '../../../test/renderRecordingScreen';
import { generatedApi } from '../../data/generated/endpoints';
import { StartWorkoutScreen } from './StartWorkoutScreen';

const SESSION_ROUTE = 'GET /sessions/{sessionId}';
const HYBRID = buildSession('hybrid');
const SESSION_OPTIONS = { params: { sessionId: HYBRID.id }, records: { [SESSION_ROUTE]: HYBRID } };

const renderStart = options => renderRecordingScreen(StartWorkoutScreen, options);
const pressButton = name => perform(() => fireEvent.press(screen.getByRole('button', { name })));
const setLocationStatus = status => services => services.permissions.setStatus('location', status);

test('a free run starts once the signal is good, and opens the live screen', async () => {
  const { recorder, runner, destinations } = await renderStart();
  expect(screen.getByText('Finding GPS')).toBeOnTheScreen();

  await perform(() => runner.standStill(1));
  await pressButton('Start');

  expect(recorder.getSnapshot()).toMatchObject({
    status: 'countdown',
    plan: { source: 'gps', type: 'freeRun' },
  });
  expect(destinations).toEqual([{ name: 'LiveWorkout' }]);
});

test('a weak signal is explained, and does not prevent the start', async () => {
  const { recorder, runner } = await renderStart();

  await perform(() => runner.runNorth(1, 0, { accuracyM: 40 }));
  expect(screen.getByText(/Wait a moment under open sky/)).toBeOnTheScreen();
  await pressButton('Start anyway');

  expect(recorder.getSnapshot()).not.toBeNull();
});

test('a session can be run on a treadmill', async () => {
  const { recorder } = await renderStart(SESSION_OPTIONS);

  fireEvent.press(screen.getByRole('radio', { name: 'Treadmill' }));
  await pressButton('Start');

  expect(recorder.getSnapshot().plan).toMatchObject({
    source: 'treadmill',
    sessionId: HYBRID.id,
    title: 'Easy run + strength',
  });
});

test('a session that cannot be fetched starts from the cached week', async () => {
  const home = buildHome();
  const { store, recorder } = await renderStart({
    params: { sessionId: home.nextSession.id },
    records: { [SESSION_ROUTE]: buildErrorRecord(), 'GET /home': home },
  });
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();

  await perform(() => store.dispatch(generatedApi.endpoints.getHome.initiate()));
  await pressButton('Start');

  expect(recorder.getSnapshot().plan.sessionId).toBe(home.nextSession.id);
});

test('the keep-alive route and its targets go into the recording', async () => {
  const keepAlive = buildKeepAlive();
  const { recorder } = await renderStart({
    params: { routeWorkoutId: keepAlive.route.workoutId },
    records: { 'GET /territory/keep-alive': keepAlive },
  });
  expect(screen.getByText('5 cells to save')).toBeOnTheScreen();

  await pressButton('Start anyway');

  expect(recorder.getSnapshot().plan.guide).toEqual({
    route: keepAlive.route.route,
    targets: keepAlive.targets,
  });
});

test.each([
  [['lost', 'lost'], '2 cells to win back'],
  [['atRisk', 'lost'], '2 cells to save or win back'],
])('keep-alive targets %j read "%s"', async (reasons, expectedTitle) => {
  const targets = reasons.map((reason, index) => ({ ...buildKeepAlive().targets[index], reason }));

  await renderStart({ records: { 'GET /territory/keep-alive': buildKeepAlive({ targets }) } });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('the voice can be turned off without a network', async () => {
  const { services, runner } = await renderStart();
  await perform(() => services.network.setOnline(false));

  await perform(() => fireEvent(screen.getByLabelText('Voice cues'), 'valueChange', false));
  await pressButton('Start anyway');
  await perform(() => runner.waitForCountdown());

  expect(services.speech.spokenTexts).toEqual([]);
});

test('a second workout cannot start during a recording', async () => {
  const { destinations } = await renderStart({ plan: {} });

  await pressButton('Go to it');

  expect(destinations).toEqual([{ name: 'LiveWorkout' }]);
});

describe('without location', () => {
  test('a run asks for it and then continues', async () => {
    await renderStart({ prepare: setLocationStatus('denied') });

    await pressButton('Allow location');

    expect(screen.getByText('Finding GPS')).toBeOnTheScreen();
  });

  test.each([
    ['blocked', 'Location is turned off for Stridehold'],
    ['approximate', 'Turn on precise location'],
  ])('a %s permission is explained and leads to Settings', async (status, expectedTitle) => {
    const { services } = await renderStart({ prepare: setLocationStatus(status) });

    await pressButton('Open Settings');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(services.permissions.openSettingsCount).toBe(1);
  });

  test('a routine starts', async () => {
    const { recorder } = await renderStart({
      params: { routineId: 'legs' },
      records: { 'GET /routines': { items: [buildLibraryRoutine()] } },
      prepare: setLocationStatus('blocked'),
    });

    await pressButton('Start');

    expect(recorder.getSnapshot().plan).toMatchObject({ source: 'none', title: 'Strong legs' });
  });

  test('a hybrid session starts without its run', async () => {
    const { recorder } = await renderStart({
      ...SESSION_OPTIONS,
      prepare: setLocationStatus('blocked'),
    });

    await pressButton('Do the exercises only');
    await pressButton('Start');

    expect(recorder.getSnapshot().plan.blocks.map(block => block.kind)).toEqual([
      'mobility',
      'strength',
      'mobility',
    ]);
  });
});
