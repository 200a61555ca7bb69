import { act, render, screen, waitFor } from '@testing-library/react-native';
import { buildErrorRecord, PENDING } from '../dev/api/memoryApi';
import { buildNewUser } from '../test/builders/account';
import { buildHome } from '../test/builders/plan';
import { createTestServices } from '../test/createTestServices';
import { App } from './App';

async function startApp(options) {
  const { services } = await createTestServices(options);
  const view = render(<App services={services} />);
  await act(async () => {});
  return view;
}

test('starts on Welcome without a session', async () => {
  await startApp({ isSignedOut: true });

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

test('starts on onboarding until it is complete', async () => {
  await startApp({ user: buildNewUser() });

  expect(await screen.findByRole('heading', { name: 'About you' })).toBeOnTheScreen();
});

test('returns to Welcome when the server has revoked the session', async () => {
  const unauthorized = buildErrorRecord(401, 'unauthorized');

  await startApp({ records: { 'GET /me': unauthorized, 'POST /auth/refresh': unauthorized } });

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

test('shows the cached Home while no request has been answered', async () => {
  const storageEntries = new Map();
  const firstRun = await startApp({ storageEntries, records: { 'GET /home': buildHome() } });
  await waitFor(() => expect(storageEntries.get('persist:store')).toContain('getHome'));
  firstRun.unmount();

  await startApp({
    storageEntries: new Map(storageEntries),
    records: { 'GET /me': PENDING, 'GET /home': PENDING },
  });

  expect(await screen.findByRole('heading', { name: 'This week' })).toBeOnTheScreen();
});
