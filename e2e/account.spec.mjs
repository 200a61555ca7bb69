import { chooseOption, fillField, findText, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';

const PASSWORD = 'a long password';

async function submitCredentials(page, buttonName, email, password) {
  await pressButton(page, buttonName);
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressButton(page, buttonName);
}

async function completeProfileSteps(page) {
  await fillField(page, 'Display name', ' Inês ');
  await pressButton(page, 'Birth date');
  await fillField(page, 'Date (YYYY-MM-DD)', '1992-05-10');
  await pressButton(page, /^OK$/);
  await chooseOption(page, 'Female');
  await pressButton(page, 'Continue');

  await fillField(page, 'Height', '1,68');
  await fillField(page, 'Weight', '62,5');
  await pressButton(page, 'Continue');

  await fillField(page, 'City, state or province', 'lisbon');
  await chooseOption(page, /Lisboa/);
  await pressButton(page, 'Continue');
  await expect(findText(page, 'Safety first')).toBeVisible();
}

async function answerNoToScreening(page) {
  for (const option of await page.getByRole('radio', { name: 'No', exact: true }).all()) {
    await option.click();
  }
}

test('acceptance 1: an unverified account sees "Check your e-mail" and no onboarding', async ({
  openPhone,
}) => {
  const firstPhone = await openPhone();
  await submitCredentials(firstPhone, 'Create account', 'unverified@example.com', PASSWORD);
  await expect(findText(firstPhone, 'Check your e-mail')).toBeVisible();

  const page = await openPhone();
  await submitCredentials(page, 'Sign in', 'unverified@example.com', PASSWORD);

  await expect(findText(page, 'Check your e-mail')).toBeVisible();
  await expect(page.getByText('About you')).toHaveCount(0);
});

test('acceptance 2: a cardiac "yes" shows a warning and disables Performance', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone(await server.createRunner({ isOnboarded: false }));
  await completeProfileSteps(page);
  await answerNoToScreening(page);

  await page
    .getByRole('radiogroup', { name: /heart condition/ })
    .getByRole('radio', { name: 'Yes' })
    .click();
  await pressButton(page, 'Continue');
  await expect(findText(page, 'Anything to work around?')).toBeVisible();
  await pressButton(page, 'Continue');

  await expect(findText(page, 'What’s your goal?')).toBeVisible();
  await expect(findText(page, 'Talk to a doctor before you run')).toBeVisible();
  await expect(page.getByRole('radio', { name: /Performance/ })).toBeDisabled();
});

test('a new runner confirms the mailed code and finishes onboarding', async ({
  inbox,
  openPhone,
}) => {
  const page = await openPhone();
  await submitCredentials(page, 'Create account', ' Ines@Example.com ', PASSWORD);
  await fillField(page, '6-digit code', await inbox.readCode('ines@example.com'));
  await pressButton(page, 'Confirm');

  await completeProfileSteps(page);
  await answerNoToScreening(page);
  await pressButton(page, 'Continue');
  await fillField(page, 'Resting heart rate', '58');
  await pressButton(page, 'Continue');
  await chooseOption(page, /Performance/);
  await chooseOption(page, 'Half marathon');
  await fillField(page, 'Target time', '1:55');
  await pressButton(page, 'Continue');
  await fillField(page, 'Running in a typical week', '150');
  await fillField(page, 'Longest run in the past 30 days', '1h');
  await pressButton(page, 'Continue');
  await chooseOption(page, /Stay anonymous/);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Allow location');
  await pressButton(page, 'Allow notifications');
  await expect(findText(page, 'Bring your watch')).toBeVisible();
  await pressButton(page, 'Not now');

  await expect(findText(page, /maximal aerobic speed/i).first()).toBeVisible();
});

test('onboarding resumes on another phone', async ({ openPhone, server }) => {
  const runner = await server.createRunner({ isOnboarded: false });
  await completeProfileSteps(await openPhone(runner));

  const page = await openPhone(runner);

  await expect(findText(page, 'Safety first')).toBeVisible();
});

test('a mailed code resets a forgotten password', async ({ inbox, openPhone, server }) => {
  const { email } = await server.createRunner({ email: 'forgetful@example.com' });
  const page = await openPhone();

  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', await inbox.readCode(email));
  await fillField(page, 'New password', PASSWORD);
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('tab', { name: 'Plan' })).toBeVisible();
});
