import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildErrorRecord, UNREACHABLE } from '../../../dev/api/memoryApi';
import {
  AT_RISK_CELLS,
  buildCellDetail,
  buildEmptyTerritory,
  buildKeepAlive,
  buildLostCells,
  buildNoKeepAlive,
  buildTerritory,
  buildViewport,
  INVADED_CELLS,
  KEEP_ALIVE_SESSION_ID,
  KEEP_ALIVE_WORKOUT_ID,
} from '../../../test/builders/territory';
import { renderScreen } from '../../../test/renderScreen';
import { getCellCenter } from '../../components/map/geometry';
import { TerritoryMapScreen } from './TerritoryMapScreen';

async function renderMap({ records, prepare, ...options } = {}) {
  const environment = await renderScreen(TerritoryMapScreen, {
    ...options,
    name: 'TerritoryMap',
    records: {
      'GET /territory': buildTerritory(),
      'GET /territory/keep-alive': buildKeepAlive(),
      'GET /cells': buildViewport(),
      'GET /cells/{h3Index}': buildCellDetail(),
      ...records,
    },
    prepare(services) {
      services.MapView = 'TiledMap';
      prepare?.(services);
    },
  });
  await act(async () => {
    const layout = { width: 390, height: 760 };
    fireEvent(screen.getByTestId('cell-map'), 'layout', { nativeEvent: { layout } });
  });
  return environment;
}

const getMapProps = () => screen.UNSAFE_getByType('TiledMap').props;
const countShapes = state => getMapProps().shapes.filter(({ id }) => id.startsWith(state)).length;
const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

test('without cells it prompts the user to start a run', async () => {
  const records = {
    'GET /territory': buildEmptyTerritory(),
    'GET /territory/keep-alive': buildNoKeepAlive(),
  };
  const { destinations } = await renderMap({ records });
  await pressButton('Start a run');
  expect(countShapes('mine')).toBe(0);
  expect(destinations).toEqual([{ name: 'StartWorkout' }]);
});

test('a failed load can be retried', async () => {
  const { api } = await renderMap({ records: { 'GET /territory': buildErrorRecord() } });
  api.setRecord('GET /territory', buildTerritory());
  await pressButton('Try again');
  expect(await screen.findByText('24 mine')).toBeOnTheScreen();
});

describe('keep-alive', () => {
  test("a route that fits today's session starts that session on it", async () => {
    const { destinations } = await renderMap();
    await pressButton('Run this route');
    const params = { sessionId: KEEP_ALIVE_SESSION_ID, routeWorkoutId: KEEP_ALIVE_WORKOUT_ID };
    expect(destinations).toEqual([{ name: 'StartWorkout', params }]);
  });

  test('a route for a later session opens the session instead of starting a run', async () => {
    const session = { ...buildKeepAlive().session, scheduledDate: '2027-01-15' };
    const records = { 'GET /territory/keep-alive': buildKeepAlive({ session }) };
    const { destinations } = await renderMap({ records });
    await pressButton('See Friday’s session');
    expect(destinations).toEqual([{ name: 'SessionDetail', params: { sessionId: session.id } }]);
  });

  test('a runner without a plan follows the suggested route as a free run', async () => {
    const keepAlive = buildKeepAlive({ kind: 'freeRun', session: undefined });
    const { destinations } = await renderMap({
      records: { 'GET /territory/keep-alive': keepAlive },
    });

    await pressButton('Follow this route');

    expect(destinations).toEqual([
      { name: 'StartWorkout', params: { routeWorkoutId: KEEP_ALIVE_WORKOUT_ID } },
    ]);
  });

  test('the suggested route is drawn', async () => {
    await renderMap();
    await screen.findByText('5 cells fade by Friday');
    expect(countShapes('guide')).toBe(1);
  });
});

describe('the at-risk filter', () => {
  test('leaves only at-risk cells on the map', async () => {
    await renderMap();
    await waitFor(() => expect(countShapes('rival')).toBeGreaterThan(0));
    await userEvent.press(screen.getByRole('checkbox', { name: '5 at risk' }));
    expect(['atRisk', 'mine', 'rival'].map(countShapes)).toEqual([5, 0, 0]);
  });

  test('lists the cells by the day they fade', async () => {
    await renderMap({ params: { showAtRisk: true } });
    const row = await screen.findByRole('button', { name: /Fades in 2 days/ });
    expect(row).toHaveTextContent(/Friday 15 Jan.*3 cells/);
  });
});

describe('a cell', () => {
  test('shows its owner, capture date and days left when tapped', async () => {
    const records = { 'GET /cells/{h3Index}': buildCellDetail({ wasMine: false }) };
    await renderMap({ records });
    await act(async () => getMapProps().onPress(getCellCenter(INVADED_CELLS[0])));
    expect(await screen.findByText('Inês holds this cell')).toBeOnTheScreen();
    expect(screen.getByText('Captured 13 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Fades in 14 days')).toBeOnTheScreen();
  });

  test('named by an alert is centred and can be won back', async () => {
    const { destinations } = await renderMap({ params: { h3Index: INVADED_CELLS[0] } });
    await pressButton('Win it back');
    expect(getMapProps().camera.center).toEqual(getCellCenter(INVADED_CELLS[0]));
    expect(destinations).toEqual([{ name: 'StartWorkout' }]);
  });

  test('of an anonymous rival has no name and no profile', async () => {
    const records = { 'GET /cells/{h3Index}': buildCellDetail({ owner: undefined }) };
    await renderMap({ records, params: { h3Index: INVADED_CELLS[0] } });
    expect(await screen.findByText('A runner took this cell')).toBeOnTheScreen();
    expect(screen.queryByText('View profile')).toBeNull();
  });

  test('of the user shows its days left without a connection', async () => {
    const records = { 'GET /cells/{h3Index}': UNREACHABLE };
    await renderMap({ records, params: { h3Index: AT_RISK_CELLS[0] } });
    expect(await screen.findByText('Fades tomorrow')).toBeOnTheScreen();
  });
});

test('the totals list what faded', async () => {
  const records = { 'GET /territory': buildTerritory({ lostCells: buildLostCells() }) };
  await renderMap({ records });
  await pressButton('24 mine');
  const row = await screen.findByRole('button', { name: /^Faded/ });
  expect(row).toHaveTextContent(/11 Jan.*1 cell/);
});

test('own cells stay on the map when it moves offline', async () => {
  const { services } = await renderMap();
  await screen.findByText('24 mine');
  await act(async () => services.network.setOnline(false));
  await pressButton('Zoom out');
  expect(countShapes('mine') + countShapes('atRisk')).toBe(24);
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

describe('locate me', () => {
  test('centres the map on the position', async () => {
    const position = { latitude: 52.52, longitude: 13.4 };
    await renderMap({ prepare: ({ location }) => location.emitFix(position) });
    await pressButton('Show where I am');
    expect(getMapProps().camera.center).toEqual(position);
  });

  test('without permission leads to Settings', async () => {
    const prepare = ({ permissions }) => permissions.setStatus('location', 'blocked');
    const { services } = await renderMap({ prepare });
    await pressButton('Show where I am');
    await pressButton('Open Settings');
    expect(services.permissions.openSettingsCount).toBe(1);
  });

  test('without a signal says what to try', async () => {
    await renderMap();
    await pressButton('Show where I am');
    expect(await screen.findByText(/We can’t find you/)).toBeOnTheScreen();
  });
});
