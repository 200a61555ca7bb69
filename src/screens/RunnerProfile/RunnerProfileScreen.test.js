import { screen, waitFor } from '@testing-library/react-native';
import {
  buildRunner,
  buildRunnerProfile,
  buildStrangerProfile,
} from '../../../test/builders/community';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { RunnerProfileScreen } from './RunnerProfileScreen';

function renderProfile(profile) {
  return renderScreen(RunnerProfileScreen, {
    params: { userId: buildRunner().id },
    records: {
      'GET /runners/{userId}': profile,
      'GET /runners/{userId}/posts': { items: [] },
      'POST /blocks': null,
    },
  });
}

test('shows a friend’s totals', async () => {
  await renderProfile(buildRunnerProfile());

  expect(await screen.findByText('Lisboa · 9,350 XP')).toBeOnTheScreen();
  expect(screen.getByText('642')).toBeOnTheScreen();
});

test('offers friendship in place of a stranger’s totals', async () => {
  await renderProfile(buildStrangerProfile());

  expect(await screen.findByRole('button', { name: 'Add Inês as a friend' })).toBeOnTheScreen();
  expect(screen.queryByText('Workouts')).toBeNull();
});

test('has no options on the runner’s own profile', async () => {
  await renderProfile(buildRunnerProfile({ relationship: 'self' }));

  await screen.findByRole('heading', { name: 'Inês' });

  expect(screen.queryByRole('button', { name: /^Options/ })).toBeNull();
});

test('goes back after blocking the runner', async () => {
  const { destinations } = await renderProfile(buildStrangerProfile());
  await pressButton('Options for Inês');
  await pressButton('Block Inês');

  await pressButton('Block');

  await waitFor(() => expect(destinations).toEqual([{ name: 'GO_BACK' }]));
});
