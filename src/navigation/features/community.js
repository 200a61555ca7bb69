import { BadgesScreen } from '../../screens/Badges/BadgesScreen';
import { BadgeUnlockBanner } from '../../screens/BadgeUnlock/BadgeUnlockBanner';
import { BadgeUnlockScreen } from '../../screens/BadgeUnlock/BadgeUnlockScreen';
import { BlockedUsersScreen } from '../../screens/BlockedUsers/BlockedUsersScreen';
import { FeedScreen } from '../../screens/Feed/FeedScreen';
import { PostScreen } from '../../screens/Post/PostScreen';
import { RankingScreen } from '../../screens/Ranking/RankingScreen';
import { RunnerProfileScreen } from '../../screens/RunnerProfile/RunnerProfileScreen';

/** @type {import('./index').Feature} */
export const communityFeature = {
  screens: {
    Feed: { component: FeedScreen, path: 'feed' },
    Ranking: { component: RankingScreen, path: 'ranking' },
    Badges: { component: BadgesScreen, path: 'badges' },
    BadgeUnlock: { component: BadgeUnlockScreen, options: { animation: 'fade' } },
    Post: { component: PostScreen, path: 'posts/:postId' },
    RunnerProfile: { component: RunnerProfileScreen, path: 'runners/:userId' },
    BlockedUsers: { component: BlockedUsersScreen },
  },
  overlays: [BadgeUnlockBanner],
};
