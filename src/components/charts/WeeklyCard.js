import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../format/number';
import { formatDate } from '../../format/time';
import { createThemedStyles } from '../../theme';
import { Card } from '../Card';
import { Stat } from '../Stat';
import { Text } from '../Text';
import { ChartPlaceholder, EmptyChartCard } from './ChartPlaceholder';
import { Explanation } from './Explanation';
import { summarizeSeries } from './summary';
import { TrendChart } from './TrendChart';
import { useChartSelection } from './useChartSelection';

/**
 * A weekly series with a read-out of its selected week, and its states for zero points and one.
 * @template {{startDate: string}} Week
 * @param {object} props Children go at the end of the card.
 * @param {string} props.label
 * @param {string} [props.unit]
 * @param {Week[]} props.weeks The last one is the current week.
 * @param {(week: Week) => number | undefined} props.getValue A week without a value has no point.
 * @param {(value: number) => string} [props.formatValue]
 * @param {(week: Week) => string | undefined} [props.getDetail] A second line of the read-out.
 * @param {string} [props.explanation]
 * @param {string} props.emptyMessage Shown when no week has a value above zero.
 * @param {import('react').ComponentType} [props.chart] TrendChart or WeeklyBarChart.
 * @param {object} [props.chartProps]
 */
export function WeeklyCard({
  label,
  unit,
  weeks,
  getValue,
  formatValue = formatNumber,
  getDetail,
  explanation,
  emptyMessage,
  chart: Chart = TrendChart,
  chartProps,
  children,
}) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const points = weeks
    .map(week => ({ week, date: week.startDate, value: getValue(week) }))
    .filter(point => point.value !== undefined);
  const selection = useChartSelection(points.length);

  const hasData = [...points.map(point => point.value), ...(chartProps?.targets ?? [])].some(
    Boolean,
  );
  if (!hasData) {
    return (
      <EmptyChartCard label={label} message={emptyMessage}>
        {children}
      </EmptyChartCard>
    );
  }

  const { week, value } = points[selection.index];
  const weekName =
    week === weeks.at(-1) ? t('thisWeek') : t('weekOf', { date: formatDate(week.startDate) });
  const detail = getDetail?.(week);
  const formatWithUnit = amount => [formatValue(amount), unit].join(' ').trim();

  return (
    <Card>
      <View style={styles.header}>
        <Stat label={label} unit={unit} value={formatValue(value)} style={styles.stat} />
        <View style={styles.readout}>
          <Text variant="captionStrong">{weekName}</Text>
          {detail ? (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {points.length > 1 ? (
        <Chart
          points={points}
          selection={selection}
          summary={summarizeSeries(label, points, formatWithUnit)}
          valueText={[weekName, formatWithUnit(value), detail].filter(Boolean).join(', ')}
          {...chartProps}
        />
      ) : (
        <ChartPlaceholder hasFirstPoint message={t('chart.onePoint')} />
      )}
      {explanation ? <Explanation text={explanation} /> : null}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ isLargeText, spacing }) => ({
  header: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.sm },
  stat: { flexBasis: 'auto', flexShrink: 1 },
  readout: { alignItems: isLargeText ? 'flex-start' : 'flex-end' },
}));
