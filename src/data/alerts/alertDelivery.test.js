import { buildUser } from '../../../test/builders/account';
import { buildAlert, buildSafeTerritory } from '../../../test/builders/territory';
import { createTestServices } from '../../../test/createTestServices';
import { deliverAlerts, refreshInBackground } from './alertDelivery';

const listTitles = services => services.notifications.getShown().map(({ title }) => title);

test('an invasion by an anonymous rival is notified without a name', async () => {
  const { services } = await createTestServices();
  await deliverAlerts(services, [buildAlert({ actor: undefined })]);
  expect(listTitles(services)).toEqual(['A runner took 3 of your cells']);
});

test('an alert that arrives twice at once is notified once', async () => {
  const { services } = await createTestServices();
  const deliveries = [1, 2].map(() => deliverAlerts(services, [buildAlert()]));
  expect((await Promise.all(deliveries)).flat()).toHaveLength(1);
});

test('an alert is not notified again after a restart', async () => {
  const storageEntries = new Map();
  const { services: firstRun } = await createTestServices({ storageEntries });
  await deliverAlerts(firstRun, [buildAlert()]);
  const { services: secondRun } = await createTestServices({ storageEntries });
  await deliverAlerts(secondRun, [buildAlert()]);
  expect(listTitles(secondRun)).toEqual([]);
});

test('turning invasion alerts off leaves social ones on', async () => {
  const user = buildUser({ settings: { ...buildUser().settings, hasInvasionAlerts: false } });
  const { services } = await createTestServices({ user });
  await deliverAlerts(services, [buildAlert(), buildAlert({ number: 2, kind: 'like' })]);
  expect(listTitles(services)).toEqual(['Inês liked your post']);
});

test.each([
  ['faded cells', { kind: 'cellsFaded' }],
  ['an alert older than a day', { createdAt: '2027-01-12T09:00:00Z' }],
  ['an unknown kind', { kind: 'addedLater' }],
])('no notification is shown for %s', async (description, overrides) => {
  const { services } = await createTestServices();
  await deliverAlerts(services, [buildAlert(overrides)]);
  expect(listTitles(services)).toEqual([]);
});

test('a backlog shows at most three notifications', async () => {
  const { services } = await createTestServices();
  await deliverAlerts(
    services,
    [1, 2, 3, 4, 5].map(number => buildAlert({ number })),
  );
  expect(listTitles(services)).toHaveLength(3);
});

describe('in the background', () => {
  const records = {
    'GET /alerts': { items: [buildAlert()] },
    'GET /territory': buildSafeTerritory(),
  };

  test('unread alerts are notified', async () => {
    const { services } = await createTestServices({ records });
    await refreshInBackground(services);
    expect(listTitles(services)).toEqual(['Inês took 3 of your cells']);
  });

  test('fade reminders are rescheduled', async () => {
    const { services } = await createTestServices({ records });
    await refreshInBackground(services);
    expect(services.notifications.getScheduled('fading')[0].title).toBe('6 cells fade by Monday');
  });

  test('nothing is requested for a signed-out user', async () => {
    const { api, services } = await createTestServices({ records, isSignedOut: true });
    await refreshInBackground(services);
    expect(api.exchanges).toEqual([]);
  });
});
