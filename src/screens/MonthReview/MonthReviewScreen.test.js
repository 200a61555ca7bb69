import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildErrorRecord } from '../../../dev/api/memoryApi';
import { buildMonthReview } from '../../../test/builders/followUp';
import { buildPlan } from '../../../test/builders/plan';
import { renderScreen } from '../../../test/renderScreen';
import { MonthReviewScreen } from './MonthReviewScreen';

const SEEN_ROUTE = 'PUT /month-review/seen';
const REPEAT_ROUTE = 'POST /plans/repeat';

function renderReview(record) {
  return renderScreen(MonthReviewScreen, {
    records: { 'GET /month-review': record, [SEEN_ROUTE]: null, [REPEAT_ROUTE]: buildPlan() },
  });
}

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

test('shows what was done', async () => {
  await renderReview(buildMonthReview());

  expect(await screen.findByLabelText('14 of 17 sessions done: 82 %')).toBeVisible();
  expect(screen.getByLabelText('Week 4: 2 of 4 done')).toBeVisible();
});

test('shows how the volume changes and why', async () => {
  await renderReview(buildMonthReview());

  expect(await screen.findByLabelText('Running a week, min: from 180 to 198')).toBeVisible();
  expect(screen.getByText('+10%')).toBeVisible();
  expect(screen.getByText(/You did 82% of your sessions/)).toBeVisible();
});

test('shows no completion rate for a month without sessions', async () => {
  await renderReview(buildMonthReview({ doneCount: 0, plannedCount: 0, completionPercent: 0 }));

  expect(await screen.findByText('A month of rest')).toBeVisible();
});

test('marks the review as seen once', async () => {
  const { api } = await renderReview(buildMonthReview());

  await waitFor(() => expect(api.getRequests('GET /month-review')).toHaveLength(2));

  expect(api.getRequests(SEEN_ROUTE)).toHaveLength(1);
});

test('a locked month leads to the Paywall', async () => {
  const { destinations } = await renderReview(buildMonthReview({ isLocked: true }));

  await pressButton('Unlock month 2');

  expect(destinations).toEqual([{ name: 'Paywall' }]);
});

test('a free runner can repeat month 1', async () => {
  const { api, destinations } = await renderReview(buildMonthReview({ isLocked: true }));

  await pressButton('Repeat month 1 for free');

  await waitFor(() => expect(destinations).toEqual([{ name: 'Plan' }]));
  expect(api.getRequests(REPEAT_ROUTE)).toHaveLength(1);
});

test('explains when the first review comes', async () => {
  await renderReview(buildErrorRecord(404, 'review_not_found'));

  expect(await screen.findByText('Your first review is on its way')).toBeVisible();
});
