import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildErrorRecord } from '../../../dev/api/memoryApi';
import { buildUser } from '../../../test/builders/account';
import { buildWeightEntries, buildWeightLog } from '../../../test/builders/followUp';
import { renderScreen } from '../../../test/renderScreen';
import { WeightLogScreen } from './WeightLogScreen';

const SAVE_ROUTE = 'PUT /weights/{date}';
const DELETE_ROUTE = 'DELETE /weights/{date}';
const EMPTY_LOG = buildWeightLog({ entries: [], weeklyChangeKg: undefined });
const FIRST_LOG = buildWeightLog({
  entries: buildWeightEntries([72.5]),
  weeklyChangeKg: undefined,
});

function renderLog(log, { records, ...options } = {}) {
  return renderScreen(WeightLogScreen, {
    records: {
      'GET /weights': log,
      [SAVE_ROUTE]: FIRST_LOG,
      [DELETE_ROUTE]: EMPTY_LOG,
      ...records,
    },
    ...options,
  });
}

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

async function addWeight(text) {
  await pressButton('Add weight');
  fireEvent.changeText(screen.getByLabelText('Weight'), text);
  await pressButton('Save');
}

test.each(['72,5', '72.5', ' 72.5 kg'])('saves "%s" as 72.5 kg today', async text => {
  const { api } = await renderLog(EMPTY_LOG);

  await addWeight(text);

  expect(api.getRequests(SAVE_ROUTE)).toMatchObject([
    { path: '/weights/2027-01-13', body: { weightKg: 72.5 } },
  ]);
});

test('converts pounds to kilograms', async () => {
  const { api } = await renderLog(EMPTY_LOG, { user: buildUser({ units: 'imperial' }) });

  await addWeight('160');

  expect(api.getRequests(SAVE_ROUTE)[0].body).toEqual({ weightKg: 72.57 });
});

test('refuses a malformed weight at its field', async () => {
  const { api } = await renderLog(EMPTY_LOG);

  await addWeight('7,2,5');

  expect(await screen.findByText(/Enter your weight as one number/)).toBeVisible();
  expect(api.getRequests(SAVE_ROUTE)).toEqual([]);
});

test('keeps the typed weight when saving fails', async () => {
  await renderLog(EMPTY_LOG, { records: { [SAVE_ROUTE]: buildErrorRecord(429, 'rate_limited') } });

  await addWeight('72.5');

  expect(await screen.findByText(/Too many tries/)).toBeVisible();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('72.5');
});

test('lists a weight as soon as it is saved', async () => {
  await renderLog(EMPTY_LOG);

  await addWeight('72.5');

  expect(await screen.findByRole('button', { name: '72.5 kg' })).toBeVisible();
});

test('deletes an entry', async () => {
  await renderLog(FIRST_LOG);

  await pressButton(/Wednesday 13 Jan/);
  await pressButton('Delete this entry');

  expect(await screen.findByText('See your trend')).toBeVisible();
});

test('warns of a loss above 1% a week', async () => {
  await renderLog(buildWeightLog({ weeklyChangeKg: -0.9 }));

  expect(await screen.findByText('Your weight is dropping quickly')).toBeVisible();
});

test('shows earlier entries on request', async () => {
  await renderLog(buildWeightLog());
  expect(screen.queryByText('Monday 30 Nov')).toBeNull();

  await pressButton('Show earlier entries');

  expect(screen.getByText('Monday 30 Nov')).toBeVisible();
});
