import { createCellDwell } from './cellDwell';
import { createOdometer } from './odometer';
import { createOutlierFilter } from './outlierFilter';
import { createPaceWindow } from './paceWindow';
import { createRouteLine } from './routeLine';

const MAX_ACCURACY_M = 25;

/**
 * @typedef {import('./geometry').TimedCoordinate & {accuracyM: number}} RecordedFix
 * @typedef {{startOffsetMs: number, endOffsetMs: number}} Interval
 */

/** Receivers report (0, 0) or a negative accuracy when they have no position. */
export function isAccurateFix({ latitude, longitude, accuracyM }, limitM = MAX_ACCURACY_M) {
  return (latitude !== 0 || longitude !== 0) && accuracyM >= 0 && accuracyM <= limitM;
}

/**
 * Measures a track as its fixes arrive, in constant time a fix. The distance and the cells are
 * those that server/internal/track computes from the same fixes.
 */
export function createLiveTrack() {
  const cellDwell = createCellDwell();
  const routeLine = createRouteLine();
  const paceWindow = createPaceWindow();
  const odometer = createOdometer(mark => {
    routeLine.addCoordinate(mark);
    paceWindow.addMark(mark);
  });
  let filter = createOutlierFilter(addPoint);
  let latestOffsetMs = 0;
  let blockOriginM = 0;

  function addPoint(point) {
    latestOffsetMs = point.offsetMs;
    if (!point.isConnected) {
      paceWindow.reset();
    }
    odometer.addPoint(point);
    cellDwell.addPoint(point);
  }

  /** @param {RecordedFix} fix Later than the previous one. */
  function addFix(fix) {
    if (isAccurateFix(fix)) {
      filter.addFix(fix);
    }
  }

  /** Disconnects the next fix from the last one, as a pause requires. */
  function endSection() {
    filter = createOutlierFilter(addPoint);
    paceWindow.reset();
  }

  /** Measures the pace and the block's distance from here on. */
  function startBlock() {
    paceWindow.reset();
    blockOriginM = odometer.getTotalM();
  }

  /**
   * @param {RecordedFix[]} fixes In time order, none of them inside an excluded interval.
   * @param {Interval[]} excluded
   * @param {number} [blockStartOffsetMs] The start of the current block.
   */
  function replayFixes(fixes, excluded, blockStartOffsetMs = 0) {
    const breaksMs = excluded.map(interval => interval.startOffsetMs).sort((a, b) => b - a);
    for (const fix of fixes) {
      while (breaksMs.at(-1) < fix.offsetMs) {
        breaksMs.pop();
        endSection();
      }
      addFix(fix);
      if (fix.offsetMs <= blockStartOffsetMs) {
        blockOriginM = odometer.getTotalM();
      }
    }
  }

  return {
    addFix,
    endSection,
    replayFixes,
    startBlock,
    getDistanceM: odometer.getTotalM,
    getBlockDistanceM: () => odometer.getTotalM() - blockOriginM,
    getPaceSecPerKm: () => paceWindow.getPaceSecPerKm(latestOffsetMs, odometer.getTotalM()),
    getRoute: routeLine.getVertices,
    getCapturedCells: cellDwell.getCapturedCells,
  };
}
