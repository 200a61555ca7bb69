import { IMPLEMENTATIONS } from './implementations';

const HOUR_MS = 3_600_000;
const TARGET = { screen: 'Post', params: { postId: 'post-1' } };

function buildReminder(title, hoursAhead = 1) {
  return { id: title, title, body: 'Body', atMs: Date.now() + hoursAhead * HOUR_MS };
}

describe.each(IMPLEMENTATIONS)('%s', (name, createImplementation) => {
  let notifications;
  let backgroundFetch;
  let driver;

  beforeEach(() => {
    const implementation = createImplementation();
    ({ notifications, backgroundFetch } = implementation.services);
    ({ driver } = implementation);
  });

  describe('notifications', () => {
    test('showing an id again replaces the notification', async () => {
      await notifications.show('alerts', { id: 'a', title: 'First', body: 'Body' });
      await notifications.show('alerts', { id: 'a', title: 'Second', body: 'Body' });
      expect(driver.listShownTitles()).toEqual(['Second']);
    });

    test('replacing a schedule leaves other channels unchanged', async () => {
      await notifications.replaceScheduled('training', [buildReminder('Session')]);
      await notifications.replaceScheduled('fading', [buildReminder('Fading')]);
      await notifications.replaceScheduled('fading', []);
      expect(driver.listScheduledTitles('fading')).toEqual([]);
      expect(driver.listScheduledTitles('training')).toEqual(['Session']);
    });

    test('of two concurrent replacements the later one remains', async () => {
      await Promise.all([
        notifications.replaceScheduled('fading', [buildReminder('First')]),
        notifications.replaceScheduled('fading', [buildReminder('Second')]),
      ]);
      expect(driver.listScheduledTitles('fading')).toEqual(['Second']);
    });

    test('an entry in the past is skipped', async () => {
      const reminders = [buildReminder('Past', -1), buildReminder('Future')];
      await notifications.replaceScheduled('fading', reminders);
      expect(driver.listScheduledTitles('fading')).toEqual(['Future']);
    });

    test('only the earliest 16 entries are scheduled', async () => {
      const reminders = Array.from({ length: 20 }, (_, n) => buildReminder(`${20 - n}`, 20 - n));
      await notifications.replaceScheduled('fading', reminders);
      expect(Math.max(...driver.listScheduledTitles('fading').map(Number))).toBe(16);
    });

    test('cancelAll removes shown and pending notifications', async () => {
      await notifications.show('alerts', { id: 'a', title: 'Shown', body: 'Body' });
      await notifications.replaceScheduled('fading', [buildReminder('Pending')]);
      await notifications.cancelAll();
      expect([...driver.listShownTitles(), ...driver.listScheduledTitles('fading')]).toEqual([]);
    });

    test('a tap before the first subscription is delivered once', async () => {
      const handler = jest.fn();
      await notifications.show('alerts', { id: 'a', title: 'T', body: 'B', target: TARGET });
      await driver.pressNotification('alerts', 'a');
      notifications.onPress(handler)();
      notifications.onPress(handler);
      expect(handler.mock.calls).toEqual([[TARGET]]);
    });
  });

  describe('backgroundFetch', () => {
    test('runs the task until it is stopped', async () => {
      const task = jest.fn(async () => {});
      await backgroundFetch.start(task);
      await driver.runBackgroundFetch();
      await backgroundFetch.stop();
      await driver.runBackgroundFetch();
      expect(task).toHaveBeenCalledTimes(1);
    });
  });
});
