import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildErrorRecord } from '../../../dev/api/memoryApi';
import { buildTokens } from '../../../test/builders/account';
import { renderScreen } from '../../../test/renderScreen';
import { SignInScreen } from './SignInScreen';

const credentials = { email: 'marta@example.com', password: 'long enough' };

async function signIn(loginRecord) {
  const view = await renderScreen(SignInScreen, {
    isSignedOut: true,
    records: { 'POST /auth/login': loginRecord },
  });
  fireEvent.changeText(screen.getByLabelText('E-mail'), credentials.email);
  fireEvent.changeText(screen.getByLabelText('Password'), credentials.password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  return view;
}

test('stores the tokens in the keychain', async () => {
  const { services } = await signIn(buildTokens());

  await waitFor(async () =>
    expect(await services.secureStorage.readSession()).toEqual(buildTokens()),
  );
});

test('explains refused credentials', async () => {
  await signIn(buildErrorRecord(400, 'invalid_credentials'));

  expect(await screen.findByText(/e-mail and password don’t match/)).toBeOnTheScreen();
});

test('shows a field error on its field', async () => {
  await signIn(buildErrorRecord(400, 'validation_failed', { fields: { email: 'invalid' } }));

  expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
});

test('sends an unverified account to verification', async () => {
  const { destinations } = await signIn(buildErrorRecord(403, 'email_not_verified'));

  await waitFor(() =>
    expect(destinations).toEqual([
      { name: 'VerifyEmail', params: { credentials, isCodeJustSent: false } },
    ]),
  );
});
