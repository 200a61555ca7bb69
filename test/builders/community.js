import polyline from '@mapbox/polyline';
import { latLngToCell } from 'h3-js';
import { buildStreetTrack } from '../../dev/standIns/streetGrid';
import { NOW_MS, USER_ID } from './account';

const HOUR_MS = 3600 * 1000;
const CELL_RESOLUTION = 9;

export const LONG_NAME = 'Wilhelmina Wanderson';

/** Returns a UUID that ends with `number`. */
export function buildId(number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

const getHoursAgo = hours => new Date(NOW_MS - hours * HOUR_MS).toISOString();

export const VIEWER = { id: USER_ID, displayName: 'Marta' };

/** The id derives from the name, so one name is one runner. */
export function buildRunner(displayName = 'Inês') {
  const checksum = [...displayName].reduce(
    (sum, letter) => (sum * 31 + letter.codePointAt(0)) % 1e9,
    0,
  );
  return { id: buildId(checksum), displayName };
}

export function buildRelatedRunner(displayName, relationship) {
  return { runner: buildRunner(displayName), relationship };
}

export function buildFriendList(items) {
  const countItems = relationship =>
    items.filter(item => item.relationship === relationship).length;
  return {
    items,
    friendCount: countItems('friend'),
    receivedRequestCount: countItems('requestReceived'),
  };
}

/** A 12.4 km run at 5:48 /km without a route. */
export function buildSharedWorkout(overrides) {
  return {
    id: buildId(900),
    type: 'long',
    distanceM: 12400,
    durationSec: 4315,
    runDurationSec: 4315,
    capturedCellCount: 18,
    setCount: 0,
    cells: [],
    ...overrides,
  };
}

/** The `route` and `cells` of a loop through the streets. */
export function buildSharedRoute() {
  const corners = [
    [0, 0],
    [0, 9],
    [7, 9],
    [7, 6],
    [11, 6],
    [11, -2],
    [4, -2],
    [4, 0],
    [2, 0],
  ];
  const { fixes } = buildStreetTrack(corners, 120);
  const points = fixes.map(fix => [fix.latitude, fix.longitude]);
  const cells = points.map(point => latLngToCell(...point, CELL_RESOLUTION));
  return { route: polyline.encode(points), cells: [...new Set(cells)] };
}

/** A locked monthly badge. */
export function buildBadge(overrides) {
  return {
    code: 'frost-runner',
    month: '2027-01',
    title: 'Frost Runner',
    category: 'monthly',
    criteria: { metric: 'workouts', target: 12 },
    xp: 150,
    emblem: 'snowflake',
    hue: 216,
    ...overrides,
  };
}

export function buildLockedProgress(badge, value) {
  return { badge, value, isUnseen: false };
}

export function buildEarnedProgress(badge, overrides) {
  return {
    badge: { award: { id: buildId(badge.hue) }, ...badge },
    value: badge.criteria.target,
    earnedAt: getHoursAgo(72),
    isUnseen: false,
    ...overrides,
  };
}

export function buildBadgeList(items) {
  return { month: '2027-01', items };
}

export function buildPost(overrides) {
  return {
    id: buildId(1),
    author: buildRunner(),
    isOwn: false,
    text: 'Took the riverside back before breakfast.',
    visibility: 'friends',
    createdAt: getHoursAgo(2),
    likeCount: 12,
    isLiked: false,
    commentCount: 3,
    workout: buildSharedWorkout(),
    ...overrides,
  };
}

export function buildOwnPost(overrides) {
  return buildPost({ author: VIEWER, isOwn: true, ...overrides });
}

export function buildPostDraft(overrides) {
  return {
    allowedVisibilities: ['friends', 'public', 'private'],
    workout: buildSharedWorkout(),
    ...overrides,
  };
}

export function buildComment(overrides) {
  return {
    id: buildId(500),
    author: buildRunner('Duarte'),
    text: 'That hill at the end, though.',
    createdAt: getHoursAgo(1),
    isOwn: false,
    ...overrides,
  };
}

/** The profile of a friend. */
export function buildRunnerProfile(overrides) {
  return {
    runner: buildRunner(),
    relationship: 'friend',
    regionName: 'Lisboa',
    totals: { distanceM: 642000, workoutCount: 87, capturedCellCount: 1204, xp: 9350 },
    badges: [],
    ...overrides,
  };
}

export function buildStrangerProfile(overrides) {
  return { runner: buildRunner(), relationship: 'none', badges: [], ...overrides };
}

export function buildBlock(overrides) {
  return { id: buildId(700), createdAt: getHoursAgo(48), runner: buildRunner('Rui'), ...overrides };
}

/** @param {[name: string | null, points: number][]} rows In rank order; null is anonymous. */
export function buildRankingEntries(rows) {
  return rows.map(([name, points], index) => {
    const isViewer = name === VIEWER.displayName;
    const runner = isViewer ? VIEWER : name && buildRunner(name);
    return {
      rank: index + 1,
      points,
      cellCount: Math.round(points / 13),
      isViewer,
      runner: runner ?? undefined,
    };
  });
}

export function buildRanking({ season, standing, ...overrides } = {}) {
  return {
    season: {
      regionName: 'Lisboa',
      month: '2027-01',
      endsAt: '2027-02-01T00:00:00Z',
      daysLeft: 19,
      ...season,
    },
    standing: standing ?? {
      runner: VIEWER,
      rank: 12,
      points: 615,
      cellCount: 47,
      pointsToNextRank: 26,
      pointsToBadge: 85,
    },
    items: buildRankingEntries([
      ['Inês', 1940],
      ['tiago_r', 1705],
      ['Noor', 1512],
      ['Duarte', 1320],
      [LONG_NAME, 1188],
      [null, 1054],
      ['Amara', 921],
      ['Rui', 860],
      ['Lena', 744],
      ['kenji.k', 699],
      ['Sofia P', 640],
      ['Marta', 615],
    ]),
    ...overrides,
  };
}

export function buildPastSeason(overrides) {
  return {
    regionName: 'Lisboa',
    month: '2026-12',
    points: 1260,
    rank: 7,
    ...overrides,
  };
}
