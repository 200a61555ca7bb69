import { useId } from 'react';
import { StyleSheet } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';
import { Text } from '../Text';
import { BARE_CHART_PROPS, ChartFrame } from './ChartFrame';
import { CHART_MAX_VALUE, positionLinePoints, scaleLineValues } from './geometry';

const HEIGHT = 116;
const LABEL_WIDTH = 32;
const LABEL_GAP = 9;
const POINT_INSET = LABEL_WIDTH / 2;
const POINT_RADIUS = 4;
const SELECTED_POINT_RADIUS = 7;
const MAX_MARKED_POINT_COUNT = 14;

function renderGradient(id, color) {
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
      <Stop offset="0" stopColor={color} stopOpacity={0.35} />
      <Stop offset="1" stopColor={color} stopOpacity={0} />
    </LinearGradient>
  );
}

/** Leaves out a label that would overlap the next one. */
function PointLabels({ labels, positions, scaledValues }) {
  return labels.map((label, index) => {
    const hasRoom = (positions[index + 1] ?? Infinity) - positions[index] >= LABEL_WIDTH;
    const left = positions[index] - LABEL_WIDTH / 2;
    const bottom = (scaledValues[index] / CHART_MAX_VALUE) * HEIGHT + LABEL_GAP;
    return hasRoom ? (
      <Text key={index} variant="micro" align="center" style={[styles.label, { left, bottom }]}>
        {label}
      </Text>
    ) : null;
  });
}

/**
 * A line over a fading area, for two or more points.
 * @param {object} props Other props go to ChartFrame.
 * @param {number} props.minRange The smallest change that fills the chart's height.
 * @param {string[]} [props.labels] Up to four characters above each point.
 * @param {string} [props.color]
 */
export function TrendChart({ minRange, labels = [], color, ...frameProps }) {
  const { colors } = useTheme();
  // The library gives every chart's gradient the same id, so charts would share one colour.
  const gradientId = useId().replace(/\W/g, '');
  const { points, selection } = frameProps;

  const lineColor = color ?? colors.accentText;
  const getPositions = width => positionLinePoints(points, width, POINT_INSET);
  const scaledValues = scaleLineValues(
    points.map(point => point.value),
    minRange,
  );

  function renderPlot(width) {
    const positions = getPositions(width);
    const data = scaledValues.map((value, index) => {
      const isSelected = index === selection.index;
      return {
        value,
        spacing: (positions[index + 1] ?? width) - positions[index],
        hideDataPoint: !isSelected && points.length > MAX_MARKED_POINT_COUNT,
        dataPointRadius: isSelected ? SELECTED_POINT_RADIUS : POINT_RADIUS,
        dataPointColor: isSelected ? colors.text : lineColor,
      };
    });
    // The library closes the area at `spacing` times the gap count, whatever each point's spacing.
    const meanSpacing = (width - 2 * POINT_INSET) / (points.length - 1);
    return (
      <>
        <LineChart
          {...BARE_CHART_PROPS}
          areaChart
          data={data}
          width={width}
          height={HEIGHT}
          initialSpacing={POINT_INSET}
          spacing={meanSpacing}
          thickness={3}
          color={lineColor}
          areaGradientId={gradientId}
          areaGradientComponent={() => renderGradient(gradientId, lineColor)}
        />
        <PointLabels labels={labels} positions={positions} scaledValues={scaledValues} />
      </>
    );
  }

  return (
    <ChartFrame height={HEIGHT} getPositions={getPositions} {...frameProps}>
      {renderPlot}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', width: LABEL_WIDTH } });
