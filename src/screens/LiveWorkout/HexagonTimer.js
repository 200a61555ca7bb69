import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';

const STROKE_WIDTH = 12;

/**
 * A hexagon whose outline fills clockwise from the top, around its children.
 * @param {{fraction: number, color: string}} props `fraction` is from 0 to 1.
 */
export function HexagonTimer({ fraction, color, children }) {
  const { colors, isNarrow } = useTheme();
  const size = isNarrow ? 184 : 288;
  const radius = (size - STROKE_WIDTH) / 2;
  const corners = Array.from({ length: 6 }, (_, index) => {
    const angle = (index * Math.PI) / 3;
    return `${size / 2 + radius * Math.sin(angle)} ${size / 2 - radius * Math.cos(angle)}`;
  });
  const outline = {
    d: `M${corners.join('L')}Z`,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
    strokeLinejoin: 'round',
    strokeLinecap: 'round',
  };
  const perimeter = 6 * radius;

  return (
    <View style={[styles.timer, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path {...outline} stroke={colors.track} />
        <Path {...outline} stroke={color} strokeDasharray={[perimeter * fraction, perimeter]} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
