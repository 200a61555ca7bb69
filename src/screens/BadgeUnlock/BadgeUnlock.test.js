import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildBadge, buildBadgeList, buildEarnedProgress } from '../../../test/builders/community';
import { renderScreen } from '../../../test/renderScreen';
import { baseApi } from '../../data/baseApi';
import { BadgeUnlockBanner } from './BadgeUnlockBanner';
import { BadgeUnlockScreen } from './BadgeUnlockScreen';

const frostRunner = buildEarnedProgress(buildBadge(), { isUnseen: true });
const freshTracks = buildEarnedProgress(
  buildBadge({ code: 'fresh-tracks', title: 'Fresh Tracks', hue: 190 }),
  { isUnseen: true },
);

describe('the banner', () => {
  async function renderBannerAndUnlock() {
    const environment = await renderScreen(BadgeUnlockBanner, {
      records: { 'GET /badges': buildBadgeList([freshTracks]) },
    });
    const { api, store } = environment;
    await act(() => Promise.all(store.dispatch(baseApi.util.getRunningQueriesThunk())));
    api.setRecord('GET /badges', buildBadgeList([freshTracks, frostRunner]));
    act(() => {
      store.dispatch(baseApi.util.invalidateTags(['Workouts']));
    });
    await screen.findByText('Badge unlocked');
    return environment;
  }

  test('announces only the badge that a workout has just unlocked', async () => {
    await renderBannerAndUnlock();

    expect(screen.getByText('Frost Runner')).toBeOnTheScreen();
  });

  test('opens the unlock screen', async () => {
    const { destinations } = await renderBannerAndUnlock();

    fireEvent.press(screen.getByRole('button'));

    expect(destinations).toEqual([{ name: 'BadgeUnlock' }]);
  });

  test('leaves after six seconds', async () => {
    const { services } = await renderBannerAndUnlock();

    await act(async () => services.clock.advance(6000));

    expect(screen.queryByText('Badge unlocked')).toBeNull();
  });
});

describe('the screen', () => {
  function renderUnlock() {
    return renderScreen(BadgeUnlockScreen, {
      records: {
        'GET /badges': buildBadgeList([frostRunner, freshTracks]),
        'POST /badges/seen': null,
      },
    });
  }

  test('reveals one badge at a time and then closes', async () => {
    const { destinations } = await renderUnlock();
    await screen.findByRole('heading', { name: 'Frost Runner' });

    fireEvent.press(screen.getByRole('button', { name: 'Next badge' }));
    await screen.findByRole('heading', { name: 'Fresh Tracks' });
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(destinations).toEqual([{ name: 'GO_BACK' }]);
  });

  test('marks its badges as seen', async () => {
    const { api } = await renderUnlock();

    await waitFor(() => expect(api.getRequests('POST /badges/seen')).toHaveLength(1));

    expect(api.getRequests('POST /badges/seen')[0].body.awardIds).toEqual([
      frostRunner.badge.award.id,
      freshTracks.badge.award.id,
    ]);
  });
});
