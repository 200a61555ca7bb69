import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useGetViewportCellsQuery } from '../../data/api/territory';
import { CellMap } from '../map/CellMap';
import { decodeRoute } from '../map/geometry';
import { mergeLiveCells } from './liveCells';

const NO_CELLS = [];
// The area is snapped to a grid, so that it is fetched again about once a kilometer.
const GRID_STEPS_PER_DEGREE = 100;
const AREA_RADIUS_STEPS = 2;

function getNearbyBounds({ latitude, longitude }) {
  const offsetOnGrid = (degrees, direction, limit) => {
    const steps = Math.round(degrees * GRID_STEPS_PER_DEGREE) + direction * AREA_RADIUS_STEPS;
    return Math.min(Math.max(steps / GRID_STEPS_PER_DEGREE, -limit), limit);
  };
  return {
    north: offsetOnGrid(latitude, 1, 90),
    south: offsetOnGrid(latitude, -1, 90),
    east: offsetOnGrid(longitude, 1, 180),
    west: offsetOnGrid(longitude, -1, 180),
  };
}

/**
 * The map around the runner, with the keep-alive guide. Offline it lacks only the nearby cells.
 * @param {object} props Other props go to CellMap.
 * @param {import('../../recording/plans').Guide} [props.guide]
 * @param {string[]} [props.capturedCells]
 * @param {boolean} [props.showsWholeGuide] Otherwise the camera follows the position.
 */
export function RunMap({
  guide,
  position,
  capturedCells = NO_CELLS,
  showsWholeGuide,
  ...mapProps
}) {
  const nearbyCells = useGetViewportCellsQuery(position ? getNearbyBounds(position) : skipToken)
    .data?.cells;
  const cells = useMemo(
    () => mergeLiveCells({ nearbyCells, targets: guide?.targets, capturedCells }),
    [nearbyCells, guide, capturedCells],
  );
  const guideRoute = useMemo(() => (guide?.route ? decodeRoute(guide.route) : undefined), [guide]);
  const positionFocus = position ? [position] : undefined;

  return (
    <CellMap
      cells={cells}
      guideRoute={guideRoute}
      position={position ?? undefined}
      focus={showsWholeGuide && guideRoute ? guideRoute : positionFocus}
      {...mapProps}
    />
  );
}
