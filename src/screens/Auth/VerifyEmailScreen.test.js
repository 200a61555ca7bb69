import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildErrorRecord } from '../../../dev/api/memoryApi';
import { renderScreen } from '../../../test/renderScreen';
import { VerifyEmailScreen } from './VerifyEmailScreen';

function renderVerifyEmail({ isCodeJustSent = true, records } = {}) {
  const credentials = { email: 'marta@example.com', password: 'long enough' };
  return renderScreen(VerifyEmailScreen, {
    isSignedOut: true,
    params: { credentials, isCodeJustSent },
    records,
  });
}

test('Resend is disabled 59 s after the mail', async () => {
  const { services } = await renderVerifyEmail();

  act(() => services.clock.advance(59000));

  expect(screen.getByRole('button', { name: 'Resend in 1 s' })).toBeDisabled();
});

test('Resend is enabled after 60 s spent in another app', async () => {
  const { services } = await renderVerifyEmail();

  act(() => services.clock.skip(60000));

  expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
});

test('resending starts the countdown again', async () => {
  await renderVerifyEmail({ isCodeJustSent: false, records: { 'POST /auth/resend': null } });

  fireEvent.press(screen.getByRole('button', { name: 'Resend code' }));

  expect(await screen.findByRole('button', { name: 'Resend in 60 s' })).toBeDisabled();
});

test('explains a wrong code', async () => {
  await renderVerifyEmail({
    records: { 'POST /auth/verify': buildErrorRecord(400, 'invalid_code') },
  });

  fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');
  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));

  expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
});
