import { formatDate } from '../../format/time';
import { i18n } from '../../i18n';

/**
 * Describes a series in words: its ends and its highest value.
 * @param {string} label
 * @param {import('./geometry').ChartPoint[]} points
 * @param {(value: number) => string} formatValue
 */
export function summarizeSeries(label, points, formatValue) {
  const [first, last] = [points[0], points.at(-1)];
  return i18n.t('progress:chart.summary', {
    label,
    firstValue: formatValue(first.value),
    firstDate: formatDate(first.date),
    lastValue: formatValue(last.value),
    lastDate: formatDate(last.date),
    highestValue: formatValue(Math.max(...points.map(point => point.value))),
  });
}
