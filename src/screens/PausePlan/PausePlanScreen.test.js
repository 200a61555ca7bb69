import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildErrorRecord } from '../../../dev/api/memoryApi';
import { buildHome, buildInactiveHome } from '../../../test/builders/plan';
import { renderScreen } from '../../../test/renderScreen';
import { PausePlanScreen } from './PausePlanScreen';

const PAUSE_ROUTE = 'POST /pauses';
const RESUME_ROUTE = 'POST /pauses/current/end';

function renderPause(home, records) {
  const pause = { reason: 'illness', startDate: '2027-01-13' };
  return renderScreen(PausePlanScreen, {
    records: { 'GET /home': home, [PAUSE_ROUTE]: pause, [RESUME_ROUTE]: null, ...records },
  });
}

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));
const turnOn = async name =>
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', true);

test('pauses without an end by default', async () => {
  const { api, destinations } = await renderPause(buildHome());

  await pressButton('Pause my plan');

  await waitFor(() => expect(destinations).toEqual([{ name: 'Plan' }]));
  expect(api.getRequests(PAUSE_ROUTE)[0].body).toEqual({ reason: 'illness' });
});

test('suggests a week for a break with a known end', async () => {
  const { api } = await renderPause(buildHome());

  await userEvent.press(await screen.findByRole('radio', { name: 'Travel' }));
  await turnOn('I know when I’ll be back');
  await pressButton('Pause my plan');

  expect(api.getRequests(PAUSE_ROUTE)[0].body).toEqual({ reason: 'travel', endDate: '2027-01-19' });
});

test('a failed pause is shown and leaves the form open', async () => {
  const { destinations } = await renderPause(buildHome(), { [PAUSE_ROUTE]: buildErrorRecord() });

  await pressButton('Pause my plan');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(destinations).toEqual([]);
});

test('resumes a paused plan', async () => {
  const { api } = await renderPause(buildInactiveHome('paused'));

  await pressButton('Resume my plan');

  expect(api.getRequests(RESUME_ROUTE)).toHaveLength(1);
});

test('a pause for symptoms ends only after a doctor’s clearance', async () => {
  const pause = { reason: 'symptoms', startDate: '2027-01-04' };
  const { api } = await renderPause(buildInactiveHome('paused', { pause }));
  expect(await screen.findByRole('button', { name: 'Resume my plan' })).toBeDisabled();

  await turnOn('A doctor has cleared me to train');
  await pressButton('Resume my plan');

  expect(api.getRequests(RESUME_ROUTE)[0].body).toEqual({ hasSeenDoctor: true });
});

test('says that there is nothing to pause without a plan', async () => {
  await renderPause(buildInactiveHome('noPlan'));

  expect(await screen.findByText('There’s no plan to pause yet')).toBeVisible();
});
