import { useState } from 'react';

/**
 * @typedef {object} ChartSelection
 * @property {number} index
 * @property {(index: number) => void} select
 * @property {() => void} reset Returns to the latest point.
 */

/**
 * Tracks the point that a chart's read-out shows: the latest, until the user picks another.
 * @returns {ChartSelection}
 */
export function useChartSelection(pointCount) {
  const [selectedIndex, setSelectedIndex] = useState(Infinity);
  return {
    index: Math.min(selectedIndex, pointCount - 1),
    select: setSelectedIndex,
    reset: () => setSelectedIndex(Infinity),
  };
}
