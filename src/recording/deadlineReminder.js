import { i18n } from '../i18n';

// A running process replaces the notification at the deadline, before this delay has passed.
const DELAY_MS = 3000;

/**
 * Keeps a notification scheduled just after the next deadline, for when the system suspends the
 * process and no cue can play.
 *
 * @param {import('../services/ServicesContext').Services} services
 */
export function createDeadlineReminder({ clock, notifications, crashReports }) {
  let scheduledDeadlineMs;

  return {
    /** Both arguments are active times. An undefined or past `deadlineMs` cancels the reminder. */
    update(deadlineMs, activeMs) {
      const pendingDeadlineMs = deadlineMs > activeMs ? deadlineMs : undefined;
      if (pendingDeadlineMs === scheduledDeadlineMs) {
        return;
      }
      scheduledDeadlineMs = pendingDeadlineMs;
      const reminder = {
        id: 'workout-deadline',
        title: i18n.t('recording:notification.deadlineTitle'),
        body: i18n.t('recording:notification.deadlineBody'),
        atMs: clock.now() + deadlineMs - activeMs + DELAY_MS,
      };
      notifications
        .replaceScheduled('workout', pendingDeadlineMs ? [reminder] : [])
        .catch(crashReports.recordError);
    },
  };
}
