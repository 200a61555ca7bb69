import { parseISO } from 'date-fns/parseISO';

/** The value at the top of every chart. Series are scaled to it before they are drawn. */
export const CHART_MAX_VALUE = 100;

const LINE_MIN_VALUE = 12;
const LINE_MAX_VALUE = 78;
// A week without activity keeps a stub, so that it reads as zero and not as missing.
const MIN_BAR_VALUE = 4;
const MAX_BAR_GAP = 20;
const BAR_GAP_SHARE = 0.26;

/** @typedef {{date: string, value: number}} ChartPoint `date` is a calendar date. */

/**
 * Scales a line's values between its own extremes. A range below `minRange` is centred instead of
 * stretched, so that noise does not look like a trend.
 * @param {number[]} values
 * @param {number} minRange
 */
export function scaleLineValues(values, minRange) {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  const range = Math.max(maximum - minimum, minRange);
  const baseline = (minimum + maximum - range) / 2;
  return values.map(
    value => LINE_MIN_VALUE + ((value - baseline) / range) * (LINE_MAX_VALUE - LINE_MIN_VALUE),
  );
}

/** Scales bars from zero to `maximum`. */
export function scaleBarValues(values, maximum) {
  return values.map(value =>
    Math.max(maximum && (value / maximum) * CHART_MAX_VALUE, MIN_BAR_VALUE),
  );
}

/**
 * Returns the x of each point in proportion to its date, or evenly if all share one date.
 * @param {ChartPoint[]} points At least two, oldest first.
 */
export function positionLinePoints(points, width, inset) {
  const times = points.map(point => parseISO(point.date).getTime());
  const timeRange = times.at(-1) - times[0];
  return times.map((time, index) => {
    const fraction = timeRange > 0 ? (time - times[0]) / timeRange : index / (times.length - 1);
    return inset + fraction * (width - 2 * inset);
  });
}

/** Divides `width` into equal bars and returns the x of their centres. */
export function positionBars(barCount, width) {
  const gap = Math.min((width / barCount) * BAR_GAP_SHARE, MAX_BAR_GAP);
  const barWidth = (width - gap * (barCount - 1)) / barCount;
  const centers = Array.from(
    { length: barCount },
    (_, index) => index * (barWidth + gap) + barWidth / 2,
  );
  return { barWidth, gap, centers };
}

/** Returns the index of the position nearest to `x`; the last one of several equal positions. */
export function findNearestIndex(positions, x) {
  const distances = positions.map(position => Math.abs(position - x));
  return distances.lastIndexOf(Math.min(...distances));
}
