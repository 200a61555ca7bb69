import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';
import { useTheme, withOpacity } from '../../theme';
import { HEAD_RADIUS } from './figureLayout';
import { buildPropStrokes } from './propStrokes';

const ARM_WIDTH = 9;
const LEG_WIDTH = 12;
const TORSO_WIDTHS = { side: 19, front: 28 };
const BACKGROUND_MATERIALS = ['furniture', 'mat'];

function Stroke({ points, width, color, isFilled = false }) {
  return (
    <Polyline
      points={points.join(' ')}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill={isFilled ? color : 'none'}
    />
  );
}

function PropStrokes({ strokes }) {
  const { colors, isDark } = useTheme();
  const materialColors = {
    furniture: colors.blocks.recovery,
    mat: colors.track,
    equipment: isDark ? colors.blocks.threshold : colors.blocks.intervals,
    motion: colors.textSecondary,
  };
  return strokes.map(({ material, ...stroke }, index) => (
    <Stroke key={index} {...stroke} color={materialColors[material]} />
  ));
}

function Body({ pose, legColor }) {
  const { colors, isDark } = useTheme();
  const isSideView = pose.view === 'side';
  const armColor = isDark ? colors.textSecondary : colors.outline;
  const farLegColor = withOpacity(legColor, isSideView ? 0.5 : 0.75);
  return (
    <>
      {isSideView ? (
        <Stroke points={pose.farArm} width={ARM_WIDTH} color={withOpacity(armColor, 0.55)} />
      ) : null}
      <Stroke points={pose.farLeg} width={LEG_WIDTH} color={farLegColor} />
      <Stroke points={pose.nearLeg} width={LEG_WIDTH} color={legColor} />
      <Stroke points={pose.spine} width={TORSO_WIDTHS[pose.view]} color={colors.text} />
      <Circle cx={pose.head[0]} cy={pose.head[1]} r={HEAD_RADIUS} fill={colors.text} />
      {isSideView ? null : <Stroke points={pose.farArm} width={ARM_WIDTH} color={armColor} />}
      <Stroke points={pose.nearArm} width={ARM_WIDTH} color={armColor} />
    </>
  );
}

function PlacedPose({ placement: { pose, x, floorY, left, width }, legColor }) {
  const { colors } = useTheme();
  const strokes = buildPropStrokes(pose.props);
  const isBackground = stroke => BACKGROUND_MATERIALS.includes(stroke.material);
  return (
    <>
      <Line
        x1={left}
        x2={left + width}
        y1={floorY + 1}
        y2={floorY + 1}
        stroke={colors.blocks.recovery}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <G transform={`translate(${x} ${floorY}) scale(1 -1)`}>
        <PropStrokes strokes={strokes.filter(isBackground)} />
        <Body pose={pose} legColor={legColor} />
        <PropStrokes strokes={strokes.filter(stroke => !isBackground(stroke))} />
      </G>
    </>
  );
}

/**
 * Draws a layout's poses, scaled to fill the parent.
 * @param {{layout: import('./figureLayout').FigureLayout, legColor: string}} props
 */
export function FigureDrawing({ layout, legColor }) {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={layout.viewBox}>
      {layout.placements.map((placement, index) => (
        <PlacedPose key={index} placement={placement} legColor={legColor} />
      ))}
    </Svg>
  );
}
