import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useTheme } from '../theme';
import { getHexagonPoints } from './Hexagon';

const RADIUS = 46;
// The side of a regular hexagon equals its radius.
const PERIMETER = 6 * RADIUS;
const OUTLINE = {
  points: getHexagonPoints(50, 50, RADIUS),
  fill: 'none',
  strokeWidth: 4,
  strokeLinejoin: 'round',
  strokeLinecap: 'round',
};

/**
 * A hexagonal ring that fills clockwise from the top, with its children in the centre.
 * @param {{size: number, fraction: number, color?: string}} props `fraction` is from 0 to 1.
 */
export function HexagonDial({ size, fraction, color, style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.dial, { width: size, height: size }, style]}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" style={styles.ring}>
        <Polygon {...OUTLINE} stroke={colors.track} />
        {fraction > 0 ? (
          <Polygon
            {...OUTLINE}
            stroke={color ?? colors.cells.mine}
            strokeDasharray={[fraction * PERIMETER, PERIMETER]}
          />
        ) : null}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
});
