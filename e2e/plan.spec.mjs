import { randomUUID } from 'node:crypto';
import { findText, pressButton } from './support/controls.mjs';
import { DAY_MS, expect, test } from './support/fixtures.mjs';

const METRES_PER_DEGREE = 111195;

async function advanceToMondayNoon(server) {
  const nowMs = await server.getNowMs();
  const monday = new Date(nowMs);
  monday.setUTCDate(monday.getUTCDate() + 8 - (monday.getUTCDay() || 7));
  await server.advanceClock(monday.setUTCHours(12, 0, 0, 0) - nowMs);
}

/** Saves a 6-minute test of 1,200 m, which gives a MAS of 12 km/h. */
async function saveTest(server, runner) {
  const seconds = Array.from({ length: 361 }, (_, second) => second);
  const fixes = {
    offsetMs: seconds.map(second => second * 1000),
    latitude: seconds.map(second => 38.7 + (second * 1200) / 360 / METRES_PER_DEGREE),
    longitude: seconds.map(() => -9.14),
    accuracyM: seconds.map(() => 5),
  };
  const now = new Date(await server.getNowMs()).toISOString();
  const path = `/tests/${randomUUID()}`;
  const body = { type: '6min', endedAt: now, sentAt: now, fixes };
  await server.sendRequest('PUT', path, { runner, body });
  await server.sendRequest('POST', `${path}/save`, { runner, body: {} });
}

/** Opens Home on the Monday that starts a plan with runs on Tuesday, Thursday and Sunday. */
async function openPlan({ openPhone, server }) {
  await advanceToMondayNoon(server);
  const runner = await server.createRunner();
  await saveTest(server, runner);
  return openPhone(runner);
}

function findDay(page, name) {
  return page.getByRole('button', { name }).filter({ visible: true }).first();
}

async function openLongRun(fixtures) {
  const page = await openPlan(fixtures);
  await findDay(page, /^Sunday .*Long run/).click();
  return page;
}

test('a session shows the runner’s own paces and why it is planned', async ({
  openPhone,
  server,
}) => {
  const page = await openLongRun({ openPhone, server });

  await expect(findText(page, '60–70% MAS · 8:20–7:09 /km')).toBeVisible();
  await expect(findText(page, /longest run builds endurance/)).toBeVisible();
});

test('a moved session appears on its new day', async ({ openPhone, server }) => {
  const page = await openLongRun({ openPhone, server });

  await pressButton(page, 'Move or swap');
  await pressButton(page, /^Saturday .*Free day/);
  await expect(findText(page, /^Moved from Sunday/)).toBeVisible();
  await pressButton(page, /^Back$/);

  await expect(findDay(page, /^Saturday .*Long run/)).toBeVisible();
});

test('a move next to strength is explained, with a better day', async ({ openPhone, server }) => {
  const page = await openLongRun({ openPhone, server });

  await pressButton(page, 'Move or swap');
  await findDay(page, /^Friday .*Strength would tire your legs/).click();
  await pressButton(page, /^Move to Saturday .* instead/);

  await expect(findText(page, /^Moved from Sunday/)).toBeVisible();
});

test('swapped sessions exchange their days', async ({ openPhone, server }) => {
  const page = await openLongRun({ openPhone, server });

  await pressButton(page, 'Move or swap');
  await findDay(page, /^Thursday .*Swap with Easy run/).click();
  await expect(findText(page, /^Moved from Sunday/)).toBeVisible();
  await pressButton(page, /^Back$/);

  await expect(findDay(page, /^Thursday .*Long run/)).toBeVisible();
  await expect(findDay(page, /^Sunday .*Easy run/)).toBeVisible();
});

test('a skipped session stays skipped the next day', async ({ openPhone, server }) => {
  const page = await openLongRun({ openPhone, server });

  await pressButton(page, 'Change this session');
  await pressButton(page, /^Skip/);
  await pressButton(page, 'Skip session');
  await expect(findText(page, 'Put it back in the plan')).toBeVisible();
  await server.advanceClock(DAY_MS);
  await page.reload();
  await pressButton(page, /^Month$/);

  await expect(findDay(page, /^Sunday .*Long run, Skipped/)).toBeVisible();
});

test('a session that was never opened can be read offline', async ({ openPhone, server }) => {
  const page = await openPlan({ openPhone, server });
  await expect(findDay(page, /^Sunday .*Long run/)).toBeVisible();

  await page.evaluate(() => window.standIns.network.setOnline(false));
  await findDay(page, /^Sunday .*Long run/).click();

  await expect(findText(page, /longest run builds endurance/)).toBeVisible();
});
