import { chooseOption, findText, pressButton } from './support/controls.mjs';
import { DAY_MS, expect, test } from './support/fixtures.mjs';

const METERS_PER_DEGREE = 111195.08;
const START = { latitude: 38.7369, longitude: -9.1427 };
const COUNTDOWN_SEC = 3;

/** Opens the test from Home, and runs due north at an even speed until it stops by itself. */
async function runTest(page, { minutes, distanceM }) {
  await pressButton(page, 'Get my plan');
  await chooseOption(page, `${minutes} minutes`);
  await pressButton(page, 'Continue to the test');
  await page.evaluate(start => window.standIns.location.standAt(start), START);
  await expect(findText(page, 'GPS good')).toBeVisible();

  await page.evaluate(() => {
    window.standIns.clock.setSpeed(0);
    window.standIns.location.loseSignal();
  });
  await pressButton(page, 'Start the test');
  const durationSec = minutes * 60;
  const fixes = Array.from({ length: durationSec + 1 }, (_, offsetSec) => ({
    ...START,
    offsetSec,
    latitude: START.latitude + (distanceM * offsetSec) / durationSec / METERS_PER_DEGREE,
  }));
  await page.evaluate(
    ([track, countdownSec]) => {
      const { clock, location } = window.standIns;
      clock.advance(countdownSec * 1000);
      location.replay(track);
      clock.advance(track.fixes.length * 1000);
      clock.setSpeed(1);
    },
    [{ fixes }, COUNTDOWN_SEC],
  );
}

async function openPhoneForNewRunner({ server, openPhone }, runnerOptions) {
  const runner = await server.createRunner(runnerOptions);
  return { runner, page: await openPhone(runner) };
}

/** Moves the server's clock to noon on the session's date and uploads it as a treadmill run. */
async function performSession(server, runner, session) {
  const endedAt = new Date(`${session.scheduledDate}T12:00:00Z`);
  await server.advanceClock(endedAt - (await server.getNowMs()));
  const body = {
    source: 'treadmill',
    sessionId: session.id,
    endedAt,
    sentAt: endedAt,
    elapsedMs: session.durationSec * 1000,
    distanceM: session.distanceM,
  };
  await server.sendRequest('PUT', `/workouts/${crypto.randomUUID()}`, { runner, body });
}

test('acceptance 3: a 6-minute test of 1,500 m shows MAS 15.0 and VO₂max 52.5', async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhoneForNewRunner({ server, openPhone });

  await runTest(page, { minutes: 6, distanceM: 1500 });

  await expect(page.getByLabel('Maximal aerobic speed: 15.0 km/h')).toBeVisible();
  await expect(findText(page, '52.5', { exact: true })).toBeVisible();
  await expect(findText(page, '1,500', { exact: true })).toBeVisible();
});

test('acceptance 4: a 5-minute test of 1,000 m shows MAS 12.0', async ({ server, openPhone }) => {
  const { page } = await openPhoneForNewRunner({ server, openPhone });

  await runTest(page, { minutes: 5, distanceM: 1000 });

  await expect(page.getByLabel('Maximal aerobic speed: 12.0 km/h')).toBeVisible();
});

test('acceptance 11: 80% of sessions done raises the next month’s run volume by 10%', async ({
  server,
  openPhone,
}) => {
  const { runner, page } = await openPhoneForNewRunner({ server, openPhone }, { isPremium: true });
  const getPlan = () => server.sendRequest('GET', '/plans/current', { runner });
  await runTest(page, { minutes: 6, distanceM: 1200 });
  await pressButton(page, 'Save result');
  await expect(findText(page, /^Month 1 · /)).toBeVisible();
  const firstPlan = await getPlan();
  const sessions = firstPlan.sessions.filter(
    session => !session.isOptional && session.type !== 'test',
  );

  // A month has 12 to 14 sessions, so this is the first count that reaches 80%.
  for (const session of sessions.slice(0, Math.ceil(firstPlan.plannedCount * 0.8))) {
    await performSession(server, runner, session);
  }
  const anniversaryMs = Date.parse(`${firstPlan.endDate}T12:00:00Z`) + DAY_MS;
  await server.advanceClock(anniversaryMs - (await server.getNowMs()));
  await server.runJobs();

  const nextPage = await openPhone(runner);
  await pressButton(nextPage, 'Your month in review');
  await expect(nextPage.getByLabel('Running a week, min: from 120 to 132')).toBeVisible();
  expect(await getPlan()).toMatchObject({ monthIndex: 2, weeklyRunSec: 132 * 60 });
});

test('a test taken offline survives a restart and becomes a plan', async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhoneForNewRunner({ server, openPhone });
  await pressButton(page, 'Get my plan');
  await expect(findText(page, 'Find your paces')).toBeVisible();
  await pressButton(page, 'Close');
  await page.evaluate(() => window.standIns.network.setOnline(false));
  await runTest(page, { minutes: 6, distanceM: 1200 });
  await expect(findText(page, 'Your test is safe on this phone')).toBeVisible();

  await page.reload();
  await pressButton(page, 'Get my plan');
  await pressButton(page, 'See the result');
  await pressButton(page, 'Save result');

  await expect(findText(page, /^Month 1 · /)).toBeVisible();
});
