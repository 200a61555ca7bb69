import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';

import { formatComingDay } from '../../format/territory';
import { formatDate } from '../../format/time';
import { i18n } from '../../i18n';

// One fixed hour, so that rescheduling after a reminder never adds a second one that day.
const REMINDER_HOUR = 10;
const LEAD_DAYS = [2, 1];
const TARGET = { screen: 'TerritoryMap', params: { showAtRisk: true } };

/**
 * Returns a reminder for each of the two days before cells fade, at most one a day.
 * @param {import('../generated/schema').CellExpiryDay[]} expiryDays Earliest first.
 */
export function buildFadeReminders(expiryDays) {
  const cellsByReminderMs = new Map();
  for (const { date, h3Indexes } of expiryDays) {
    for (const leadDays of LEAD_DAYS) {
      const atMs = setHours(subDays(parseISO(date), leadDays), REMINDER_HOUR).getTime();
      const count = (cellsByReminderMs.get(atMs)?.count ?? 0) + h3Indexes.length;
      cellsByReminderMs.set(atMs, { count, lastDate: date });
    }
  }
  return [...cellsByReminderMs].map(([atMs, { count, lastDate }]) => ({
    id: formatDate(atMs, 'iso'),
    atMs,
    title: i18n.t('territory:keepAlive.fadeTitle', { count, day: formatComingDay(lastDate, atMs) }),
    body: i18n.t('territory:reminderBody', { count }),
    target: TARGET,
  }));
}

/** Replaces the scheduled reminders with those for `territory`, or with none if they are off. */
export function scheduleFadeReminders(notifications, territory, isEnabled) {
  const reminders = isEnabled ? buildFadeReminders(territory.expiryDays) : [];
  return notifications.replaceScheduled('fading', reminders);
}
