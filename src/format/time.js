import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../i18n';

const DATE_PATTERNS = {
  iso: 'yyyy-MM-dd',
  day: 'd',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  month: 'MMMM',
  shortMonth: 'MMM',
  monthYear: 'MMMM yyyy',
  shortMonthYear: 'MMM yyyy',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEEE d MMM',
  full: 'd MMM yyyy',
  time: 'HH:mm',
};
const DAYS_SHOWN_AS_RELATIVE = 7;

/**
 * Formats a date in the phone's time zone. A calendar date (`yyyy-MM-dd`) keeps its day.
 * @param {string | number | Date} date An ISO string, epoch milliseconds or a Date.
 * @param {keyof typeof DATE_PATTERNS} [style]
 */
export function formatDate(date, style = 'dayMonth') {
  return format(typeof date === 'string' ? parseISO(date) : date, DATE_PATTERNS[style]);
}

/**
 * @param {number} isoWeekday 1 is Monday.
 * @param {'weekday' | 'shortWeekday'} [style]
 */
export function formatWeekday(isoWeekday, style = 'weekday') {
  // 1 January 2024 was a Monday.
  return formatDate(new Date(2024, 0, isoWeekday), style);
}

/** Formats seconds as "4:33" or "1:45:00", and a missing value as a dash. */
export function formatClock(durationSec) {
  if (!Number.isFinite(durationSec)) {
    return i18n.t('noValue');
  }
  const totalSec = Math.max(0, Math.round(durationSec));
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = String(totalSec % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Formats seconds as "30 s", "90 s", "47 min" or "1 h 5 min". */
export function formatDuration(durationSec) {
  const seconds = Math.round(durationSec);
  if (seconds < 120 && seconds % 60 !== 0) {
    return i18n.t('duration.seconds', { seconds });
  }
  const totalMinutes = Math.round(durationSec / 60);
  const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  if (parts.hours === 0) {
    return i18n.t('duration.minutes', parts);
  }
  return i18n.t(parts.minutes === 0 ? 'duration.hours' : 'duration.hoursAndMinutes', parts);
}

/**
 * Formats a past instant as "2 h ago", or as a date once it is a week old.
 * @param {string} isoTimestamp
 * @param {number} nowMs
 */
export function formatTimeAgo(isoTimestamp, nowMs) {
  const minutes = Math.floor((nowMs - parseISO(isoTimestamp).getTime()) / 60000);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (days >= DAYS_SHOWN_AS_RELATIVE) {
    return formatDate(isoTimestamp);
  }
  if (days >= 1) {
    return i18n.t('timeAgo.days', { count: days });
  }
  if (hours >= 1) {
    return i18n.t('timeAgo.hours', { count: hours });
  }
  return minutes >= 1 ? i18n.t('timeAgo.minutes', { count: minutes }) : i18n.t('timeAgo.now');
}
