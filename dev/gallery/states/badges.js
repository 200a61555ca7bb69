import {
  buildBadge,
  buildBadgeList,
  buildEarnedProgress,
  buildId,
  buildLockedProgress,
  buildPostDraft,
} from '../../../test/builders/community';
import { baseApi } from '../../../src/data/baseApi';
import { buildErrorRecord, PENDING } from '../../api/memoryApi';

const BADGE_ROWS = [
  // title, category, metric, target, emblem, hue, value, month
  ['Top 10', 'season', 'seasonRank', 10, 'trophy', 43, 0, '2027-01'],
  ['Frost Runner', 'monthly', 'workouts', 12, 'snowflake', 216, 7, '2027-01'],
  ['Fresh Tracks', 'monthly', 'capturedCells', 40, 'mountain-snow', 190, 40, '2027-01'],
  ['Evergreen', 'monthly', 'refreshedCells', 50, 'tree-pine', 148, 50, '2026-12'],
  ['Storm Proof', 'monthly', 'sessions', 12, 'cloud-lightning', 222, 12, '2026-11'],
  ['Leaf Chaser', 'monthly', 'distanceM', 60000, 'leaf', 24, 60000, '2026-10'],
  ['Harvest', 'monthly', 'capturedCells', 50, 'wheat', 40, 50, '2026-09'],
  ['Slow Burn', 'monthly', 'strengthSets', 60, 'flame', 10, 60, '2026-08'],
  ['In Bloom', 'monthly', 'workouts', 14, 'flower', 322, 14, '2026-05'],
  ['First Stride', 'training', 'workouts', 1, 'footprints', 226, 1],
  ['Know Your Pace', 'training', 'tests', 1, 'gauge', 200, 1],
  ['High Five', 'training', 'longestRunM', 5000, 'hand', 30, 5000],
  ['Creature of Habit', 'training', 'sessions', 100, 'repeat', 280, 38],
  ['Half Marathoner', 'training', 'longestRunM', 21097, 'medal', 340, 14200],
  ['Long Haul', 'training', 'distanceM', 1000000, 'globe', 250, 312400],
  ['Neighbourhood', 'territory', 'capturedCells', 50, 'house', 150, 50],
  ['Challenger', 'territory', 'retakenCells', 1, 'swords', 8, 1],
  ['Groundskeeper', 'territory', 'refreshedCells', 100, 'shield', 175, 64],
  ['First Rep', 'strength', 'strengthSets', 1, 'dumbbell', 258, 1],
  ['Iron Legs', 'strength', 'strengthSets', 500, 'anvil', 210, 132],
  ['Curious Mind', 'learning', 'lessons', 1, 'lightbulb', 46, 1],
  ['Graduate', 'learning', 'lessons', 12, 'graduation-cap', 240, 4],
];

const badges = BADGE_ROWS.map(([title, category, metric, target, emblem, hue, , month]) =>
  buildBadge({ code: emblem, title, category, criteria: { metric, target }, emblem, hue, month }),
);

function buildCollection(unseenTitles = []) {
  const items = badges.map((badge, index) => {
    const value = BADGE_ROWS[index][6];
    return value < badge.criteria.target
      ? buildLockedProgress(badge, value)
      : buildEarnedProgress(badge, { isUnseen: unseenTitles.includes(badge.title) });
  });
  return buildBadgeList(items);
}

const unseenRecords = {
  'GET /badges': buildCollection(['Fresh Tracks', 'Challenger']),
  'POST /badges/seen': null,
};
const emptyCollection = buildBadgeList(
  badges
    .filter(({ month }) => !month || month === '2027-01')
    .map(badge => buildLockedProgress(badge, 0)),
);

export const defaultRecords = { 'GET /badges': buildCollection() };

const badgeStates = [
  { name: 'badges' },
  { name: 'badges-past-months', play: ({ scrollToText }) => scrollToText('Learning') },
  { name: 'badges-none-earned', records: { 'GET /badges': emptyCollection } },
  { name: 'badges-unseen', records: unseenRecords },
  { name: 'badges-loading', records: { 'GET /badges': PENDING } },
  { name: 'badges-error', records: { 'GET /badges': buildErrorRecord() } },
  { name: 'badges-offline', play: ({ services }) => services.network.setOnline(false) },
  { name: 'badges-detail-earned', play: ({ pressControl }) => pressControl('Fresh Tracks') },
  { name: 'badges-detail-locked', play: ({ pressControl }) => pressControl('Half Marathoner') },
  {
    name: 'badges-post',
    records: {
      'GET /post-drafts/{subject}/{subjectId}': buildPostDraft({
        workout: undefined,
        badge: { ...badges[2], award: { id: buildId(1) } },
      }),
    },
    async play({ pressControl }) {
      await pressControl('Fresh Tracks');
      await pressControl('Share to feed');
    },
  },
];

export const states = [
  ...badgeStates.map(state => ({ screen: 'Badges', ...state })),
  { name: 'badge-unlock', screen: 'BadgeUnlock', records: unseenRecords },
  { name: 'badge-unlock-none', screen: 'BadgeUnlock', records: { 'POST /badges/seen': null } },
  { name: 'badge-unlock-loading', screen: 'BadgeUnlock', records: { 'GET /badges': PENDING } },
  {
    name: 'badge-unlock-error',
    screen: 'BadgeUnlock',
    records: { 'GET /badges': buildErrorRecord() },
  },
  {
    name: 'badge-unlock-banner',
    screen: 'Feed',
    records: { 'GET /badges': emptyCollection },
    async play({ api, scrollToText, store, waitForIdle }) {
      await waitForIdle();
      api.setRecord('GET /badges', buildCollection(['Challenger']));
      store.dispatch(baseApi.util.invalidateTags(['Workouts']));
      await scrollToText('Badge unlocked');
    },
  },
];
