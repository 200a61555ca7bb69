import { screen } from '@testing-library/react-native';
import {
  buildBadge,
  buildBadgeList,
  buildEarnedProgress,
  buildLockedProgress,
  buildOwnPost,
  buildPostDraft,
} from '../../../test/builders/community';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { BadgesScreen } from './BadgesScreen';

function renderBadges(items, records) {
  return renderScreen(BadgesScreen, {
    records: { 'GET /badges': buildBadgeList(items), ...records },
  });
}

test('shows the progress of a locked badge, which cannot be shared', async () => {
  await renderBadges([buildLockedProgress(buildBadge(), 7)]);

  await pressButton('Frost Runner. 12 workouts in January 2027. 7 of 12');

  expect(screen.getByText('+150 XP')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share to feed' })).toBeNull();
});

test('keeps last year’s edition apart from this month’s', async () => {
  await renderBadges([
    buildLockedProgress(buildBadge(), 0),
    buildEarnedProgress(buildBadge({ month: '2026-01' })),
  ]);

  await screen.findByRole('heading', { name: 'From past months' });

  expect(screen.getAllByRole('button', { name: /^Frost Runner/ })).toHaveLength(2);
});

test('posts an earned badge to the feed', async () => {
  const earned = buildEarnedProgress(buildBadge());
  const content = { workout: undefined, badge: earned.badge };
  const { api } = await renderBadges([earned], {
    'GET /post-drafts/{subject}/{subjectId}': buildPostDraft(content),
    'PUT /posts': buildOwnPost(content),
  });
  await pressButton(/^Frost Runner/);
  await pressButton('Share to feed');

  await pressButton('Post');

  await screen.findByText('Posted to your feed');
  expect(api.getRequests('PUT /posts')[0].body).toMatchObject({
    subject: 'badge',
    subjectId: earned.badge.award.id,
  });
});

test('offers to reveal unseen badges', async () => {
  const { destinations } = await renderBadges([
    buildEarnedProgress(buildBadge(), { isUnseen: true }),
  ]);

  await pressButton('You have a new badge');

  expect(destinations).toEqual([{ name: 'BadgeUnlock' }]);
});
