import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  buildPastSeason,
  buildRanking,
  buildRankingEntries,
  buildRunner,
  VIEWER,
} from '../../../test/builders/community';
import { renderScreen } from '../../../test/renderScreen';
import { RankingScreen } from './RankingScreen';

async function renderRanking(ranking = buildRanking(), fontScale = 1) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale } });
  const environment = await renderScreen(RankingScreen, {
    records: { 'GET /ranking': ranking, 'GET /seasons': { items: [buildPastSeason()] } },
  });
  await screen.findByText('19 days left');
  return environment;
}

test('opens the profile of a runner on the podium', async () => {
  const { destinations } = await renderRanking();

  fireEvent.press(screen.getByRole('button', { name: 'Rank 1, Inês, 1,940 points' }));

  expect(destinations).toEqual([{ name: 'RunnerProfile', params: { userId: buildRunner().id } }]);
});

test('lists the podium as rows in large text', async () => {
  await renderRanking(buildRanking(), 2);

  expect(screen.getByText('Inês')).toBeOnTheScreen();
  expect(screen.queryByText('1 · Inês')).toBeNull();
});

test('lists an anonymous runner without a link', async () => {
  await renderRanking();

  expect(screen.getByLabelText('Rank 6, A runner, 1,054 points')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /A runner/ })).toBeNull();
});

test.each([
  [
    { rank: 12, pointsToNextRank: 26, pointsToBadge: 85 },
    /26 points from number 11.*85 points from the top 10 badge/,
  ],
  [{ rank: 11, pointsToNextRank: 1, pointsToBadge: 1 }, /You1 point from the top 10 badge/],
  [{ rank: 4, pointsToNextRank: 1200 }, /1,200 points from number 3/],
  [{ rank: 1 }, /You’re in the lead/],
  [{}, /Pass through any cell to join/],
])('pins the standing %j', async (standing, expectedText) => {
  await renderRanking(
    buildRanking({ standing: { runner: VIEWER, points: 615, cellCount: 47, ...standing } }),
  );

  expect(screen.getByRole('summary')).toHaveTextContent(expectedText);
});

test('filters by friends', async () => {
  const friends = buildRanking({ items: buildRankingEntries([['Lena', 744]]) });
  await renderRanking(({ params }) => (params.scope === 'friends' ? friends : buildRanking()));

  fireEvent.press(screen.getByRole('radio', { name: 'Friends' }));

  expect(await screen.findByText('1 · Lena')).toBeOnTheScreen();
});

test('shows a past season as final', async () => {
  const past = buildRanking({ season: { month: '2026-12', daysLeft: 0 } });
  await renderRanking(({ params }) => (params.month === '2026-12' ? past : buildRanking()));
  fireEvent.press(screen.getByRole('button', { name: 'Past seasons' }));

  fireEvent.press(await screen.findByRole('button', { name: /December 2026/ }));

  expect(await screen.findByText('December 2026 season')).toBeOnTheScreen();
  expect(screen.getByText('Final')).toBeOnTheScreen();
});

test('starts a run from an empty ranking', async () => {
  const { destinations } = await renderRanking(buildRanking({ items: [] }));

  fireEvent.press(screen.getByRole('button', { name: 'Start a run' }));

  expect(destinations).toEqual([{ name: 'StartWorkout' }]);
});

test('keeps the cached ranking under the offline banner', async () => {
  const { services } = await renderRanking();

  act(() => services.network.setOnline(false));

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText('Duarte')).toBeOnTheScreen();
});
