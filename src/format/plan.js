import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../i18n';
import { formatPhase, formatSessionTitle } from './session';
import { formatDate } from './time';

/** @typedef {import('../data/generated/schema').Session} Session */

const t = i18n.getFixedT(null, 'plan');

/** Returns the calendar date (`yyyy-MM-dd`) `dayCount` days after another. */
export function addCalendarDays(date, dayCount) {
  return formatDate(addDays(parseISO(date), dayCount), 'iso');
}

/** Returns the seven calendar dates from `startDate`. */
export function listWeekDates(startDate) {
  return Array.from({ length: 7 }, (_, index) => addCalendarDays(startDate, index));
}

/** Formats "11 Jan – 17 Jan". */
export function formatDateRange(firstDate, lastDate) {
  return t('dateRange', { first: formatDate(firstDate), last: formatDate(lastDate) });
}

/**
 * Formats "Build week" or "Recovery week".
 * @param {Pick<Session, 'phase' | 'isRecoveryWeek'>} week
 */
export function formatWeekKind({ phase, isRecoveryWeek }) {
  return isRecoveryWeek ? t('recoveryWeek') : t('phaseWeek', { phase: formatPhase(phase) });
}

/**
 * Returns the session that stands for a day: one that was not skipped, if there is one.
 * @param {Session[]} sessions
 * @param {string} date
 */
export function findDaySession(sessions, date) {
  const daySessions = sessions.filter(session => session.scheduledDate === date);
  return daySessions.find(session => session.status !== 'skipped') ?? daySessions[0];
}

/**
 * Returns a day's name for screen readers: "Monday 11 Jan, Easy run, Done".
 * @param {string} date
 * @param {Session} [session]
 */
export function formatDayLabel(date, session) {
  return [
    formatDate(date, 'weekdayDayMonth'),
    session ? formatSessionTitle(session) : t('restDay'),
    session && session.status !== 'planned' && t(`status.${session.status}`),
  ]
    .filter(Boolean)
    .join(', ');
}
