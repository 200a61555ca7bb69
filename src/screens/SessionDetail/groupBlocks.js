/** @typedef {import('../../data/generated/schema').SessionBlock} SessionBlock */

/**
 * @typedef {object} RepeatGroup
 * @property {number} setCount How many times `efforts` is run.
 * @property {{work: SessionBlock, recovery?: SessionBlock}[]} efforts
 */

/** Returns the length of the shortest run of efforts that the others repeat. */
function findPeriod(efforts) {
  const repeatsEvery = period =>
    efforts.length % period === 0 &&
    efforts.every(
      ({ work }, index) => work.durationSec === efforts[index % period].work.durationSec,
    );
  return efforts.findIndex((_, index) => repeatsEvery(index + 1)) + 1;
}

/**
 * Folds the expanded repeats of a timeline back into one group, for reading.
 * @param {SessionBlock[]} blocks
 * @returns {({block: SessionBlock} | {repeats: RepeatGroup})[]}
 */
export function groupBlocks(blocks) {
  const isRepeated = block => block.repeatCount > 1;
  const efforts = blocks.flatMap((block, index) => {
    const recovery = blocks[index + 1]?.role === 'recovery' ? blocks[index + 1] : undefined;
    return isRepeated(block) && block.role === 'work' ? [{ work: block, recovery }] : [];
  });
  const period = findPeriod(efforts);

  return blocks.flatMap(block => {
    if (!isRepeated(block)) {
      return [{ block }];
    }
    return block === efforts[0].work
      ? [{ repeats: { setCount: efforts.length / period, efforts: efforts.slice(0, period) } }]
      : [];
  });
}
