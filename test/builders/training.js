export const TEST_ID = '7e570000-0000-4000-8000-000000000001';

const ZONE_RANGES = [
  { effort: 'easy', minPctMas: 60, maxPctMas: 70, heartRate: { minBpm: 134, maxBpm: 147 } },
  { effort: 'tempo', minPctMas: 80, maxPctMas: 85, heartRate: { minBpm: 159, maxBpm: 165 } },
  { effort: 'threshold', minPctMas: 90, maxPctMas: 90, heartRate: { minBpm: 166, maxBpm: 172 } },
  { effort: 'intervals', minPctMas: 100, maxPctMas: 110 },
];

function buildPaceRange({ minPctMas, maxPctMas }, masKmh) {
  const getPaceSecPerKm = percent => 3600 / ((masKmh * percent) / 100);
  return { slowSecPerKm: getPaceSecPerKm(minPctMas), fastSecPerKm: getPaceSecPerKm(maxPctMas) };
}

export function buildZones(masKmh = 13.2, previousMasKmh = undefined) {
  return ZONE_RANGES.map(zone => ({
    ...zone,
    pace: buildPaceRange(zone, masKmh),
    previousPace: previousMasKmh && buildPaceRange(zone, previousMasKmh),
  }));
}

export function buildPredictions() {
  return [
    { distance: '5k', distanceM: 5000, timeSec: 1516, fastSec: 1492, slowSec: 1542 },
    { distance: '10k', distanceM: 10000, timeSec: 3210, fastSec: 3135, slowSec: 3305 },
    { distance: '21k', distanceM: 21097.5, timeSec: 7280, fastSec: 7003, slowSec: 7612 },
    { distance: '42k', distanceM: 42195, timeSec: 15640, fastSec: 14810, slowSec: 16625 },
  ];
}

export function buildAssessment(overrides) {
  return {
    distance: '10k',
    targetTimeSec: 3120,
    verdict: 'realistic',
    currentSec: 3210,
    projectedSec: 3075,
    isDateTooNear: false,
    ...overrides,
  };
}

export function buildTestSummary(overrides) {
  const id = '7e570000-0000-4000-8000-000000000000';
  return { id, type: '6min', takenOn: '2026-12-12', masKmh: 12.8, ...overrides };
}

/** @returns {import('../../src/data/generated/schema').FitnessTest} A first test, not yet saved. */
export function buildFitnessTest(overrides) {
  return {
    id: TEST_ID,
    type: '6min',
    status: 'running',
    takenAt: '2027-01-13T09:40:00Z',
    distanceM: 1320,
    masKmh: 13.2,
    vo2max: 46.2,
    avgHr: 178,
    accurateFixPercent: 100,
    requiresConfirmation: false,
    zones: buildZones(),
    predictions: buildPredictions(),
    assessment: buildAssessment(),
    ...overrides,
  };
}

export function buildRetest(overrides) {
  const previousTest = overrides?.previousTest ?? buildTestSummary();
  const zones = buildZones(13.2, previousTest.masKmh);
  return buildFitnessTest({ previousTest, zones, ...overrides });
}

export function buildInvalidTest(invalidReason, overrides) {
  return buildFitnessTest({
    status: 'discarded',
    invalidReason,
    zones: [],
    predictions: [],
    assessment: undefined,
    ...overrides,
  });
}

export function buildEligibility(overrides) {
  const warmUp = [
    { kind: 'mobility', role: 'warmUp', durationSec: 150, exercises: [] },
    { kind: 'run', role: 'warmUp', effort: 'easy', durationSec: 570 },
  ];
  return { isEligible: !overrides?.reason, hasPlan: false, warmUp, ...overrides };
}
