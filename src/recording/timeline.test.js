import {
  buildRecordingPlan,
  buildRunBlock,
  buildStrengthBlock,
  buildStretchBlock,
} from '../../test/builders/recording';
import {
  advanceProgress,
  createProgress,
  endBlock,
  getBlockIndex,
  isPlanComplete,
  sumRunMs,
} from './timeline';

const MINUTE_RUN = buildRunBlock({ durationSec: 60 });

function advancePlan(blocks, activeMs) {
  const plan = buildRecordingPlan({ blocks });
  return { plan, progress: advanceProgress(plan, createProgress(plan), activeMs) };
}

test('a late evaluation ends each run block at its exact deadline', () => {
  const { progress } = advancePlan([MINUTE_RUN, MINUTE_RUN, MINUTE_RUN], 145000);

  expect(progress.blockEndsMs).toEqual([60000, 120000]);
});

test('a run before exercises continues until the runner ends it', () => {
  const { progress } = advancePlan([MINUTE_RUN, buildStrengthBlock()], 600000);

  expect(getBlockIndex(progress)).toBe(0);
});

test('the warm-up before a race continues until the runner ends it', () => {
  const { progress } = advancePlan([MINUTE_RUN, buildRunBlock({ effort: 'race' })], 600000);

  expect(getBlockIndex(progress)).toBe(0);
});

test('a race continues past its predicted time', () => {
  const { progress } = advancePlan([buildRunBlock({ effort: 'race' }), MINUTE_RUN], 3600000);

  expect(getBlockIndex(progress)).toBe(0);
});

test('a strength block has no deadline', () => {
  const { progress } = advancePlan([buildStrengthBlock(), buildStretchBlock()], 3600000);

  expect(getBlockIndex(progress)).toBe(0);
});

test('a guided block ends after each preparation and hold, and the run follows', () => {
  const { progress } = advancePlan([buildStretchBlock(), MINUTE_RUN], 80000);

  expect(progress.blockEndsMs).toEqual([70000]);
});

test('an exercise block without exercises is passed over', () => {
  const { plan, progress } = advancePlan([buildStrengthBlock([])], 0);

  expect(isPlanComplete(plan, progress)).toBe(true);
});

test('the run time leaves the other blocks out', () => {
  const { plan, progress } = advancePlan(
    [buildStretchBlock(), MINUTE_RUN, buildStrengthBlock()],
    100000,
  );

  expect(sumRunMs(plan, endBlock(progress, 140000), 500000)).toBe(70000);
});
