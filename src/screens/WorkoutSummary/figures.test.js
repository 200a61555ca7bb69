import { buildSplits, buildWorkout, buildWorkoutBlock } from '../../../test/builders/workout';
import {
  countBlocksOnTarget,
  countSets,
  findNoticeKey,
  listBlockRows,
  listSplitRows,
} from './figures';

describe('countBlocksOnTarget', () => {
  test('counts only the repeats, skipped ones included', () => {
    const blocks = [
      buildWorkoutBlock({ role: 'warmUp' }),
      buildWorkoutBlock(),
      buildWorkoutBlock({ verdict: 'tooSlow' }),
      buildWorkoutBlock({ verdict: 'skipped' }),
    ];

    expect(countBlocksOnTarget(blocks)).toEqual({ done: 1, total: 3 });
  });

  test('counts nothing when no pace was measured', () => {
    const blocks = [undefined, 'skipped'].map(verdict => buildWorkoutBlock({ verdict }));

    expect(countBlocksOnTarget(blocks).total).toBe(0);
  });
});

test('listBlockRows numbers the repeats and leaves out the recoveries', () => {
  const blocks = ['warmUp', 'work', 'recovery', 'work'].map(role => buildWorkoutBlock({ role }));

  expect(listBlockRows(blocks).map(row => row.repeatNumber)).toEqual([0, 1, 2]);
});

test('countSets counts a hold on each side as one set', () => {
  const sets = ['left', 'right'].map(side => ({ exerciseId: 'side-plank', side, isDone: true }));

  expect(countSets(sets)).toEqual({ done: 1, total: 1 });
});

test('listSplitRows drops a remainder of a few metres before finding the fastest split', () => {
  const splits = [...buildSplits([360, 300]), ...buildSplits([120], 8)];

  expect(listSplitRows(splits, 1000).map(row => row.isFastest)).toEqual([false, true]);
});

test.each([
  ['tooFast', { status: 'invalid' }],
  ['tooFastOnAverage', { status: 'invalid', source: 'treadmill' }],
  ['uploadedTooLate', { noCaptureReason: 'uploadedTooLate' }],
  ['noRoute', { route: undefined }],
  ['sessionUnfinished', { sessionId: 'session' }],
  [undefined, {}],
])('findNoticeKey returns %s for %j', (expectedKey, overrides) => {
  expect(findNoticeKey(buildWorkout({ route: 'polyline', ...overrides }))).toBe(expectedKey);
});
