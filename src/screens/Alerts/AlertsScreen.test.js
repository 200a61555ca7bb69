import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildErrorRecord } from '../../../dev/api/memoryApi';
import {
  buildAlert,
  buildLostCells,
  buildTerritory,
  INVADED_CELLS,
  RIVAL,
} from '../../../test/builders/territory';
import { renderScreen } from '../../../test/renderScreen';
import { AlertsScreen } from './AlertsScreen';

const POST_ID = '66666666-6666-4666-8666-666666666666';

function renderAlerts(alerts, records) {
  return renderScreen(AlertsScreen, {
    records: {
      'GET /alerts': { items: alerts },
      'POST /alerts/read': { unreadCount: 0 },
      'GET /territory': buildTerritory(),
      ...records,
    },
  });
}

test.each([
  [{}, 'Inês took 3 of your cells', 'TerritoryMap', { h3Index: INVADED_CELLS[0] }],
  [{ kind: 'cellsFaded' }, '3 of your cells faded', 'TerritoryMap', { h3Index: INVADED_CELLS[0] }],
  [{ kind: 'friendRequest' }, 'Inês wants to be friends', 'Feed', { view: 'friends' }],
  [
    { kind: 'friendAccepted' },
    'Inês accepted your friend request',
    'RunnerProfile',
    { userId: RIVAL.id },
  ],
  [
    { kind: 'comment', postId: POST_ID },
    'Inês commented on your post',
    'Post',
    { postId: POST_ID },
  ],
  [
    { kind: 'seasonResult', rank: 7, seasonMonth: '2026-12' },
    'You finished number 7 in December',
    'Ranking',
    { month: '2026-12' },
  ],
])('alert %j reads "%s" and opens %s', async (overrides, title, name, params) => {
  const { destinations } = await renderAlerts([buildAlert({ isRead: true, ...overrides })]);
  await userEvent.press(await screen.findByText(title));
  expect(destinations).toEqual([{ name, params }]);
});

test('an invasion offers to win back the cells that are still lost', async () => {
  const territory = buildTerritory({ lostCells: buildLostCells().slice(0, 1) });
  await renderAlerts([buildAlert({ isRead: true })], { 'GET /territory': territory });
  expect(await screen.findByText('Win it back')).toBeOnTheScreen();
});

test('an invasion whose cells were won back offers nothing', async () => {
  await renderAlerts([buildAlert({ isRead: true })]);
  await screen.findByText('Inês took 3 of your cells');
  expect(screen.queryByText(/Win (it|them) back/)).toBeNull();
});

test('an unread alert is marked read and stays highlighted during the visit', async () => {
  let isRead = false;
  const { api } = await renderScreen(AlertsScreen, {
    records: {
      'GET /alerts': () => ({ items: [buildAlert({ isRead })] }),
      'GET /territory': buildTerritory(),
      'POST /alerts/read': () => {
        isRead = true;
        return { unreadCount: 0 };
      },
    },
  });
  await waitFor(() => expect(api.getRequests('GET /alerts')).toHaveLength(2));
  expect(await screen.findByText('New')).toBeOnTheScreen();
});

test('a failure to mark alerts read is not retried in a loop', async () => {
  const { api } = await renderAlerts([buildAlert()], { 'POST /alerts/read': buildErrorRecord() });
  await userEvent.press(await screen.findByText('New'));
  expect(api.getRequests('POST /alerts/read')).toHaveLength(1);
});

test('the empty state leads to the map', async () => {
  const { destinations } = await renderAlerts([]);
  await userEvent.press(await screen.findByRole('button', { name: 'Open the map' }));
  expect(destinations[0].name).toBe('TerritoryMap');
});
