import { useTranslation } from 'react-i18next';
import Svg, { G, Path, Polygon, Rect, Text as SvgText } from 'react-native-svg';
import { useCurrentUser, useUnits } from '../../data/useCurrentUser';
import { formatSharedWorkoutTitle, listSharedWorkoutStats } from '../../format/community';
import { fonts, useTheme, withOpacity } from '../../theme';
import { getHexagonPoints } from '../Hexagon';
import { decodeRoute, getCellBoundary } from '../map/geometry';
import { fitCamera, toPathData } from '../map/projection';
import { ShapePath } from '../map/ShapePath';

const CARD_WIDTH = 360;
const CARD_HEIGHT = 450;

const MARGIN = 26;
const STAT_WIDTH = 108;
const ARTWORK_FRAME = { width: CARD_WIDTH, height: 250, top: 0, bottom: 0 };
const ARTWORK_TRANSFORM = `translate(${CARD_WIDTH / 2} 212)`;
const CAMERA_OPTIONS = { margin: 20, maxZoom: 15 };
const CLUSTER_RADIUS = 38;
const CLUSTER_CENTERS = [
  [0, 0],
  [70, 0],
  [35, 60],
  [-35, 60],
  [-70, 0],
  [-35, -60],
  [35, -60],
];

function RouteArtwork({ workout }) {
  const { colors } = useTheme();
  const coordinates = decodeRoute(workout.route);
  const boundaries = workout.cells.map(getCellBoundary);
  const camera = fitCamera([...coordinates, ...boundaries.flat()], ARTWORK_FRAME, CAMERA_OPTIONS);
  const cellAppearance = {
    fillColor: withOpacity(colors.cells.mine, 0.4),
    strokeColor: colors.accentText,
    strokeWidth: 1,
  };
  return (
    <>
      <ShapePath pathData={toPathData(boundaries, camera, true)} appearance={cellAppearance} />
      <ShapePath
        pathData={toPathData([coordinates], camera, false)}
        appearance={{ strokeColor: colors.text, strokeWidth: 3.5 }}
      />
    </>
  );
}

function ClusterArtwork() {
  const { colors } = useTheme();
  return CLUSTER_CENTERS.map(([x, y], index) => (
    <Polygon
      key={index}
      points={getHexagonPoints(x, y, CLUSTER_RADIUS)}
      fill={colors.cells.mine}
      opacity={1 - index * 0.13}
    />
  ));
}

function Label({ font = fonts.medium, size, color = 'text', ...textProps }) {
  const { colors } = useTheme();
  return <SvgText fontFamily={font} fontSize={size} fill={colors[color]} {...textProps} />;
}

/**
 * A picture of a workout, all in one SVG so that `ref.toDataURL` can export it. It shows only what
 * a post would show. Render it inside InkTheme.
 * @param {{workout: import('../../data/generated/schema').SharedWorkout, width: number}} props
 */
export function ShareCard({ ref, workout, width }) {
  const { t } = useTranslation('community');
  const { colors } = useTheme();
  const { displayName } = useCurrentUser();
  const stats = listSharedWorkoutStats(workout, useUnits());

  return (
    <Svg
      ref={ref}
      width={width}
      height={(width * CARD_HEIGHT) / CARD_WIDTH}
      viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`}
    >
      <Rect width={CARD_WIDTH} height={CARD_HEIGHT} fill={colors.map.ground} />
      <Label x={MARGIN} y={40} size={13} color="textSecondary">
        {displayName}
      </Label>
      <Label x={MARGIN} y={68} size={26} font={fonts.extraBold}>
        {formatSharedWorkoutTitle(workout)}
      </Label>
      <G transform={ARTWORK_TRANSFORM}>
        {workout.route ? <RouteArtwork workout={workout} /> : <ClusterArtwork />}
      </G>
      {stats.map(({ label, unit, value }, index) => (
        <G key={label} transform={`translate(${MARGIN + index * STAT_WIDTH} 354)`}>
          <Label size={12} color="textSecondary">
            {unit ? `${label}, ${unit}` : label}
          </Label>
          <Label y={31} size={27} font={fonts.extraBold}>
            {value}
          </Label>
        </G>
      ))}
      <G transform={`translate(${MARGIN + 10} 418)`}>
        <Polygon points={getHexagonPoints(0, 0, 12)} fill={colors.accent} />
        <Path
          d="M-4,-1L0,-5L4,-1M-4,5L0,1L4,5"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={1.8}
        />
        <Label x={18} y={5} size={14} font={fonts.bold}>
          {t('appName')}
        </Label>
      </G>
    </Svg>
  );
}
