import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { UNREACHABLE } from '../../../dev/api/memoryApi';
import { renderScreen } from '../../../test/renderScreen';
import { CheckInScreen } from './CheckInScreen';

const ROUTE = 'POST /check-ins';
const EMERGENCY_TEXT = /Call your emergency number/;

const renderCheckIn = (record, params) =>
  renderScreen(CheckInScreen, { params, records: { [ROUTE]: record } });
const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));
const chooseOption = name => userEvent.press(screen.getByRole('radio', { name }));
const turnOn = name => fireEvent(screen.getByRole('switch', { name }), 'valueChange', true);

test('sends the answers and shows the advice', async () => {
  const { api } = await renderCheckIn({ advice: 'painAdjusted' });

  await chooseOption('Low');
  await chooseOption('Knee');
  await pressButton('Check in');

  expect(await screen.findByText('Your plan works around it')).toBeVisible();
  expect(api.getRequests(ROUTE)[0].body).toEqual({
    energy: 'low',
    painArea: 'knee',
    hasWarningSymptoms: false,
  });
});

test('choosing no pain also withdraws sharp pain', async () => {
  const { api } = await renderCheckIn({ advice: 'keepGoing' });
  await chooseOption('Knee');
  turnOn(/It’s sharp/);

  await chooseOption('No pain');
  await pressButton('Check in');

  expect(api.getRequests(ROUTE)[0].body).toEqual({ hasWarningSymptoms: false });
});

test('shows emergency advice before anything is sent', async () => {
  await renderCheckIn(UNREACHABLE);

  turnOn('I had chest pain or felt faint');

  expect(screen.getByText(EMERGENCY_TEXT)).toBeVisible();
});

test('opens on emergency advice after a test was stopped for symptoms', async () => {
  const { api } = await renderCheckIn({ advice: 'emergency' }, { hasWarningSymptoms: true });

  expect(await screen.findByText(EMERGENCY_TEXT)).toBeVisible();
  expect(api.getRequests(ROUTE).map(request => request.body)).toEqual([
    { hasWarningSymptoms: true },
  ]);
});

test('keeps the answers when sending fails', async () => {
  await renderCheckIn(UNREACHABLE);
  await chooseOption('Knee');

  await pressButton('Check in');

  expect(await screen.findByText(/can’t reach Stridehold/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Knee' })).toBeChecked();
});

test('sharp pain leads to a pause for injury', async () => {
  const { destinations } = await renderCheckIn({ advice: 'rest' });

  await pressButton('Check in');
  await pressButton('Pause my plan');

  expect(destinations).toEqual([{ name: 'PausePlan', params: { reason: 'injury' } }]);
});

test('the idle follow-up names the days without training', async () => {
  await renderCheckIn(UNREACHABLE, { idleDayCount: 9 });

  expect(screen.getByText(/It’s been 9 days since you trained/)).toBeVisible();
});
