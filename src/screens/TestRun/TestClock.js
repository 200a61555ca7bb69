import { useWindowDimensions, View } from 'react-native';
import { HexagonDial } from '../../components/HexagonDial';
import { Text } from '../../components/Text';
import { createThemedStyles, useTheme } from '../../theme';

const LARGE_DIAL_SIZE = 320;
const SMALL_DIAL_SIZE = 220;
const MIN_HEIGHT_FOR_LARGE_DIAL = 740;

/**
 * The dial of the test screen over a line of advice.
 * @param {object} props Other props go to HexagonDial.
 * @param {string} props.value
 * @param {string} props.caption
 * @param {string} props.title Announced when it changes.
 * @param {string} props.message
 */
export function TestClock({ value, caption, title, message, ...dialProps }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isSmall = useWindowDimensions().height < MIN_HEIGHT_FOR_LARGE_DIAL || isLargeText;

  return (
    <View style={styles.container}>
      <HexagonDial size={isSmall ? SMALL_DIAL_SIZE : LARGE_DIAL_SIZE} {...dialProps}>
        <Text variant="display" role="timer" isTabular style={isSmall ? styles.smallValue : null}>
          {value}
        </Text>
        <Text variant={isLargeText ? 'micro' : 'overline'} color="textSecondary">
          {caption}
        </Text>
      </HexagonDial>
      <View style={styles.advice}>
        <Text variant="subtitle" role="heading" aria-live="polite" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  smallValue: { fontSize: 60, lineHeight: 66, letterSpacing: -2.5 },
  advice: { gap: spacing.xs },
}));
