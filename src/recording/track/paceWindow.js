const WINDOW_MS = 20000;
const MIN_WINDOW_MS = 5000;
const MIN_SPEED_MPS = 0.5;

/** A steady pace: the average since the latest mark that is at least 20 s old. */
export function createPaceWindow() {
  let marks = [];

  return {
    /** @param {import('./odometer').Mark} mark */
    addMark(mark) {
      marks.push(mark);
      while (marks.length > 1 && mark.offsetMs - marks[1].offsetMs >= WINDOW_MS) {
        marks.shift();
      }
    },
    /** Forgets the past, so that the pace of a new block is not mixed with the previous one's. */
    reset() {
      marks = [];
    },
    /** @returns {number | undefined} Undefined at a standstill and in the first seconds. */
    getPaceSecPerKm(offsetMs, distanceM) {
      const [origin] = marks;
      if (!origin || offsetMs - origin.offsetMs < MIN_WINDOW_MS) {
        return undefined;
      }
      const speedMps = ((distanceM - origin.distanceM) * 1000) / (offsetMs - origin.offsetMs);
      return speedMps < MIN_SPEED_MPS ? undefined : Math.round(1000 / speedMps);
    },
  };
}
