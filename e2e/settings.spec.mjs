import { chooseOption, fillField, findText, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';

async function openProfileRow(page, rowName) {
  await pressButton(page, /^Profile$/);
  await pressButton(page, rowName);
}

test('acceptance 12: Restore on a new phone shows a lifetime purchase', async ({
  openPhone,
  server,
}) => {
  const runner = await server.createRunner();
  const firstPhone = await openPhone(runner);
  await openProfileRow(firstPhone, 'Subscription');
  await chooseOption(firstPhone, /Lifetime/);
  // The store takes the payment, but the receipt never reaches the server.
  await firstPhone.evaluate(() => window.standIns.network.setOnline(false));
  await pressButton(firstPhone, 'Buy lifetime');
  await expect(findText(firstPhone, /can’t reach Stridehold/)).toBeVisible();
  const purchase = await firstPhone.evaluate(() => window.standIns.billing.getEntitlement());

  const page = await openPhone(runner);
  await page.evaluate(owned => window.standIns.billing.setOwnedPurchase(owned), purchase);
  await openProfileRow(page, 'Subscription');
  await expect(findText(page, 'Buy annual')).toBeVisible();
  await pressButton(page, 'Restore');

  await expect(findText(page, 'Lifetime Premium')).toBeVisible();
});

test('buying the annual plan grants Premium', async ({ openPhone, server }) => {
  const page = await openPhone(await server.createRunner());

  await openProfileRow(page, 'Subscription');
  await pressButton(page, 'Buy annual');

  await expect(findText(page, 'Annual Premium')).toBeVisible();
});

test('a profile change appears on a second phone', async ({ openPhone, server }) => {
  const runner = await server.createRunner();
  const firstPhone = await openPhone(runner);
  await openProfileRow(firstPhone, 'Name and birth date');
  await fillField(firstPhone, 'Display name', 'Marta Reis');
  await pressButton(firstPhone, 'Save');
  await expect(findText(firstPhone, 'Saved.')).toBeVisible();

  const page = await openPhone(runner);
  await pressButton(page, /^Profile$/);

  await expect(findText(page, 'Marta Reis')).toBeVisible();
});

test('a chosen photo replaces the initials', async ({ openPhone, server }) => {
  const page = await openPhone(await server.createRunner());
  await page.evaluate(async () => {
    const canvas = new OffscreenCanvas(64, 64);
    canvas.getContext('2d').fillRect(0, 0, 64, 64);
    window.standIns.photoPicker.setPhoto({ uri: '', file: await canvas.convertToBlob() });
  });

  await openProfileRow(page, 'Change photo');
  await pressButton(page, 'Choose a photo');

  await expect(page.locator('img[src*="/photos/"]').last()).toHaveJSProperty('complete', true);
});

test('the export goes to the share sheet as JSON', async ({ openPhone, server }) => {
  const runner = await server.createRunner();
  const page = await openPhone(runner);

  await openProfileRow(page, 'Export my data');

  await expect
    .poll(() => page.evaluate(() => window.standIns.share.sharedItems[0]?.content ?? ''))
    .toContain(runner.email);
});

test('deleting the account signs out and revokes the token', async ({ openPhone, server }) => {
  const runner = await server.createRunner();
  const page = await openPhone(runner);

  await openProfileRow(page, 'Delete account');
  await fillField(page, 'Your password', runner.password);
  await pressButton(page, 'Delete my account');

  await expect(findText(page, 'Create account')).toBeVisible();
  await expect(server.sendRequest('GET', '/me', { runner })).rejects.toThrow('401');
});
