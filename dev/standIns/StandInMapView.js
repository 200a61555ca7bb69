import { useEffect, useMemo } from 'react';

import { GridMap } from '../../src/components/map/GridMap';
import { useTheme } from '../../src/theme';
import { getCornerCoordinate } from './streetGrid';

const EXTENT = 64;
const RIVER_ROW = -28;
const AVENUE_INTERVAL = 4;
const MIN_STREET_ZOOM = 13;
// [column, row, width, height] in blocks.
const PARKS = [
  [1, 1, 3, 3],
  [-8, 5, 4, 2],
  [9, -7, 2, 3],
  [-7, -11, 3, 3],
  [13, 12, 3, 4],
  [-16, -4, 3, 4],
];

const toCoordinates = corners => corners.map(([column, row]) => getCornerCoordinate(column, row));

function createArea(id, corners, color) {
  const coordinates = toCoordinates(corners);
  return { id, coordinates, fillColor: color, strokeColor: color, strokeWidth: 0 };
}

function createStreets(isIncluded, strokeColor, strokeWidth) {
  const offsets = Array.from({ length: 2 * EXTENT + 1 }, (_, index) => index - EXTENT);
  return offsets.filter(isIncluded).flatMap(offset => [
    {
      id: `column:${offset}`,
      coordinates: [getCornerCoordinate(offset, -EXTENT), getCornerCoordinate(offset, EXTENT)],
      strokeColor,
      strokeWidth,
    },
    {
      id: `row:${offset}`,
      coordinates: [getCornerCoordinate(-EXTENT, offset), getCornerCoordinate(EXTENT, offset)],
      strokeColor,
      strokeWidth,
    },
  ]);
}

function createRiver(color) {
  const columns = Array.from({ length: 41 }, (_, index) => (index - 20) * 4);
  const northBank = columns.map(column => [column, RIVER_ROW + Math.sin(column / 9)]);
  const southBank = northBank.map(([column, row]) => [column, row - 9]).reverse();
  return createArea('river', [...northBank, ...southBank], color);
}

function createStreetPlan({ street, avenue, park, water }, hasMinorStreets) {
  const isAvenue = offset => offset % AVENUE_INTERVAL === 0;
  const parks = PARKS.map(([column, row, width, height]) => {
    const corners = [
      [column, row],
      [column + width, row],
      [column + width, row + height],
      [column, row + height],
    ];
    return createArea(`park:${column},${row}`, corners, park);
  });
  return [
    ...createStreets(offset => hasMinorStreets && !isAvenue(offset), street, 1),
    ...parks,
    ...createStreets(isAvenue, avenue, hasMinorStreets ? 2.2 : 1),
    createRiver(water),
  ];
}

/**
 * The SVG grid over an invented street plan, in place of Google's tiles.
 * @param {import('../../src/services/interfaces/views').MapViewProps} props
 */
export function StandInMapView({ shapes, onLoad, ...props }) {
  const { colors } = useTheme();
  const hasMinorStreets = props.camera.zoom >= MIN_STREET_ZOOM;
  const streetPlan = useMemo(
    () => createStreetPlan(colors.map, hasMinorStreets),
    [colors, hasMinorStreets],
  );

  useEffect(() => {
    onLoad();
  }, [onLoad]);

  return <GridMap shapes={[...streetPlan, ...shapes]} {...props} />;
}
