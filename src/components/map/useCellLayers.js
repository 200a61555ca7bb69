import { useMemo } from 'react';

import { useTheme } from '../../theme';
import { buildCellShapes } from './cellShapes';
import { getCellAt, getCellCenter, listGridCells } from './geometry';
import { DaysLeftLabel } from './markers';
import { getBounds, isInBounds } from './projection';

// Wider than a cell at the default zoom, so that partly visible cells are drawn.
const BASE_MARGIN = 90;
const BASE_ZOOM = 14.5;
const MIN_LABEL_ZOOM = 13.4;
const MAX_LABEL_COUNT = 60;

function buildLabels(cells, bounds) {
  return cells
    .filter(cell => cell.state === 'atRisk' && cell.daysLeft !== undefined)
    .map(({ h3Index, daysLeft }) => ({
      id: `${h3Index}:${daysLeft}`,
      coordinate: getCellCenter(h3Index),
      content: <DaysLeftLabel daysLeft={daysLeft} />,
    }))
    .filter(marker => isInBounds(marker.coordinate, bounds))
    .slice(0, MAX_LABEL_COUNT);
}

/**
 * Returns the polygons and labels of the cells around the camera. They are rebuilt only when the
 * camera enters another cell, not for every fix that it follows.
 */
export function useCellLayers(cells, camera, { width, height, top, bottom }) {
  const { colors } = useTheme();
  const centerIndex = getCellAt(camera.center);
  const { zoom } = camera;

  return useMemo(() => {
    const snappedCamera = { center: getCellCenter(centerIndex), zoom };
    const margin = BASE_MARGIN * Math.max(1, 2 ** (zoom - BASE_ZOOM));
    const bounds = getBounds(snappedCamera, { width, height, top, bottom }, margin);
    const gridCells = listGridCells(snappedCamera, bounds);
    return {
      cellShapes: buildCellShapes({ cells, gridCells, bounds, colors }),
      cellLabels: zoom < MIN_LABEL_ZOOM ? [] : buildLabels(cells, bounds),
    };
  }, [cells, centerIndex, zoom, width, height, top, bottom, colors]);
}
