import { getTestStage, projectDistanceM } from './coaching';

test.each([
  [59, 301, 'opening'],
  [60, 300, 'middle'],
  [299, 61, 'middle'],
  [300, 60, 'final'],
])('at %i s with %i s left the stage is %s', (elapsedSec, remainingSec, expected) => {
  expect(getTestStage(elapsedSec, remainingSec)).toBe(expected);
});

test('projects the average speed to the end, to the nearest 10 m', () => {
  expect(projectDistanceM(441, 120, 240)).toBe(1320);
});

test('projects nothing during the start', () => {
  expect(projectDistanceM(100, 29, 331)).toBeUndefined();
});
