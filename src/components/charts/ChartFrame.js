import { differenceInDays } from 'date-fns/differenceInDays';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { View } from 'react-native';
import { formatDate } from '../../format/time';
import { createThemedStyles } from '../../theme';
import { Text } from '../Text';
import { CHART_MAX_VALUE, findNearestIndex } from './geometry';

const MAX_DAYS_WITHOUT_YEAR = 180;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Turns off the library's axes, labels and scrolling, which ChartFrame replaces. */
export const BARE_CHART_PROPS = {
  maxValue: CHART_MAX_VALUE,
  hideAxesAndRules: true,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  yAxisExtraHeight: 0,
  xAxisThickness: 0,
  xAxisLabelsHeight: 0,
  endSpacing: 0,
  disableScroll: true,
};

/**
 * What both kinds of chart share: the measured width, the date axis, and selecting a point by
 * touch, by dragging or with a screen reader's adjust gesture.
 * @param {object} props
 * @param {import('./geometry').ChartPoint[]} props.points
 * @param {import('./useChartSelection').ChartSelection} props.selection
 * @param {string} props.summary The chart's text alternative.
 * @param {string} props.valueText The selected point, for screen readers.
 * @param {number} props.height
 * @param {(width: number) => number[]} props.getPositions The x of each point.
 * @param {(width: number) => import('react').ReactNode} props.children
 */
export function ChartFrame({
  points,
  selection,
  summary,
  valueText,
  height,
  getPositions,
  children,
}) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  const lastIndex = points.length - 1;
  const dayCount = differenceInDays(parseISO(points[lastIndex].date), parseISO(points[0].date));
  const dateStyle = dayCount > MAX_DAYS_WITHOUT_YEAR ? 'full' : 'dayMonth';

  function handleTouch({ nativeEvent }) {
    selection.select(findNearestIndex(getPositions(width), nativeEvent.locationX));
  }

  function handleAccessibilityAction({ nativeEvent }) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    selection.select(Math.min(Math.max(selection.index + step, 0), lastIndex));
  }

  return (
    <View style={styles.frame}>
      <View
        accessible
        // iOS enables the adjust gesture for this role, but not for role="slider".
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selection.index}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        // The scroll view took the gesture, so the touch was not meant as a selection.
        onResponderTerminate={selection.reset}
        style={{ height }}
      >
        <View aria-hidden style={styles.plot}>
          {width > 0 ? children(width) : null}
        </View>
      </View>
      <View aria-hidden style={styles.axis}>
        <Text variant="caption" color="textSecondary" style={styles.axisLabel}>
          {formatDate(points[0].date, dateStyle)}
        </Text>
        <Text variant="caption" color="textSecondary" align="right" style={styles.axisLabel}>
          {formatDate(points[lastIndex].date, dateStyle)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  frame: { gap: spacing.sm },
  plot: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
  axis: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  axisLabel: { flexShrink: 1 },
}));
