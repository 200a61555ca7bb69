// GPS can measure a certified course this much too short.
const MIN_COVERED_RATIO = 0.97;

export function isRaceDistanceCovered(measuredM, raceDistanceM) {
  return measuredM >= raceDistanceM * MIN_COVERED_RATIO;
}
