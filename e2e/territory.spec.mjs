import { randomUUID } from 'node:crypto';
import { findText, pressButton } from './support/controls.mjs';
import { DAY_MS, expect, test } from './support/fixtures.mjs';

const ALERT_DEADLINE_MS = 10_000;
const RUN_DURATION_SEC = 300;

// About 1 km due north at 12 km/h.
const FIXES = Array.from({ length: RUN_DURATION_SEC + 1 }, (_, offsetSec) => ({
  offsetSec,
  latitude: 38.7369 + offsetSec * 0.00003,
  longitude: -9.1427,
}));

/** Uploads the run as having just ended, and returns the cells that the runner then holds. */
async function uploadRun(server, runner) {
  const now = new Date(await server.getNowMs()).toISOString();
  const fixes = {
    offsetMs: FIXES.map(fix => fix.offsetSec * 1000),
    latitude: FIXES.map(fix => fix.latitude),
    longitude: FIXES.map(fix => fix.longitude),
    accuracyM: FIXES.map(() => 5),
  };
  const elapsedMs = RUN_DURATION_SEC * 1000;
  const body = { source: 'gps', endedAt: now, sentAt: now, elapsedMs, fixes };
  await server.sendRequest('PUT', `/workouts/${randomUUID()}`, { body, runner });
  const { expiryDays } = await server.sendRequest('GET', '/territory', { runner });
  return expiryDays.flatMap(day => day.h3Indexes);
}

function openMap(page) {
  return page.getByRole('tab', { name: 'Territory' }).click();
}

async function recordRun(page) {
  await openMap(page);
  await page.evaluate(fix => window.standIns.location.standAt(fix), FIXES[0]);
  await pressButton(page, 'Start a run');
  await pressButton(page, /^Start$/);
  await page.getByRole('button', { name: 'Pause' }).waitFor();
  await page.evaluate(fixes => {
    window.standIns.location.replay({ fixes });
    window.standIns.clock.advance(fixes.length * 1000);
  }, FIXES);
  await pressButton(page, /^Finish$/);
}

const listNotifications = page => page.evaluate(() => window.standIns.notifications.getShown());

test('acceptance 5: without workouts the map shows no cells and prompts a run', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await server.createRunner());
  await openMap(page);

  await expect(page.getByRole('img', { name: /You hold 0 cells/ })).toBeVisible();
  await expect(findText(page, 'Claim your first cell')).toBeVisible();
  await pressButton(page, 'Start a run');
  await expect(page.getByRole('button', { name: /^Start( anyway)?$/ })).toBeVisible();
});

test("acceptance 7: a rival's run alerts the owner within 10 s and takes the cell", async ({
  server,
  openPhone,
}) => {
  const owner = await server.createRunner({ displayName: 'Ana' });
  const rival = await server.createRunner({ displayName: 'Bruno' });
  await server.sendRequest('PUT', '/me', { body: { showName: true }, runner: rival });
  const cells = await uploadRun(server, owner);
  const ownerPage = await openPhone(owner);
  await openMap(ownerPage);
  await expect(findText(ownerPage, `${cells.length} mine`)).toBeVisible();

  const rivalPage = await openPhone(rival);
  await recordRun(rivalPage);
  await pressButton(rivalPage, 'Finish and save');

  await expect
    .poll(() => listNotifications(ownerPage), { timeout: ALERT_DEADLINE_MS })
    .toMatchObject([{ title: `Bruno took ${cells.length} of your cells` }]);
  await expect(findText(ownerPage, '0 mine')).toBeVisible();
  const [{ id }] = await listNotifications(ownerPage);
  await ownerPage.evaluate(alertId => window.standIns.notifications.press(alertId), id);
  await expect(findText(ownerPage, 'Bruno took this cell')).toBeVisible();
  await expect(ownerPage.getByRole('button', { name: 'Win it back' })).toBeVisible();
});

test('acceptance 8: the decay job makes a cell neutral after 14 days', async ({
  server,
  openPhone,
}) => {
  const runner = await server.createRunner();
  const cells = await uploadRun(server, runner);
  await server.advanceClock(14 * DAY_MS);
  await server.runJobs();

  const page = await openPhone(runner);
  await pressButton(page, 'Alerts, 1 unread');
  await pressButton(page, `${cells.length} of your cells faded`);
  await expect(findText(page, 'This cell is free again')).toBeVisible();
  await expect(findText(page, '0 mine')).toBeVisible();
});

test('cells in their last days get a route that saves them', async ({ server, openPhone }) => {
  const runner = await server.createRunner();
  const cells = await uploadRun(server, runner);
  await server.advanceClock(12 * DAY_MS);

  const page = await openPhone(runner);
  await openMap(page);
  await expect(findText(page, `route saves all ${cells.length}`).last()).toBeVisible();
  await pressButton(page, 'Follow this route');
  await expect(findText(page, `${cells.length} cells to save`)).toBeVisible();
});

test('an invasion during a lost connection is notified on reconnecting', async ({
  server,
  openPhone,
}) => {
  const owner = await server.createRunner();
  const cells = await uploadRun(server, owner);
  const page = await openPhone(owner);
  await openMap(page);
  await expect(findText(page, `${cells.length} mine`)).toBeVisible();

  await page.evaluate(() => window.standIns.network.setOnline(false));
  await uploadRun(server, await server.createRunner());
  await page.evaluate(() => window.standIns.network.setOnline(true));

  await expect
    .poll(() => listNotifications(page))
    .toMatchObject([{ title: expect.stringContaining(`took ${cells.length} of your cells`) }]);
});

test('a tap after dragging the map opens the cell under the pointer', async ({
  server,
  openPhone,
}) => {
  const runner = await server.createRunner();
  await uploadRun(server, runner);
  const page = await openPhone(runner);
  await openMap(page);
  await expect(findText(page, /^You hold \d cells$/)).toBeVisible();

  // The cells form a vertical line through the middle; the drag moves it to the right.
  await page.mouse.move(100, 350);
  await page.mouse.down();
  await page.mouse.move(240, 350, { steps: 14 });
  await page.mouse.up();
  await page.mouse.click(195, 350);
  await expect(findText(page, 'Unclaimed cell')).toBeVisible();
});
