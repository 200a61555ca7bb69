import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Footprints from 'lucide-react-native/icons/footprints';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PostList } from '../../components/post/PostList';
import { QueryPlaceholder } from '../../components/QueryView';
import { ModerationSheet } from '../../components/runner/ModerationSheet';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { TopBar } from '../../components/TopBar';
import { useRunnerPostPagesInfiniteQuery } from '../../data/api/feed';
import { useGetRunnerProfileQuery } from '../../data/api/friends';
import { EarnedBadges } from './EarnedBadges';
import { ProfileHero } from './ProfileHero';

export function RunnerProfileScreen({ navigation, route }) {
  const { userId } = route.params;
  const { t } = useTranslation('community');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const profileQuery = useGetRunnerProfileQuery({ userId }, { refetchOnMountOrArgChange: true });
  const postQuery = useRunnerPostPagesInfiniteQuery(
    { userId },
    { refetchOnMountOrArgChange: true },
  );

  const profile = profileQuery.currentData;
  const refetch = options => Promise.all([profileQuery.refetch(), postQuery.refetch(options)]);

  if (profileQuery.error?.code === 'not_found') {
    return (
      <Screen header={<TopBar />}>
        <EmptyState
          icon={UserX}
          title={t('runner.goneTitle')}
          message={t('runner.goneMessage')}
          action={{ title: t('back'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  if (!profile) {
    const skeleton = (
      <>
        <Skeleton height={240} radius="hero" />
        <SkeletonRows count={2} height={140} />
      </>
    );
    return (
      <Screen header={<TopBar />}>
        <QueryPlaceholder
          query={{ ...profileQuery, refetch: () => refetch() }}
          skeleton={skeleton}
        />
      </Screen>
    );
  }

  const isSelf = profile.relationship === 'self';
  return (
    <Screen
      isScrollable={false}
      header={
        <TopBar>
          {isSelf ? null : (
            <IconButton
              icon={Ellipsis}
              label={t('runner.options', { name: profile.runner.displayName })}
              onPress={() => setIsMenuOpen(true)}
            />
          )}
        </TopBar>
      }
    >
      <PostList
        isBannerFirst
        query={{ ...postQuery, refetch }}
        header={
          <>
            <ProfileHero profile={profile} />
            <EarnedBadges badges={profile.badges} />
            <SectionHeader title={t('runner.posts')} />
          </>
        }
        empty={
          <EmptyState
            icon={Footprints}
            title={t('runner.noPostsTitle')}
            message={t(isSelf ? 'runner.noOwnPostsMessage' : 'runner.noPostsMessage')}
          />
        }
      />
      {isMenuOpen ? (
        <ModerationSheet
          subject="user"
          subjectId={userId}
          runner={profile.runner}
          onClose={() => setIsMenuOpen(false)}
          onHidden={() => navigation.goBack()}
        />
      ) : null}
    </Screen>
  );
}
