import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '../i18n';
import { formatNumber } from './number';
import { formatDate } from './time';

const DAYS_PER_WEEK = 7;

/** @param {string} calendarDate `yyyy-MM-dd` */
export function countDaysUntil(calendarDate, nowMs) {
  return differenceInCalendarDays(parseISO(calendarDate), nowMs);
}

/** Formats a coming date for use inside a sentence: "today", "tomorrow", "Friday" or "24 Jan". */
export function formatComingDay(calendarDate, nowMs) {
  const dayCount = countDaysUntil(calendarDate, nowMs);
  if (dayCount <= 1) {
    return i18n.t(dayCount === 1 ? 'territory:day.tomorrow' : 'territory:day.today');
  }
  return formatDate(calendarDate, dayCount < DAYS_PER_WEEK ? 'weekday' : 'dayMonth');
}

/** Formats "Fades today", "Fades tomorrow" or "Fades in 2 days". */
export function formatTimeLeft(daysLeft) {
  const key = ['today', 'tomorrow'][daysLeft] ?? 'days';
  return i18n.t(`territory:timeLeft.${key}`, { count: daysLeft });
}

/** Formats an area in the square of the user's distance unit, without the unit. */
export function formatArea(areaKm2, units) {
  const area = areaKm2 / (units.distanceUnitM / 1000) ** 2;
  return formatNumber(area, area < 1 ? 2 : 1);
}

/**
 * Returns the i18n context that words what passing a guide's targets achieves.
 * @param {import('../data/generated/schema').KeepAliveTarget[]} targets Not empty.
 * @returns {'atRisk' | 'lost' | 'mixed'}
 */
export function getTargetContext(targets) {
  const { reason } = targets[0];
  return targets.every(target => target.reason === reason) ? reason : 'mixed';
}

function formatHeadline({ atRiskCount, lostCount, lastExpiresOn }, nowMs) {
  if (atRiskCount === 0) {
    return i18n.t('territory:keepAlive.lostTitle', { count: lostCount });
  }
  const key = countDaysUntil(lastExpiresOn, nowMs) <= 0 ? 'fadeTodayTitle' : 'fadeTitle';
  const day = formatComingDay(lastExpiresOn, nowMs);
  return i18n.t(`territory:keepAlive.${key}`, { count: atRiskCount, day });
}

/** Says what the suggestion achieves, as in "saves all 5 and wins back 2". */
function formatOutcome({ targets, atRiskCount }) {
  const savedCount = targets.filter(target => target.reason === 'atRisk').length;
  const regainedCount = targets.length - savedCount;
  const savedKey = savedCount === atRiskCount ? 'savesAll' : 'savesSome';
  const [first, second] = [
    savedCount > 0 && i18n.t(`territory:outcome.${savedKey}`, { count: savedCount }),
    regainedCount > 0 && i18n.t('territory:outcome.winsBack', { count: regainedCount }),
  ].filter(Boolean);
  return second ? i18n.t('territory:outcome.both', { first, second }) : first;
}

/**
 * Returns the wording of a keep-alive suggestion.
 * @param {import('../data/generated/schema').KeepAlive} keepAlive Its kind is not `none`.
 * @returns {{title: string, detail: string, shortDetail: string, sessionDay?: string}}
 */
export function describeKeepAlive(keepAlive, nowMs) {
  const { kind, route, session } = keepAlive;
  const sessionDay = session && formatComingDay(session.scheduledDate, nowMs);
  const values = {
    outcome: formatOutcome(keepAlive),
    date: route && formatDate(route.date),
    day: sessionDay && sessionDay[0].toUpperCase() + sessionDay.slice(1),
  };
  return {
    title: formatHeadline(keepAlive, nowMs),
    detail: i18n.t(`territory:keepAlive.detail.${kind}`, values),
    shortDetail: i18n.t(`territory:keepAlive.shortDetail.${kind}`, values),
    sessionDay,
  };
}
