import { formatClock, formatDate, formatDuration, formatTimeAgo, formatWeekday } from './time';

test.each([
  [273, '4:33'],
  [6300, '1:45:00'],
  [3599.6, '1:00:00'],
  [undefined, '–'],
])('formats %p seconds as the clock time %p', (durationSec, expected) => {
  expect(formatClock(durationSec)).toBe(expected);
});

test.each([
  [30, '30 s'],
  [60, '1 min'],
  [90, '90 s'],
  [2820, '47 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('formats %p seconds as the duration %p', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  ['2027-01-13T09:40:30Z', 'Just now'],
  ['2027-01-13T09:45:00Z', 'Just now'],
  ['2027-01-13T07:30:00Z', '2 h ago'],
  ['2027-01-12T09:00:00Z', '1 day ago'],
  ['2027-01-03T09:00:00Z', '3 Jan'],
])('describes %p as %p', (timestamp, expected) => {
  expect(formatTimeAgo(timestamp, Date.parse('2027-01-13T09:41:00Z'))).toBe(expected);
});

test('a calendar date keeps its day', () => {
  expect(formatDate('1990-05-10', 'full')).toBe('10 May 1990');
});

test('ISO weekday 7 is Sunday', () => {
  expect(formatWeekday(7)).toBe('Sunday');
});
