import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PostList } from '../../components/post/PostList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { useRefetchOnReturn } from '../../components/useRefetchOnReturn';
import { useFeedPagesInfiniteQuery } from '../../data/api/feed';
import { useFriendPagesInfiniteQuery } from '../../data/api/friends';
import { createThemedStyles } from '../../theme';
import { FriendList } from './FriendList';

/** The Feed tab. Its `view` parameter is `activity` (the default) or `friends`. */
export function FeedScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const feedQuery = useFeedPagesInfiniteQuery();
  const friendQuery = useFriendPagesInfiniteQuery();
  useRefetchOnReturn(feedQuery);
  useRefetchOnReturn(friendQuery);

  const view = route.params?.view ?? 'activity';
  const totals = friendQuery.currentData?.pages[0];
  const requestCount = totals?.receivedRequestCount;
  const friendsLabel = requestCount
    ? t('feed.friendsWithRequests', { count: requestCount })
    : t('feed.friends');

  function showView(nextView) {
    navigation.setParams({ view: nextView });
    // The list opens at its top, so only its first page needs fetching again.
    (nextView === 'friends' ? friendQuery : feedQuery).refetch({ refetchCachedPages: false });
  }

  const header = (
    <>
      <TabHeader
        title={t('tabs.Feed')}
        caption={totals ? t('feed.friendCount', { count: totals.friendCount }) : undefined}
      />
      <SegmentedControl
        isTabs
        options={[
          { value: 'activity', label: t('feed.activity') },
          { value: 'friends', label: friendsLabel },
        ]}
        value={view}
        onChange={showView}
      />
    </>
  );

  return (
    <Screen isScrollable={false} contentStyle={styles.content}>
      {view === 'friends' ? (
        <FriendList friendQuery={friendQuery} header={header} />
      ) : (
        <PostList
          query={feedQuery}
          header={header}
          empty={
            <EmptyState
              icon={Users}
              title={t('feed.emptyTitle')}
              message={t('feed.emptyMessage')}
              action={{
                title: t('feed.findFriends'),
                icon: UserPlus,
                onPress: () => showView('friends'),
              }}
            />
          }
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ content: { paddingTop: spacing.sm } }));
