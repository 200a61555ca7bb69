import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorRecord } from '../../../dev/api/memoryApi';
import { buildPlan } from '../../../test/builders/plan';
import { buildSession, PLAN_ID } from '../../../test/builders/session';
import { renderScreen } from '../../../test/renderScreen';
import { MonthScreen } from './MonthScreen';
import { listMonthWeeks } from './monthWeeks';

function renderMonth(plan, records) {
  return renderScreen(MonthScreen, { records: { 'GET /plans/current': plan, ...records } });
}

test('counts the sessions done', async () => {
  await renderMonth(buildPlan());

  expect(await screen.findByText('4 of 18')).toBeOnTheScreen();
});

test('names the recovery week with its running time', async () => {
  await renderMonth(buildPlan());

  expect(await screen.findByText('Recovery week · 2 h 46 min')).toBeOnTheScreen();
});

test('explains what limited the month', async () => {
  await renderMonth(buildPlan({ reasons: [{ code: 'volumeLimited' }] }));

  expect(await screen.findByText(/Some weeks are shorter than planned/)).toBeOnTheScreen();
});

test('opens the previous month', async () => {
  await renderMonth(buildPlan({ previousPlanId: PLAN_ID }), {
    'GET /plans/{planId}': buildPlan({ monthIndex: 1, status: 'superseded' }),
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Previous month' }));

  expect(await screen.findByRole('heading', { name: 'Month 1' })).toBeOnTheScreen();
});

test('leads to the test when there is no plan', async () => {
  const { destinations } = await renderMonth(buildErrorRecord(404, 'plan_not_found'));

  fireEvent.press(await screen.findByRole('button', { name: 'Get my plan' }));

  expect(destinations).toEqual([{ name: 'TestIntro' }]);
});

test('keeps weeks on Mondays across a change to summer time', () => {
  const weeks = listMonthWeeks({ startDate: '2027-03-21', endDate: '2027-04-05', sessions: [] });

  expect(weeks.map(week => week.dates[0])).toEqual([
    '2027-03-15',
    '2027-03-22',
    '2027-03-29',
    '2027-04-05',
  ]);
});

test('leaves optional sessions out of a week’s running time', () => {
  const sessions = [buildSession('easy'), buildSession('long', { isOptional: true })];

  const [week] = listMonthWeeks({ startDate: '2027-01-11', endDate: '2027-01-17', sessions });

  expect(week.runSec).toBe(2100);
});
