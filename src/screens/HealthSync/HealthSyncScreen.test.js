import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildErrorRecord } from '../../../dev/api/memoryApi';
import { buildHealthDay, buildHealthSyncRecords } from '../../../test/builders/health';
import { renderScreen } from '../../../test/renderScreen';
import { selectPreferences } from '../../data/preferencesSlice';
import { HealthSyncScreen } from './HealthSyncScreen';

const importedRecords = { 'GET /health-samples/days': { items: [buildHealthDay()] } };

function renderHealthSync({ records, prepare } = {}) {
  return renderScreen(HealthSyncScreen, { records: buildHealthSyncRecords(records), prepare });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function renderConnected(records) {
  const environment = await renderHealthSync({ records });
  await pressButton('Connect health data');
  await screen.findByText('Last sync: Just now');
  return environment;
}

test('connecting syncs and shows the imported day', async () => {
  await renderConnected(importedRecords);

  expect(screen.getByText('8,412')).toBeOnTheScreen();
});

test('an empty store says where to look', async () => {
  await renderConnected();

  expect(await screen.findByText(/Open your watch’s app/)).toBeOnTheScreen();
});

test('a refusal leaves the sync off and leads to the store’s settings', async () => {
  const { services, store } = await renderHealthSync({
    prepare: ({ health }) => health.setAnswer('denied'),
  });

  await pressButton('Connect health data');
  await pressButton('Open Health Connect');

  expect(selectPreferences(store.getState()).isHealthSyncEnabled).toBe(false);
  expect(services.health.openSettingsCount).toBe(1);
});

test('revoked access is noticed, and can be allowed again', async () => {
  const { services } = await renderConnected();
  services.health.setPermission('denied');

  await pressButton('Sync now');
  await pressButton('Allow access again');

  expect(await screen.findByText('Last sync: Just now')).toBeOnTheScreen();
});

test.each([
  ['unavailable', 'Health Connect isn’t available on this phone'],
  ['needsUpdate', 'Health Connect needs an update'],
])('the availability %s is explained', async (availability, expectedTitle) => {
  await renderHealthSync({ prepare: ({ health }) => health.setAvailability(availability) });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a failed sync shows its cause', async () => {
  await renderHealthSync({ records: { 'GET /workouts': buildErrorRecord(429, 'rate_limited') } });

  await pressButton('Connect health data');

  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
});

test('the switch turns the sync off', async () => {
  const { store } = await renderConnected();

  fireEvent(screen.getByLabelText('Sync health data'), 'valueChange', false);

  expect(selectPreferences(store.getState()).isHealthSyncEnabled).toBe(false);
});

test('deleting the imported data also turns the sync off', async () => {
  const { api, store } = await renderConnected({ 'DELETE /health-samples': null });

  await pressButton('Delete imported data');
  await pressButton('Delete');

  expect(await screen.findByText('Imported data deleted')).toBeOnTheScreen();
  expect(api.getRequests('DELETE /health-samples')).toHaveLength(1);
  expect(selectPreferences(store.getState()).isHealthSyncEnabled).toBe(false);
});
