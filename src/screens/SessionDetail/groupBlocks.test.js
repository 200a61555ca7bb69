import { buildRepeats, buildRunBlock, buildSession } from '../../../test/builders/session';
import { groupBlocks } from './groupBlocks';

function findRepeats(workDurationsSec) {
  const workBlocks = workDurationsSec.map(seconds => buildRunBlock('work', 'intervals', seconds));
  return groupBlocks(buildRepeats(workBlocks, buildRunBlock('recovery', 'easy', 30)))[0].repeats;
}

test.each([
  [[60, 60, 60], 3, 1],
  [[60, 30, 60, 30], 2, 2],
  [[60, 120, 60], 1, 3],
])('folds %j into %d sets of %d efforts', (workDurationsSec, setCount, effortCount) => {
  const repeats = findRepeats(workDurationsSec);

  expect([repeats.setCount, repeats.efforts.length]).toEqual([setCount, effortCount]);
});

test('keeps the repeats between the warm-up and the cool-down', () => {
  const roles = groupBlocks(buildSession('intervals').blocks).map(group => group.block?.role);

  expect(roles).toEqual(['warmUp', 'warmUp', undefined, 'coolDown', 'coolDown']);
});

test('leaves a single effort as it is', () => {
  const blocks = buildRepeats([buildRunBlock('work', 'tempo', 900)], {});

  expect(groupBlocks(blocks)).toEqual([{ block: blocks[0] }]);
});
