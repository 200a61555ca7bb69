import { useWindowDimensions, View } from 'react-native';
import { Pill } from '../../components/Pill';
import { TestDial } from '../../components/TestDial';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme';

const MIN_DIAL_SIZE = 220;
const MAX_DIAL_SIZE = 330;
const DIAL_HEIGHT_SHARE = 0.39;
const MIN_DISPLAY_DIAL_SIZE = 280;

/**
 * The dial of the test screen over a line of advice.
 * @param {object} props Other props go to TestDial.
 * @param {string} props.value
 * @param {string} props.caption
 * @param {string} props.title
 * @param {string} props.message
 * @param {string} [props.note] A figure that changes, kept out of the announced advice.
 */
export function TestClock({ value, caption, title, message, note, ...dialProps }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const size = Math.min(Math.max(height * DIAL_HEIGHT_SHARE, MIN_DIAL_SIZE), MAX_DIAL_SIZE);

  return (
    <View style={styles.container}>
      <TestDial size={size} {...dialProps}>
        <Text
          variant="display"
          role="timer"
          isTabular
          style={size < MIN_DISPLAY_DIAL_SIZE ? styles.smallValue : null}
        >
          {value}
        </Text>
        <Text variant="overline" color="textSecondary">
          {caption}
        </Text>
      </TestDial>
      <View aria-live="polite" style={styles.advice}>
        <Text variant="subtitle" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {note ? <Pill tone="accent" label={note} style={styles.note} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  smallValue: { fontSize: 60, lineHeight: 66, letterSpacing: -2.5 },
  note: { alignSelf: 'center' },
  advice: { gap: spacing.xs, maxWidth: 320 },
}));
