import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { formatSessionSummary, formatSessionTitle } from '../../format/session';
import { i18n } from '../../i18n';

// Dates are taken in the phone's zone, so the hour holds across daylight saving.
const getReminderMs = (date, hour) => setHours(date, hour).getTime();

/**
 * Returns a notification for each session that is still planned, and one for the day on which the
 * month ends, since the phone learns the next month's sessions only when the app opens.
 * @param {import('../generated/schema').Plan} plan
 * @param {number} hour From 0 to 23.
 * @param {import('../../format/units').Units} units
 */
export function buildTrainingReminders(plan, hour, units) {
  const sessionReminders = plan.sessions
    .filter(session => session.status === 'planned' && !session.isOptional)
    .map(session => ({
      id: `session-${session.id}`,
      title: i18n.t('training:reminders.sessionTitle', { title: formatSessionTitle(session) }),
      body: formatSessionSummary(session, units),
      atMs: getReminderMs(parseISO(session.scheduledDate), hour),
      target: { screen: 'SessionDetail', params: { sessionId: session.id } },
    }));
  const reviewReminder = {
    id: `review-${plan.id}`,
    title: i18n.t('training:reminders.reviewTitle', { monthIndex: plan.monthIndex }),
    body: i18n.t('training:reminders.reviewBody'),
    atMs: getReminderMs(addDays(parseISO(plan.endDate), 1), hour),
    target: { screen: 'MonthReview' },
  };
  return [...sessionReminders, reviewReminder];
}
