import { act, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../test/builders/account';
import { buildHome, buildPlan } from '../../../test/builders/plan';
import { buildSession } from '../../../test/builders/session';
import { renderScreen } from '../../../test/renderScreen';
import { baseApi } from '../baseApi';
import { updatePreferences } from '../preferencesSlice';
import { TrainingReminderSync } from './TrainingReminderSync';

const PLAN_ROUTE = 'GET /plans/current';
const LONG_RUN = buildSession('long', { scheduledDate: '2027-01-17' });

async function renderSync(sessions) {
  const environment = await renderScreen(TrainingReminderSync, {
    records: { 'GET /home': buildHome(), [PLAN_ROUTE]: { ...buildPlan(), sessions } },
  });
  const listReminders = screen =>
    environment.services.notifications
      .getScheduled('training')
      .filter(({ target }) => target.screen === screen);
  await waitFor(() => expect(listReminders('MonthReview')).toHaveLength(1));
  return { ...environment, listReminders };
}

test('reminds of a planned session on its morning', async () => {
  const { listReminders } = await renderSync([LONG_RUN]);

  expect(listReminders('SessionDetail')).toMatchObject([
    {
      title: 'Today: Long run',
      atMs: Date.parse('2027-01-17T08:00:00Z'),
      target: { params: { sessionId: LONG_RUN.id } },
    },
  ]);
});

test('leaves out sessions that are done, skipped or optional', async () => {
  const variants = [{ status: 'done' }, { status: 'skipped' }, { isOptional: true }];
  const { listReminders } = await renderSync(
    variants.map(variant => ({ ...LONG_RUN, ...variant })),
  );

  expect(listReminders('SessionDetail')).toEqual([]);
});

test('keeps the local hour on the day that the clocks change', async () => {
  const { listReminders } = await renderSync([{ ...LONG_RUN, scheduledDate: '2027-03-28' }]);

  expect(listReminders('SessionDetail')[0].atMs).toBe(Date.parse('2027-03-28T08:00:00+01:00'));
});

test('announces the review on the day after the month', async () => {
  const { listReminders } = await renderSync([]);

  expect(listReminders('MonthReview')[0].atMs).toBe(Date.parse('2027-02-06T08:00:00Z'));
});

test('follows the chosen hour', async () => {
  const { store, listReminders } = await renderSync([LONG_RUN]);

  await act(async () => store.dispatch(updatePreferences({ trainingReminderHour: 18 })));

  await waitFor(() =>
    expect(listReminders('SessionDetail')[0].atMs).toBe(Date.parse('2027-01-17T18:00:00Z')),
  );
});

test('follows a change of the plan', async () => {
  const { api, store, listReminders } = await renderSync([LONG_RUN]);
  api.setRecord(PLAN_ROUTE, { ...buildPlan(), sessions: [] });

  await act(async () => store.dispatch(baseApi.util.invalidateTags(['Plan'])));

  await waitFor(() => expect(listReminders('SessionDetail')).toEqual([]));
});

test('cancels the reminders when the setting is turned off', async () => {
  const { api, store, services } = await renderSync([LONG_RUN]);
  api.setRecord(
    'GET /me',
    buildUser({ settings: { ...buildUser().settings, hasTrainingReminders: false } }),
  );

  await act(async () => store.dispatch(baseApi.util.invalidateTags(['Me'])));

  await waitFor(() => expect(services.notifications.getScheduled('training')).toEqual([]));
});
