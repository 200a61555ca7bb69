import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

const EFFORT_BY_TONE = {
  recovery: 0.24,
  mobility: 0.42,
  easy: 0.58,
  tempo: 0.74,
  threshold: 0.87,
  intervals: 1,
  strength: 1,
};
const DENSE_BAR_COUNT = 16;

/**
 * @typedef {object} WorkoutBar
 * @property {keyof typeof EFFORT_BY_TONE} tone
 * @property {number} durationSec
 */

/**
 * A workout as bars: width is time and height is effort.
 * @param {object} props
 * @param {WorkoutBar[]} props.bars
 * @param {number} [props.height]
 * @param {number} [props.activeIndex] The bars after this one are dimmed.
 * @param {string} [props.label] A text summary; without one the drawing is decorative.
 */
export function WorkoutBars({ bars, height = 52, activeIndex = bars.length, label, style }) {
  const { colors } = useTheme();
  const isDense = bars.length > DENSE_BAR_COUNT || height < 28;
  const accessibilityProps = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };

  return (
    <View
      style={[styles.row, isDense && styles.denseRow, { height }, style]}
      {...accessibilityProps}
    >
      {bars.map((bar, index) => (
        <View
          key={index}
          style={[
            {
              flex: bar.durationSec,
              height: Math.max(5, height * EFFORT_BY_TONE[bar.tone]),
              borderRadius: Math.min(7, height / 7),
              backgroundColor: colors.blocks[bar.tone],
            },
            index > activeIndex && styles.upcomingBar,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, overflow: 'hidden' },
  denseRow: { gap: 1 },
  upcomingBar: { opacity: 0.35 },
});
