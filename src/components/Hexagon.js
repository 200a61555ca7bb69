import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

/**
 * Returns the SVG `points` of a regular hexagon with a vertex at the top.
 * @param {number} centerX
 * @param {number} centerY
 * @param {number} radius From the centre to a vertex.
 */
export function getHexagonPoints(centerX, centerY, radius) {
  return Array.from({ length: 6 }, (_, index) => {
    const angle = (Math.PI / 3) * index;
    const x = centerX + radius * Math.sin(angle);
    const y = centerY - radius * Math.cos(angle);
    return `${x.toFixed(2)},${y.toFixed(2)}`;
  }).join(' ');
}

/**
 * A filled hexagon with rounded corners and its children in the centre.
 * @param {{size: number, color: string}} props
 */
export function Hexagon({ size, color, style, children }) {
  return (
    <View style={[styles.container, { width: size, height: size }, style]}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" style={styles.shape}>
        <Polygon
          points={getHexagonPoints(50, 50, 45)}
          fill={color}
          stroke={color}
          strokeWidth={10}
          strokeLinejoin="round"
        />
      </Svg>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  shape: { position: 'absolute' },
});
