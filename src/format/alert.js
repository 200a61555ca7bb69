import { i18n } from '../i18n';
import { formatRunnerName } from './community';
import { formatDate } from './time';

function getTarget({ kind, h3Indexes, actor, postId, seasonMonth }) {
  switch (kind) {
    case 'invasion':
    case 'cellsFaded':
      return { screen: 'TerritoryMap', params: { h3Index: h3Indexes[0] } };
    case 'like':
    case 'comment':
      return { screen: 'Post', params: { postId } };
    case 'seasonResult':
      return { screen: 'Ranking', params: { month: seasonMonth } };
    default:
      return kind === 'friendAccepted' && actor
        ? { screen: 'RunnerProfile', params: { userId: actor.id } }
        : { screen: 'Feed', params: { view: 'friends' } };
  }
}

/**
 * Returns an alert's wording and the screen that it opens, for the list and for notifications.
 * @param {import('../data/generated/schema').Alert} alert
 * @returns {{title: string, body: string, target: {screen: string, params?: object}}}
 */
export function describeAlert(alert) {
  const values = {
    name: formatRunnerName(alert.actor),
    count: alert.h3Indexes.length,
    rank: alert.rank,
    month: alert.seasonMonth && formatDate(alert.seasonMonth, 'month'),
  };
  return {
    title: i18n.t(`alerts:kinds.${alert.kind}.title`, values),
    body: i18n.t(`alerts:kinds.${alert.kind}.body`, values),
    target: getTarget(alert),
  };
}
