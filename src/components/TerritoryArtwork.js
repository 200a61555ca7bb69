import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Polygon, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme';
import { getHexagonPoints } from './Hexagon';

const WIDTH = 390;
const HEIGHT = 560;
const CELL_RADIUS = 35;
const BLOCK_SIZE = 30;
const ROUTE = 'M-120 90V-30H-90V-120H30V-90H120V30H90V120H-30V90Z';
const RIVER = 'M-420 330Q-100 380 80 270T420 210';

// Axial coordinates, [column, row].
const RANGE = [-2, -1, 0, 1, 2];
const OWN_CELLS = RANGE.flatMap(column => RANGE.map(row => [column, row])).filter(
  ([column, row]) => Math.abs(column + row) <= 2,
);
const RIVAL_CELLS = [
  [3, -2],
  [3, -1],
  [3, -3],
  [4, -2],
  [4, -3],
  [5, -3],
  [5, -4],
  [-3, 1],
  [-3, 2],
  [-4, 1],
  [-4, 2],
  [-4, 3],
  [1, -4],
  [1, -5],
  [2, -5],
];

function buildStreetPath(spacing) {
  const lineCount = Math.ceil(480 / spacing);
  return Array.from({ length: lineCount * 2 + 1 }, (_, index) => {
    const offset = (index - lineCount) * spacing;
    return `M${offset} -480V480M-480 ${offset}H480`;
  }).join('');
}

function Cells({ cells, color, baseOpacity }) {
  return cells.map(([column, row], index) => (
    <Polygon
      key={index}
      points={getHexagonPoints(
        CELL_RADIUS * Math.sqrt(3) * (column + row / 2),
        CELL_RADIUS * 1.5 * row,
        CELL_RADIUS - 2,
      )}
      fill={color}
      fillOpacity={baseOpacity + ((index * 7) % 4) * 0.08}
      stroke={color}
      strokeWidth={1.2}
      strokeLinejoin="round"
    />
  ));
}

/**
 * An invented neighbourhood of held and rival cells that fades into an ink page.
 * @param {{height: number, hasRoute?: boolean}} props
 */
export function TerritoryArtwork({ height, hasRoute = false }) {
  const { colors } = useTheme();
  const viewBox = hasRoute ? `0 0 ${WIDTH} ${HEIGHT}` : `0 130 ${WIDTH} 290`;
  const fadeTop = hasRoute ? 400 : 230;
  const fadeBottom = hasRoute ? HEIGHT : 420;
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={viewBox}
      preserveAspectRatio="xMidYMax slice"
      style={styles.artwork}
    >
      <Defs>
        <LinearGradient id={`fade${fadeTop}`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.page} stopOpacity={0} />
          <Stop offset="0.9" stopColor={colors.page} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width={WIDTH} height={HEIGHT} fill={colors.map.ground} />
      <G transform={`translate(${WIDTH / 2} 265) rotate(-17)`}>
        <Path d={buildStreetPath(BLOCK_SIZE)} stroke={colors.map.street} strokeWidth={1} />
        <Path d={buildStreetPath(BLOCK_SIZE * 4)} stroke={colors.map.avenue} strokeWidth={2.5} />
        <Rect x={-60} y={-60} width={90} height={90} rx={6} fill={colors.map.park} />
        <Path d={RIVER} fill="none" stroke={colors.map.water} strokeWidth={44} />
        <Cells cells={RIVAL_CELLS} color={colors.cells.rival} baseOpacity={0.2} />
        <Cells cells={OWN_CELLS} color={colors.cells.mine} baseOpacity={0.3} />
        {hasRoute ? (
          <>
            <Path
              d={ROUTE}
              fill="none"
              stroke={colors.text}
              strokeWidth={4}
              strokeLinejoin="round"
            />
            <Circle cx={-120} cy={90} r={15} fill={colors.text} fillOpacity={0.25} />
            <Circle
              cx={-120}
              cy={90}
              r={7}
              fill={colors.accent}
              stroke={colors.text}
              strokeWidth={3}
            />
          </>
        ) : null}
      </G>
      <Rect
        y={fadeTop}
        width={WIDTH}
        height={fadeBottom - fadeTop + 1}
        fill={`url(#fade${fadeTop})`}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ artwork: { position: 'absolute', top: 0, left: 0 } });
