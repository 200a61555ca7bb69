import { withOpacity } from '../../theme';
import { getCellBoundary, getCellCenter, getInsetBoundary } from './geometry';
import { mergeCells } from './mergeCells';
import { isInBounds } from './projection';

/**
 * @typedef {object} MapCell
 * @property {string} h3Index All cells of a map have the same resolution.
 * @property {'mine' | 'rival' | 'atRisk' | 'lost'} state `lost` outlines a cell to win back.
 * @property {number} [daysLeft] Dims a `mine` cell as it ages, and labels an `atRisk` one.
 */

// Each polygon of the Google map is a native view.
const MAX_POLYGON_COUNT = 300;

const DRAWING_ORDER = ['rival', 'lost', 'mine', 'atRisk'];

// Three steps rather than a gradient, so that neighbouring cells of similar age can merge.
function getMineOpacity(daysLeft = Infinity) {
  if (daysLeft > 10) {
    return 0.62;
  }
  return daysLeft > 6 ? 0.45 : 0.28;
}

/** Returns the colours and stroke of a MapCell. */
export function getCellStyle({ state, daysLeft }, colors) {
  const { mine, rival, atRisk } = colors.cells;
  switch (state) {
    case 'mine':
      return {
        fillColor: withOpacity(mine, getMineOpacity(daysLeft)),
        strokeColor: colors.accentText,
        strokeWidth: 1.2,
      };
    case 'rival':
      return {
        fillColor: withOpacity(rival, 0.26),
        strokeColor: withOpacity(rival, 0.75),
        strokeWidth: 1,
      };
    case 'atRisk':
      return {
        fillColor: withOpacity(mine, 0.16),
        strokeColor: atRisk,
        strokeWidth: 2,
        isDashed: true,
      };
    default:
      return {
        fillColor: withOpacity(rival, 0.14),
        strokeColor: rival,
        strokeWidth: 2,
        isDashed: true,
      };
  }
}

function getNeutralStyle(colors) {
  return { fillColor: 'transparent', strokeColor: colors.cells.neutral, strokeWidth: 0.6 };
}

/** Groups cells that look the same, in drawing order. */
export function groupCellsByStyle(cells, colors) {
  const groups = new Map();
  for (const cell of cells) {
    const style = getCellStyle(cell, colors);
    const key = `${cell.state}:${style.fillColor}`;
    if (!groups.has(key)) {
      groups.set(key, { key, state: cell.state, style, h3Indexes: new Set() });
    }
    groups.get(key).h3Indexes.add(cell.h3Index);
  }
  return [...groups.values()]
    .map(group => ({ ...group, h3Indexes: [...group.h3Indexes] }))
    .sort((a, b) => DRAWING_ORDER.indexOf(a.state) - DRAWING_ORDER.indexOf(b.state));
}

function toHexagons({ h3Indexes, key, style }, getBoundary) {
  return h3Indexes.map(h3Index => ({
    id: `${key}:${h3Index}`,
    coordinates: getBoundary(h3Index),
    ...style,
  }));
}

function toRegions({ h3Indexes, key, style }) {
  return mergeCells(h3Indexes).map((region, index) => ({
    id: `${key}:region${index}`,
    ...region,
    ...style,
  }));
}

/**
 * Returns at most MAX_POLYGON_COUNT polygons for the cells in `bounds`. To fit, it first omits the
 * neutral grid, then merges neighbours, then drops the smallest regions, rivals' first.
 * @param {{cells: MapCell[], gridCells: string[], bounds: object, colors: object}} input
 * @returns {import('../../services/interfaces/views').MapShape[]}
 */
export function buildCellShapes({ cells, gridCells, bounds, colors }) {
  const visibleCells = cells.filter(cell => isInBounds(getCellCenter(cell.h3Index), bounds));
  const groups = groupCellsByStyle(visibleCells, colors);
  if (visibleCells.length > MAX_POLYGON_COUNT) {
    return groups.flatMap(toRegions).slice(-MAX_POLYGON_COUNT);
  }

  const hexagons = groups.flatMap(group => toHexagons(group, getInsetBoundary));
  const drawnIndexes = new Set(visibleCells.map(cell => cell.h3Index));
  const neutralIndexes = gridCells.filter(h3Index => !drawnIndexes.has(h3Index));
  if (hexagons.length + neutralIndexes.length > MAX_POLYGON_COUNT) {
    return hexagons;
  }
  const grid = { key: 'neutral', h3Indexes: neutralIndexes, style: getNeutralStyle(colors) };
  return [...toHexagons(grid, getCellBoundary), ...hexagons];
}
