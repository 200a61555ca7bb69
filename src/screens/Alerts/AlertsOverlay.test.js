import { act, screen, waitFor } from '@testing-library/react-native';

import { buildErrorRecord } from '../../../dev/api/memoryApi';
import { buildTokens, NOW_MS, USER_ID } from '../../../test/builders/account';
import { buildAlert, INVADED_CELLS } from '../../../test/builders/territory';
import { renderScreen } from '../../../test/renderScreen';
import { AlertsButton } from '../../components/AlertsButton';
import { getAppStore } from '../../data/store';
import { AlertsOverlay } from './AlertsOverlay';

const REMINDER = { id: 'reminder', title: 'Title', body: 'Body', atMs: NOW_MS + 1000 };

function OverlayWithButton() {
  return (
    <>
      <AlertsButton />
      <AlertsOverlay />
    </>
  );
}

async function renderOverlay({ records, ...options } = {}) {
  const environment = await renderScreen(OverlayWithButton, {
    ...options,
    records: {
      'GET /alerts/unread-count': { unreadCount: 0 },
      'POST /alerts/read': { unreadCount: 0 },
      ...records,
    },
  });
  await screen.findByRole('button', { name: 'Alerts' });
  return environment;
}

const waitForNotification = ({ notifications }) =>
  waitFor(() => expect(notifications.getShown()).toHaveLength(1));

test('a pushed invasion updates the unread count', async () => {
  const { api, services } = await renderOverlay();
  api.setRecord('GET /alerts/unread-count', { unreadCount: 1 });
  services.push.send(USER_ID, buildAlert());
  expect(await screen.findByRole('button', { name: 'Alerts, 1 unread' })).toBeOnTheScreen();
});

test('tapping the notification opens the cell and marks the alert read', async () => {
  const alert = buildAlert();
  const { api, services, destinations } = await renderOverlay();
  services.push.send(USER_ID, alert);
  await waitForNotification(services);
  await act(async () => services.notifications.press(alert.id));
  expect(destinations).toEqual([{ name: 'TerritoryMap', params: { h3Index: INVADED_CELLS[0] } }]);
  expect(api.getRequests('POST /alerts/read')[0].body).toEqual({ alertIds: [alert.id] });
});

test('without notification permission an invasion appears in the app', async () => {
  const prepare = ({ permissions }) => permissions.setStatus('notifications', 'blocked');
  const { services } = await renderOverlay({ prepare });
  services.push.send(USER_ID, buildAlert());
  expect(await screen.findByText('Inês took 3 of your cells')).toBeOnTheScreen();
});

test('an alert missed while disconnected is notified on catch-up', async () => {
  const { services } = await renderOverlay({
    records: { 'GET /alerts': { items: [buildAlert()] } },
  });
  services.push.requestCatchUp();
  await waitForNotification(services);
  expect(services.notifications.getShown()[0].title).toBe('Inês took 3 of your cells');
});

test('a token renewed during catch-up is registered', async () => {
  const records = {
    'GET /alerts': ({ authorization }) =>
      authorization === 'Bearer renewed' ? { items: [] } : buildErrorRecord(401, 'unauthorized'),
    'POST /auth/refresh': buildTokens({ accessToken: 'renewed' }),
  };
  const { services } = await renderOverlay({ records });
  services.push.requestCatchUp();
  await waitFor(() => expect(services.push.registeredToken).toBe('renewed'));
});

test('signing out disconnects and cancels reminders', async () => {
  const { services } = await renderOverlay();
  await services.notifications.replaceScheduled('fading', [REMINDER]);
  await act(() => getAppStore(services).authSession.clear());
  screen.unmount();
  expect(services.push.registeredToken).toBeNull();
  expect(services.notifications.getScheduled('fading')).toEqual([]);
});

test('closing the app keeps reminders', async () => {
  const { services } = await renderOverlay();
  await services.notifications.replaceScheduled('fading', [REMINDER]);
  screen.unmount();
  expect(services.notifications.getScheduled('fading')).toHaveLength(1);
});
