import { i18n } from '../i18n';
import { formatNumber } from './number';
import { formatDate } from './time';

const DISTANCE_METRICS = ['distanceM', 'longestRunM'];

const t = i18n.getFixedT(null, 'community');

/** @typedef {import('../data/generated/schema').Badge} Badge */

/** Returns a key that tells the editions of a badge apart. */
export function getBadgeKey({ code, month }) {
  return month ? `${code}/${month}` : code;
}

function formatTarget({ metric, target }, units) {
  if (!DISTANCE_METRICS.includes(metric)) {
    return formatNumber(target);
  }
  return units.formatDistanceWithUnit(target, target % units.distanceUnitM === 0 ? 0 : 1);
}

/**
 * Returns what earns a badge, as "12 workouts in January 2027".
 * @param {Badge} badge
 * @param {import('./units').Units} units
 */
export function formatBadgeCriteria({ criteria, month, award }, units) {
  const goal = award?.rank
    ? t('badges.finalRank', { rank: award.rank })
    : t([`badges.criteria.${criteria.metric}`, 'badges.criteria.unknown'], {
        count: criteria.target,
        target: formatTarget(criteria, units),
      });
  return month ? t('badges.inMonth', { goal, month: formatDate(month, 'monthYear') }) : goal;
}

/**
 * Returns when a badge was earned, or the progress towards it, as "7 of 12". A distance is rounded
 * down, so that a locked badge never looks complete.
 * @param {import('../data/generated/schema').BadgeProgress} progress
 * @param {import('./units').Units} units
 */
export function formatBadgeStatus({ badge, earnedAt, value }, units) {
  if (earnedAt) {
    return t('badges.earnedOn', { date: formatDate(earnedAt, 'full') });
  }
  if (badge.category === 'season') {
    return t('badges.atMonthEnd');
  }
  const stepM = units.distanceUnitM / 10;
  const formattedValue = DISTANCE_METRICS.includes(badge.criteria.metric)
    ? units.formatDistance(Math.floor(value / stepM) * stepM, 1)
    : formatNumber(value);
  return t('badges.progress', {
    value: formattedValue,
    target: formatTarget(badge.criteria, units),
  });
}

/** Returns the name that screen readers announce for a badge with its progress. */
export function formatBadgeLabel(progress, units) {
  const { badge } = progress;
  return [badge.title, formatBadgeCriteria(badge, units), formatBadgeStatus(progress, units)].join(
    '. ',
  );
}
