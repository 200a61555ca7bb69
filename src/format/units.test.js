import { createUnits } from './units';

const metric = createUnits('metric');
const imperial = createUnits('imperial');

test('300 s/km is 5:00 per kilometre and 8:03 per mile', () => {
  expect([metric.formatPace(300), imperial.formatPace(300)]).toEqual(['5:00', '8:03']);
});

test.each([
  [359.6, '6:00'],
  [359.4, '5:59'],
])('rounds the pace %p to %p', (paceSecPerKm, expected) => {
  expect(metric.formatPace(paceSecPerKm)).toBe(expected);
});

test.each([0, 60])('the pace of %p seconds over no distance is a placeholder', durationSec => {
  expect(metric.formatAveragePace(durationSec, 0)).toBe('–');
});

test('a pace range with equal ends is one pace', () => {
  expect(metric.formatPaceRange(303.1, 302.9)).toBe('5:03');
});

test('10 km is 6.2 miles', () => {
  expect(imperial.formatDistanceWithUnit(10000)).toBe('6.2 mi');
});

test('a height just under six feet rounds up to 6′ 0″', () => {
  expect(imperial.formatHeightWithUnit(182)).toBe('6′ 0″');
});
