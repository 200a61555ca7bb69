// The map dims a cell by its days left, which sets this run's captures off from older ones.
const DIMMED_DAYS_LEFT = 1;

function toMapCell({ h3Index, ownership, isAtRisk, daysLeft }) {
  if (ownership === 'rival') {
    return { h3Index, state: 'rival' };
  }
  return isAtRisk
    ? { h3Index, state: 'atRisk', daysLeft }
    : { h3Index, state: 'mine', daysLeft: DIMMED_DAYS_LEFT };
}

/**
 * Layers this run's captures over the keep-alive targets, and those over the surrounding cells.
 * @param {object} sources
 * @param {import('../../data/generated/schema').ViewportCell[]} [sources.nearbyCells]
 * @param {import('../../data/generated/schema').KeepAliveTarget[]} [sources.targets]
 * @param {string[]} sources.capturedCells
 * @returns {import('../map/cellShapes').MapCell[]}
 */
export function mergeLiveCells({ nearbyCells = [], targets = [], capturedCells }) {
  const cells = [
    ...nearbyCells.map(toMapCell),
    ...targets.map(({ h3Index, reason, daysLeft }) => ({ h3Index, state: reason, daysLeft })),
    ...capturedCells.map(h3Index => ({ h3Index, state: 'mine' })),
  ];
  return [...new Map(cells.map(cell => [cell.h3Index, cell])).values()];
}
