import { createStandInServices } from '.';
import { buildStreetTrack } from './streetGrid';

const POINT = { latitude: 38.7, longitude: -9.1 };

test('a replay stamps each fix with its exact offset, however far the clock advances', () => {
  const { clock, location } = createStandInServices({ startMs: 0 });
  const timestamps = [];
  location.watch(fix => timestamps.push(fix.timestampMs));
  location.replay({ fixes: [10, 11, 13.5].map(offsetSec => ({ ...POINT, offsetSec })) });
  clock.advance(60_000);
  expect(timestamps).toEqual([0, 1000, 3500]);
});

test('skipping time fires an overdue interval once', () => {
  const { clock } = createStandInServices();
  const callback = jest.fn();
  clock.startInterval(callback, 1000);
  clock.skip(60_000);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('setting the wall clock back leaves the monotonic time unchanged', () => {
  const { clock } = createStandInServices({ startMs: 5000 });
  clock.advance(1000);
  clock.setNow(0);
  expect([clock.now(), clock.getMonotonicMs()]).toEqual([0, 1000]);
});

test('steps from a phone and a watch are not added together', async () => {
  const { health } = createStandInServices();
  health.setPermission('granted');
  health.setActivityRecords([
    { atMs: 0, steps: 4800, source: 'phone' },
    { atMs: 0, steps: 5000, source: 'watch' },
  ]);
  expect(await health.readTotals({ fromMs: 0, toMs: 1 })).toEqual({ steps: 5000 });
});

test('restore finds a lifetime purchase on a new device', async () => {
  expect((await createStandInServices().billing.restore()).planId).toBe('lifetime');
});

test('ten blocks of 150 m at 18 km/h take 300 seconds', () => {
  // prettier-ignore
  const { fixes } = buildStreetTrack([[0, 0], [5, 0], [5, 5]], 18);
  expect(fixes.at(-1).offsetSec).toBe(300);
});
