import { readFileSync } from 'node:fs';
import { createLiveTrack } from './liveTrack';

const VECTORS = readFileSync('server/internal/track/testdata/vectors.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map(line => JSON.parse(line));
const METERS_PER_DEGREE = 111195.08;

function replayVector({ offsetMs, latitude, longitude, accuracyM, pausesMs }) {
  const track = createLiveTrack();
  track.replayFixes(
    offsetMs.map((_, index) => ({
      offsetMs: offsetMs[index],
      latitude: latitude[index],
      longitude: longitude[index],
      accuracyM: accuracyM[index],
    })),
    pausesMs.map(([startOffsetMs, endOffsetMs]) => ({ startOffsetMs, endOffsetMs })),
  );
  return track;
}

/** @param {(second: number) => [number, number]} getPositionM East and north of the start. */
function recordTrack(durationSec, getPositionM) {
  const track = createLiveTrack();
  for (let second = 0; second <= durationSec; second += 1) {
    const [eastM, northM] = getPositionM(second);
    const [latitude, longitude] = [northM / METERS_PER_DEGREE, 1 + eastM / METERS_PER_DEGREE];
    track.addFix({ offsetMs: second * 1000, latitude, longitude, accuracyM: 5 });
  }
  return track;
}

describe.each(VECTORS)('the server’s test vector "$name"', vector => {
  test('has the same distance', () => {
    expect(replayVector(vector).getDistanceM()).toBeCloseTo(vector.expectedDistanceM, 2);
  });

  test('has the same cells', () => {
    expect(replayVector(vector).getCapturedCells()).toEqual(vector.expectedCells);
  });
});

test('the pace reflects a change of speed after 25 s', () => {
  const track = recordTrack(85, second => [
    0,
    second <= 60 ? second * 2.5 : 150 + (second - 60) * 4,
  ]);

  expect(track.getPaceSecPerKm()).toBe(250);
});

test('the pace is undefined at a standstill', () => {
  const track = recordTrack(130, second => [0, Math.min(second, 60) * 3]);

  expect(track.getPaceSecPerKm()).toBeUndefined();
});

test('the route of a winding four-hour run has at most 300 vertices and keeps its start', () => {
  const route = recordTrack(4 * 3600, second => [
    80 * Math.sin(second / 40),
    second * 2.5,
  ]).getRoute();

  expect(route.length).toBeLessThanOrEqual(300);
  expect(route[0]).toEqual({ latitude: 0, longitude: 1 });
});

test('a replayed track measures the current block from its start', () => {
  const fixes = Array.from({ length: 201 }, (_, second) => ({
    offsetMs: second * 1000,
    latitude: 38 + (second * 4) / METERS_PER_DEGREE,
    longitude: -9,
    accuracyM: 5,
  }));
  const track = createLiveTrack();

  track.replayFixes(fixes, [], 50000);

  expect(track.getBlockDistanceM()).toBeCloseTo(600, 0);
});
