import { buildBadge, buildId, buildLockedProgress } from '../../test/builders/community';
import { formatBadgeCriteria, formatBadgeStatus } from './badge';
import { createUnits } from './units';

const metric = createUnits('metric');
const fiveKmBadge = buildBadge({
  month: undefined,
  criteria: { metric: 'longestRunM', target: 5000 },
});

test('a monthly badge names its month', () => {
  expect(formatBadgeCriteria(buildBadge(), metric)).toBe('12 workouts in January 2027');
});

test('a distance follows the unit system', () => {
  expect(formatBadgeCriteria(fiveKmBadge, metric)).toBe('5 km in one run');
  expect(formatBadgeCriteria(fiveKmBadge, createUnits('imperial'))).toBe('3.1 mi in one run');
});

test('an earned season badge names the final rank', () => {
  const badge = buildBadge({ category: 'season', award: { id: buildId(1), rank: 3 } });

  expect(formatBadgeCriteria(badge, metric)).toBe('Number 3 in the region in January 2027');
});

test('a metric that is newer than the app has a general description', () => {
  const badge = buildBadge({ month: undefined, criteria: { metric: 'elevationM', target: 100 } });

  expect(formatBadgeCriteria(badge, metric)).toBe('A special goal');
});

test('progress just short of a distance is rounded down', () => {
  expect(formatBadgeStatus(buildLockedProgress(fiveKmBadge, 4990), metric)).toBe('4.9 of 5 km');
});
