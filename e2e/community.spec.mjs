import { randomUUID } from 'node:crypto';
import { fillField, findText, pressButton } from './support/controls.mjs';
import { DAY_MS, expect, test } from './support/fixtures.mjs';

const PNG_BASE64_PREFIX = 'iVBORw0KGgo';

/** Uploads 2 km due north at 12 km/h, as having just ended, and returns the workout. */
async function uploadRun(server, runner) {
  const seconds = Array.from({ length: 601 }, (_, second) => second);
  const fixes = {
    offsetMs: seconds.map(second => second * 1000),
    latitude: seconds.map(second => 38.7369 + second * 0.00003),
    longitude: seconds.map(() => -9.1427),
    accuracyM: seconds.map(() => 5),
  };
  const now = new Date(await server.getNowMs()).toISOString();
  const body = { source: 'gps', endedAt: now, sentAt: now, elapsedMs: 600_000, fixes };
  return server.sendRequest('PUT', `/workouts/${randomUUID()}`, { body, runner });
}

async function openTabs(page, ...names) {
  for (const name of names) {
    await page.getByRole('tab', { name }).filter({ visible: true }).click();
  }
}

async function openLatestWorkout(page) {
  await openTabs(page, 'Progress');
  await pressButton(page, /^Workout history/);
  await pressButton(page, /Free run/);
}

test('two runners befriend, post, like, comment and block', async ({ openPhone, server }) => {
  const ines = await server.createRunner({ displayName: 'Inês' });
  await uploadRun(server, ines);
  const inesPhone = await openPhone(ines);
  const ruiPhone = await openPhone(await server.createRunner({ displayName: 'Rui' }));

  await test.step('befriend', async () => {
    await openTabs(ruiPhone, 'Feed', 'Friends');
    await fillField(ruiPhone, 'Search runners by name', 'ines');
    await pressButton(ruiPhone, 'Add Inês as a friend');
    await openTabs(inesPhone, 'Feed', 'Friends (1 new)');
    await pressButton(inesPhone, 'Accept Rui');
    await expect(findText(ruiPhone, '1 friend', { exact: true })).toBeVisible();
  });

  await test.step('post', async () => {
    await openLatestWorkout(inesPhone);
    await pressButton(inesPhone, 'Post to feed');
    await fillField(inesPhone, 'Caption', 'Up the avenue <b>twice</b> 🏃');
    await pressButton(inesPhone, /^Post$/);
    await expect(findText(inesPhone, 'Posted for friends')).toBeVisible();
    await openTabs(ruiPhone, 'Activity');
    await expect(findText(ruiPhone, 'Up the avenue <b>twice</b> 🏃')).toBeVisible();
  });

  await test.step('like and comment', async () => {
    await pressButton(ruiPhone, 'Like, 0 likes');
    await pressButton(ruiPhone, 'Comment, 0 comments');
    await fillField(ruiPhone, 'Add a comment', 'Only twice?');
    await pressButton(ruiPhone, 'Send comment');
    await inesPhone.reload();
    await pressButton(inesPhone, /^Alerts/);
    await expect(findText(inesPhone, 'Rui liked your post')).toBeVisible();
    await pressButton(inesPhone, /Rui commented on your post/);
    await expect(findText(inesPhone, 'Only twice?')).toBeVisible();
    await expect(inesPhone.getByRole('button', { name: 'Like, 1 like' })).toBeVisible();
  });

  await test.step('block', async () => {
    await pressButton(inesPhone, 'Options for the comment by Rui');
    await pressButton(inesPhone, 'Block Rui');
    await pressButton(inesPhone, /^Block$/);
    await expect(findText(inesPhone, /No comments yet/)).toBeVisible();
    await pressButton(ruiPhone, 'Back');
    await expect(findText(ruiPhone, 'Nothing here yet')).toBeVisible();
    await expect(findText(ruiPhone, 'No friends yet')).toBeVisible();
  });
});

test('the feed and the ranking show their cached data after an offline restart', async ({
  openPhone,
  server,
}) => {
  const runner = await server.createRunner();
  const workout = await uploadRun(server, runner);
  const body = { subject: 'workout', subjectId: workout.id, text: 'Before the tunnel' };
  await server.sendRequest('PUT', '/posts', { body, runner });
  const page = await openPhone(runner);
  await openTabs(page, 'Feed');
  await expect(findText(page, 'Before the tunnel')).toBeVisible();
  await openTabs(page, 'Territory', 'Ranking');
  await expect(findText(page, 'You’re in the lead')).toBeVisible();

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('rankingPages');

  await page.route(`${server.url}/**`, route => route.abort());
  await page.reload();

  await openTabs(page, 'Territory', 'Ranking');
  await expect(findText(page, /You’re offline/).last()).toBeVisible();
  await expect(findText(page, 'You’re in the lead')).toBeVisible();
  await openTabs(page, 'Feed');
  await expect(findText(page, 'Before the tunnel')).toBeVisible();
});

test('the winner of a season reveals its badge and finds the final ranking', async ({
  openPhone,
  server,
}) => {
  const runner = await server.createRunner();
  await uploadRun(server, runner);
  await server.advanceClock(32 * DAY_MS);
  await server.runJobs();
  const page = await openPhone(runner);

  await openTabs(page, 'Territory', 'Badges');
  await pressButton(page, /You have \d+ new badges/);
  await expect(findText(page, /^Number 1 in the region/).last()).toBeVisible();
  await pressButton(page, 'Close');
  await openTabs(page, 'Ranking');
  await pressButton(page, 'Past seasons');
  await pressButton(page, /No\. 1/);

  await expect(findText(page, 'Final', { exact: true })).toBeVisible();
  await expect(findText(page, '1 · You')).toBeVisible();
});

test('a workout’s picture reaches the share sheet as a PNG', async ({ openPhone, server }) => {
  const runner = await server.createRunner();
  await uploadRun(server, runner);
  const page = await openPhone(runner);
  await openLatestWorkout(page);

  await pressButton(page, 'Share picture');
  await pressButton(page, /^Share$/);

  await expect
    .poll(() => page.evaluate(() => window.standIns.share.sharedItems[0]?.pngBase64))
    .toMatch(new RegExp(`^${PNG_BASE64_PREFIX}`));
});
