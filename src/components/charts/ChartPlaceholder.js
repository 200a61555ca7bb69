import { View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';
import { createThemedStyles, useTheme } from '../../theme';
import { Card } from '../Card';
import { getHexagonPoints } from '../Hexagon';
import { Text } from '../Text';

const MARKERS = [
  [14, 52],
  [82, 38],
  [150, 42],
  [218, 24],
  [286, 12],
];

/**
 * The outline of a chart to come, for a series with no point or only its first.
 * @param {{message: string, hasFirstPoint?: boolean}} props
 */
export function ChartPlaceholder({ message, hasFirstPoint = false }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const getMarkerColor = index =>
    hasFirstPoint && index === 0 ? colors.accentText : colors.blocks.recovery;
  return (
    <View style={styles.placeholder}>
      <Svg aria-hidden width="100%" height={64} viewBox="0 0 300 64">
        <Polyline
          points={MARKERS.join(' ')}
          fill="none"
          stroke={colors.blocks.recovery}
          strokeWidth={2}
          strokeDasharray="2 7"
          strokeLinecap="round"
        />
        {MARKERS.map(([x, y], index) => (
          <Polygon
            key={x}
            points={getHexagonPoints(x, y, 7)}
            fill={getMarkerColor(index)}
            stroke={getMarkerColor(index)}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

/** Stands in for a chart's card until it has data. Children, such as a Button, go at the end. */
export function EmptyChartCard({ label, message, children }) {
  return (
    <Card>
      <Text variant="bodyStrong" role="heading">
        {label}
      </Text>
      <ChartPlaceholder message={message} />
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ placeholder: { gap: spacing.md } }));
