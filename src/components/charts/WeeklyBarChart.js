import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useTheme, withOpacity } from '../../theme';
import { BARE_CHART_PROPS, ChartFrame } from './ChartFrame';
import { positionBars, scaleBarValues } from './geometry';

const HEIGHT = 88;
const MAX_BAR_RADIUS = 7;

function Bars({ values, getColor, width }) {
  const { barWidth, gap } = positionBars(values.length, width);
  return (
    <View style={StyleSheet.absoluteFill}>
      <BarChart
        {...BARE_CHART_PROPS}
        disablePress
        data={values.map((value, index) => ({ value, frontColor: getColor(index) }))}
        width={width}
        height={HEIGHT}
        initialSpacing={0}
        spacing={gap}
        barWidth={barWidth}
        barBorderRadius={Math.min(barWidth / 2, MAX_BAR_RADIUS)}
      />
    </View>
  );
}

/**
 * One bar a week, with the selected week in full colour.
 * @param {object} props Other props go to ChartFrame.
 * @param {number[]} [props.targets] Drawn as grey bars behind the values.
 * @param {string} [props.color] A six-digit theme colour.
 */
export function WeeklyBarChart({ targets, color, ...frameProps }) {
  const { colors } = useTheme();
  const { points, selection } = frameProps;

  const barColor = color ?? colors.accentText;
  const values = points.map(point => point.value);
  const maximum = Math.max(...values, ...(targets ?? []));
  // In front of a target, a bar needs more colour to stand out from it.
  const opacity = targets ? 0.55 : 0.35;
  const getColor = index => (index === selection.index ? barColor : withOpacity(barColor, opacity));

  return (
    <ChartFrame
      height={HEIGHT}
      getPositions={width => positionBars(points.length, width).centers}
      {...frameProps}
    >
      {width => (
        <>
          {targets ? (
            <Bars
              values={scaleBarValues(targets, maximum)}
              getColor={() => colors.track}
              width={width}
            />
          ) : null}
          <Bars values={scaleBarValues(values, maximum)} getColor={getColor} width={width} />
        </>
      )}
    </ChartFrame>
  );
}
