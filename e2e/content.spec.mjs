import { randomUUID } from 'node:crypto';
import { findText, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';

const MINUTE_MS = 60 * 1000;

function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).filter({ visible: true }).click();
}

function findChart(page, name) {
  return page.getByRole('slider', { name });
}

/** Uploads a treadmill run of 30 minutes that has just ended. */
async function uploadRun(server, runner, distanceM) {
  const now = new Date(await server.getNowMs()).toISOString();
  const body = {
    source: 'treadmill',
    endedAt: now,
    sentAt: now,
    elapsedMs: 30 * MINUTE_MS,
    distanceM,
  };
  await server.sendRequest('PUT', `/workouts/${randomUUID()}`, { runner, body });
}

test('a lesson earns its XP once, and is done on a second phone', async ({ server, openPhone }) => {
  const runner = await server.createRunner();
  const page = await openPhone(runner);
  await openTab(page, 'Learn');
  await pressButton(page, 'Read lesson');

  await pressButton(page, 'Mark as done');

  await expect(findText(page, 'Lesson done. +20 XP')).toBeVisible();
  const { xp } = await server.sendRequest('GET', '/me', { runner });
  await server.sendRequest('PUT', '/lessons/run-tall/completion', { runner });
  expect(xp).toBeGreaterThanOrEqual(20);
  expect(await server.sendRequest('GET', '/me', { runner })).toMatchObject({ xp });

  const secondPhone = await openPhone(runner);
  await openTab(secondPhone, 'Learn');
  await expect(findText(secondPhone, '1 of 16 lessons done')).toBeVisible();
});

test('lessons can be read offline without an earlier visit', async ({ server, openPhone }) => {
  const page = await openPhone(await server.createRunner());
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Lean from the ankles'));
  await page.route(`${server.url}/**`, route => route.abort());
  await page.reload();

  await openTab(page, 'Learn');
  await pressButton(page, 'Read lesson');

  await expect(page.getByRole('heading', { name: 'Lean from the ankles' })).toBeVisible();
});

test('Progress charts a free runner’s distance and locks the insights', async ({
  server,
  openPhone,
}) => {
  const runner = await server.createRunner();
  await uploadRun(server, runner, 4200);
  await server.advanceClock(7 * 24 * 60 * MINUTE_MS);
  await uploadRun(server, runner, 5300);
  const page = await openPhone(runner);

  await openTab(page, 'Progress');

  const chart = findChart(page, /^Weekly distance/);
  await expect(chart).toHaveAttribute('aria-label', /Highest 5\.3 km/);
  await expect(findText(page, 'See what’s behind your progress')).toBeVisible();
  await chart.click({ position: { x: 4, y: 40 } });
  await expect(chart).toHaveAttribute('aria-valuetext', /^Week of .*, 0\.0 km, 0 workouts$/);
});

test('Progress shows a premium runner’s insights', async ({ server, openPhone }) => {
  const runner = await server.createRunner({ isPremium: true });
  await uploadRun(server, runner, 5300);
  const page = await openPhone(runner);

  await openTab(page, 'Progress');

  await expect(findChart(page, /^Planned against done/)).toHaveAttribute(
    'aria-label',
    /Highest 30 min/,
  );
});

test('a watch run is imported once, with its heart rate and calories', async ({
  server,
  openPhone,
}) => {
  const runner = await server.createRunner();
  const page = await openPhone(runner);
  await openTab(page, 'Progress');
  await page.evaluate(minuteMs => {
    const { clock, health } = window.standIns;
    const startedAtMs = clock.now() - 60 * minuteMs;
    const atMs = startedAtMs + minuteMs;
    health.setRunSessions([
      { id: 'run', startedAtMs, endedAtMs: startedAtMs + 30 * minuteMs, distanceM: 5000 },
    ]);
    health.setHeartRateSamples([{ atMs, bpm: 144 }]);
    health.setActivityRecords([
      { atMs, steps: 4800, source: 'Phone' },
      { atMs, steps: 5000, calories: 320 },
    ]);
  }, MINUTE_MS);

  await pressButton(page, 'Connect health data');
  await expect(page.getByRole('heading', { name: 'Bring your watch along' })).toBeVisible();
  await pressButton(page, 'Connect health data');
  await expect(findText(page, '5,000')).toBeVisible();
  await pressButton(page, 'Sync now');
  await expect(findText(page, 'Last sync: Just now')).toBeVisible();

  const { items } = await server.sendRequest('GET', '/workouts', { runner });
  expect(items).toHaveLength(1);
  expect(await server.sendRequest('GET', `/workouts/${items[0].id}`, { runner })).toMatchObject({
    source: 'watch',
    distanceM: 5000,
    avgHr: 144,
    steps: 5000,
    calories: 320,
    isCaloriesEstimated: false,
  });
});
