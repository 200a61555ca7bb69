import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { createThemedStyles, useTheme } from '../theme';
import { Button } from './Button';
import { getHexagonPoints, Hexagon } from './Hexagon';
import { Text } from './Text';
import { getToneColors } from './tones';

const SATELLITES = [
  { x: 39, y: 62, isFilled: true },
  { x: 161, y: 62, isFilled: false },
  { x: 54, y: 22, isFilled: false },
  { x: 146, y: 102, isFilled: true },
  { x: 149, y: 20, isFilled: true, radius: 10 },
  { x: 52, y: 104, isFilled: false, radius: 10 },
];

/**
 * An icon in a cluster of hexagons.
 * @param {{icon: import('react').ComponentType, tone?: import('./tones').Tone}} props
 */
export function HexagonEmblem({ icon: Icon, tone = 'accent' }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { backgroundColor, color } = getToneColors(colors, tone);
  return (
    <View aria-hidden style={styles.emblem}>
      <Svg width={200} height={124} style={styles.satellites}>
        {SATELLITES.map(({ x, y, isFilled, radius = 18 }) => (
          <Polygon
            key={`${x},${y}`}
            points={getHexagonPoints(x, y, radius)}
            fill={isFilled ? backgroundColor : 'none'}
            stroke={isFilled ? backgroundColor : colors.track}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      <Hexagon size={88} color={color}>
        <Icon size={34} color={colors.page} />
      </Hexagon>
    </View>
  );
}

/**
 * A drawing, a sentence and an action, for a view with nothing to show.
 * @param {object} props
 * @param {import('react').ComponentType} props.icon
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {import('./tones').Tone} [props.tone]
 * @param {object} [props.action] The props of a Button.
 */
export function EmptyState({ icon, title, message, tone, action, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      <HexagonEmblem icon={icon} tone={tone} />
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action ? <Button style={styles.action} {...action} /> : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ isNarrow, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: isNarrow ? spacing.xs : spacing.xxl,
    paddingHorizontal: spacing.sm,
  },
  emblem: {
    width: 200,
    height: 124,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: isNarrow ? 0 : spacing.sm,
  },
  satellites: { position: 'absolute' },
  message: { maxWidth: 320 },
  action: { minWidth: 200, maxWidth: '100%', marginTop: spacing.md },
}));
