import { randomUUID } from 'node:crypto';
import { cellToLatLng, gridPathCells, gridRing, latLngToCell } from 'h3-js';
import { findText, pressButton } from './support/controls.mjs';
import { DAY_MS, expect, test } from './support/fixtures.mjs';

const METERS_PER_DEGREE = 111195.08;
const START = { latitude: 38.7369, longitude: -9.1427 };
const FIRST_CELL = latLngToCell(START.latitude, START.longitude, 9);
// The first cell of a ring is one of its corners, so the path to it is a straight line.
const FIVE_CELLS = gridPathCells(FIRST_CELL, gridRing(FIRST_CELL, 4)[0]);

/** From the center of the first of FIVE_CELLS to the center of the last, in seven minutes. */
function buildFiveCellFixes() {
  const [from, to] = [FIVE_CELLS[0], FIVE_CELLS.at(-1)].map(cell => cellToLatLng(cell));
  return Array.from({ length: 421 }, (_, offsetSec) => ({
    offsetSec,
    latitude: from[0] + ((to[0] - from[0]) * offsetSec) / 420,
    longitude: from[1] + ((to[1] - from[1]) * offsetSec) / 420,
  }));
}

/** @param {[number, number][]} legs The duration in seconds and the speed in km/h of each. */
function buildNorthboundFixes(legs) {
  const speedsKmh = legs.flatMap(([durationSec, speedKmh]) => Array(durationSec).fill(speedKmh));
  let { latitude } = START;
  return [0, ...speedsKmh].map((speedKmh, offsetSec) => {
    latitude += speedKmh / 3.6 / METERS_PER_DEGREE;
    return { ...START, offsetSec, latitude };
  });
}

const advancePhoneClock = (page, durationSec) =>
  page.evaluate(durationMs => window.standIns.clock.advance(durationMs), durationSec * 1000);

const setOnline = (page, isOnline) =>
  page.evaluate(value => window.standIns.network.setOnline(value), isOnline);

/** Presses Start at `position`, and freezes the phone's clock so that only the test moves it. */
async function startWorkout(page, position) {
  await page.evaluate(fix => {
    window.standIns.clock.setSpeed(0);
    window.standIns.location.standAt(fix);
  }, position);
  await expect(async () => {
    await advancePhoneClock(page, 1);
    await expect(findText(page, 'GPS good')).toBeVisible({ timeout: 500 });
  }).toPass();
  await pressButton(page, /^Start$/);
  await expect(findText(page, 'Get ready')).toBeVisible();
  await advancePhoneClock(page, 3);
}

function replayFixes(page, fixes) {
  return page.evaluate(
    track => {
      window.standIns.location.replay(track);
      window.standIns.clock.advance((track.fixes.length - 1) * 1000);
    },
    { fixes },
  );
}

async function recordFreeRun(page, fixes) {
  await pressButton(page, 'Free run');
  await startWorkout(page, fixes[0]);
  await replayFixes(page, fixes);
}

async function finishWorkout(page) {
  await pressButton(page, /^Finish$/);
  await pressButton(page, 'Finish and save');
}

async function readTerritory(server, runner) {
  const { expiryDays } = await server.sendRequest('GET', '/territory', { runner });
  const { standing } = await server.sendRequest('GET', '/ranking', { runner });
  return { cells: expiryDays.flatMap(day => day.h3Indexes).sort(), points: standing.points };
}

const FIVE_CELL_TERRITORY = { cells: [...FIVE_CELLS].sort(), points: 50 };

test('acceptance 6: a run through 5 neutral cells makes them mine and adds 50 points', async ({
  server,
  openPhone,
}) => {
  const runner = await server.createRunner();
  const page = await openPhone(runner);

  await recordFreeRun(page, buildFiveCellFixes());
  await expect(findText(page, '5 cells')).toBeVisible();
  await finishWorkout(page);

  await expect(findText(page, '+50 season points')).toBeVisible();
  await pressButton(page, 'See your cells on the map');
  await expect(findText(page, '5 mine')).toBeVisible();
  expect(await readTerritory(server, runner)).toEqual(FIVE_CELL_TERRITORY);
});

test('acceptance 9: an offline run is saved locally and captures its cells once online', async ({
  server,
  openPhone,
}) => {
  const runner = await server.createRunner();
  const page = await openPhone(runner);
  await page.getByRole('button', { name: 'Free run' }).waitFor();
  await setOnline(page, false);

  await recordFreeRun(page, buildFiveCellFixes());
  await finishWorkout(page);
  await expect(findText(page, 'Saved on this phone')).toBeVisible();
  expect(await readTerritory(server, runner)).toEqual({ cells: [], points: 0 });
  await setOnline(page, true);

  await expect(findText(page, '+50 season points')).toBeVisible();
  expect(await readTerritory(server, runner)).toEqual(FIVE_CELL_TERRITORY);
});

test('acceptance 10: a run with 2 minutes at 40 km/h is invalid and captures nothing', async ({
  server,
  openPhone,
}) => {
  const runner = await server.createRunner();
  const page = await openPhone(runner);

  await recordFreeRun(
    page,
    buildNorthboundFixes([
      [180, 12],
      [120, 40],
      [180, 12],
    ]),
  );
  await finishWorkout(page);

  await expect(findText(page, 'This workout doesn’t count')).toBeVisible();
  const { items } = await server.sendRequest('GET', '/workouts', { runner });
  expect(items).toMatchObject([{ status: 'invalid', xpEarned: 0 }]);
  expect(await readTerritory(server, runner)).toEqual({ cells: [], points: 0 });
});

test('a run resumed after a restart arrives as one workout', async ({ server, openPhone }) => {
  const runner = await server.createRunner();
  const page = await openPhone(runner);
  const fixes = buildNorthboundFixes([[600, 12]]);
  await recordFreeRun(page, fixes.slice(0, 301));

  await page.reload();
  await expect(findText(page, 'Your workout was interrupted')).toBeVisible();
  await page.evaluate(() => window.standIns.clock.setSpeed(0));
  await pressButton(page, 'Resume');
  await replayFixes(page, fixes.slice(300));
  await finishWorkout(page);

  await expect(findText(page, /season points/)).toBeVisible();
  const { items } = await server.sendRequest('GET', '/workouts', { runner });
  expect(items).toHaveLength(1);
  expect(items[0].durationSec).toBeGreaterThanOrEqual(595);
  expect(Math.abs(items[0].distanceM - 2000)).toBeLessThanOrEqual(17);
});

test('a keep-alive route ticks its cells off and saves them', async ({ server, openPhone }) => {
  const runner = await server.createRunner();
  const firstPhone = await openPhone(runner);
  await recordFreeRun(firstPhone, buildFiveCellFixes());
  await finishWorkout(firstPhone);
  await expect(findText(firstPhone, '+50 season points')).toBeVisible();
  await server.advanceClock(12 * DAY_MS);

  const page = await openPhone(runner);
  const fixes = buildFiveCellFixes();
  await recordFreeRun(page, fixes.slice(0, 211));
  await expect(findText(page, '3 of 5 saved')).toBeVisible();
  await replayFixes(page, fixes.slice(210));
  await expect(findText(page, '5 of 5 saved')).toBeVisible();
  await finishWorkout(page);

  await expect(page.getByLabel('5 saved', { exact: true })).toBeVisible();
});

/** Saves a 6-minute test of 1,200 m and moves the server to noon of the first hybrid session. */
async function advanceToHybridSession(server, runner) {
  const now = new Date(await server.getNowMs()).toISOString();
  const testFixes = buildNorthboundFixes([[360, 12]]);
  const fixes = {
    offsetMs: testFixes.map(fix => fix.offsetSec * 1000),
    latitude: testFixes.map(fix => fix.latitude),
    longitude: testFixes.map(fix => fix.longitude),
    accuracyM: testFixes.map(() => 5),
  };
  const testPath = `/tests/${randomUUID()}`;
  await server.sendRequest('PUT', testPath, {
    body: { type: '6min', endedAt: now, sentAt: now, fixes },
    runner,
  });
  await server.sendRequest('POST', `${testPath}/save`, { body: {}, runner });

  const { today, sessions } = await server.sendRequest('GET', '/plans/current', { runner });
  const isHybrid = ({ runSec, blocks }) =>
    runSec > 0 && blocks.some(block => block.kind === 'strength');
  const { id, scheduledDate } = sessions.find(
    session => session.scheduledDate > today && isHybrid(session),
  );
  await server.advanceClock(Date.parse(`${scheduledDate}T12:00:00Z`) - Date.parse(now));
  return id;
}

/** Each hold follows 5 s of preparation. */
function sumGuidedSec({ exercises }) {
  return exercises.reduce(
    (total, { sets, holdSec, isPerSide }) => total + sets * (isPerSide ? 2 : 1) * (5 + holdSec),
    0,
  );
}

async function performStrengthBlock(page, { exercises }) {
  for (const exercise of exercises.flatMap(each => Array(each.sets).fill(each))) {
    await pressButton(page, exercise.holdSec ? 'Start hold' : 'Set done');
    const holdSec = exercise.holdSec ? sumGuidedSec({ exercises: [{ ...exercise, sets: 1 }] }) : 0;
    await advancePhoneClock(page, holdSec + exercise.restSec);
  }
}

test('a hybrid session flows through mobility, run, strength and stretching', async ({
  server,
  openPhone,
}) => {
  const runner = await server.createRunner();
  const sessionId = await advanceToHybridSession(server, runner);
  const readSession = () => server.sendRequest('GET', `/sessions/${sessionId}`, { runner });
  const page = await openPhone(runner);
  await pressButton(page, 'Start session');
  const { blocks, runSec } = await readSession();
  const strengthBlock = blocks.find(block => block.kind === 'strength');
  await startWorkout(page, START);

  await expect(findText(page, /Loosen up · 1 of/)).toBeVisible();
  await advancePhoneClock(page, sumGuidedSec(blocks[0]));
  await replayFixes(page, buildNorthboundFixes([[runSec, 7.8]]));
  await pressButton(page, 'Start strength');
  await performStrengthBlock(page, strengthBlock);
  await expect(findText(page, /Stretch · \d of/)).toBeVisible();
  await advancePhoneClock(page, sumGuidedSec(blocks.at(-1)));

  await expect(findText(page, 'Session done')).toBeVisible();
  const { status, workoutId } = await readSession();
  const workout = await server.sendRequest('GET', `/workouts/${workoutId}`, { runner });
  expect(status).toBe('done');
  expect(workout.runDurationSec).toBe(runSec);
  expect(workout.paceSecPerKm).toBeCloseTo(3600 / 7.8, 0);
  expect(workout.sets.map(set => set.isDone)).not.toContain(false);
  expect(workout.xpEarned).toBe(Math.floor(workout.distanceM / 100) + 50);
});
