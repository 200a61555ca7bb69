import Award from 'lucide-react-native/icons/award';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeSummary } from '../../components/badge/BadgeSummary';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { OwnPostSheet } from '../../components/post/OwnPostSheet';
import { QueryPlaceholder } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { useListBadgesQuery, useMarkBadgesSeenMutation } from '../../data/api/badges';
import { createThemedStyles, InkTheme } from '../../theme';
import { BadgeReveal } from './BadgeReveal';

const MAX_BADGE_COUNT = 100;

function UnlockSequence({ collection, onDone }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  // Marking the badges as seen changes the collection, so the sequence keeps its own list.
  const [badges] = useState(() =>
    collection.items
      .filter(item => item.isUnseen)
      .map(item => item.badge)
      .slice(0, MAX_BADGE_COUNT),
  );
  const [index, setIndex] = useState(0);
  const [isPosting, setIsPosting] = useState(false);
  const [markBadgesSeen] = useMarkBadgesSeenMutation();

  // After a failure the badges stay unseen, and Badges offers them again.
  useEffect(() => {
    markBadgesSeen({ seenBadges: { awardIds: badges.map(badge => badge.award.id) } });
  }, [badges, markBadgesSeen]);

  const badge = badges[index];
  const isLast = index === badges.length - 1;
  const position = t('badges.position', { position: index + 1, total: badges.length });

  if (!badge) {
    return (
      <Screen header={<TopBar isClose />}>
        <EmptyState
          icon={Award}
          title={t('badges.noneNewTitle')}
          message={t('badges.noneNewMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <TopBar isClose>
          {badges.length > 1 ? <Text color="textSecondary">{position}</Text> : null}
        </TopBar>
      }
      contentStyle={styles.content}
      footer={
        <>
          <Button
            title={t(isLast ? 'done' : 'badges.next')}
            onPress={isLast ? onDone : () => setIndex(index + 1)}
          />
          <Button
            variant="secondary"
            icon={Send}
            title={t('badges.share')}
            onPress={() => setIsPosting(true)}
          />
        </>
      }
    >
      <BadgeReveal key={badge.award.id} badge={badge} />
      <Text variant="overline" color="accentText" align="center">
        {t('badges.unlocked', { count: 1 })}
      </Text>
      <Text variant="headline" role="heading" align="center" aria-live="polite">
        {badge.title}
      </Text>
      <BadgeSummary badge={badge} />
      {isPosting ? (
        <OwnPostSheet
          content={{ badge }}
          initialStep="create"
          onClose={() => setIsPosting(false)}
        />
      ) : null}
    </Screen>
  );
}

/** Reveals the badges that the runner has earned and not yet seen, one at a time. */
export function BadgeUnlockScreen({ navigation }) {
  const badgeQuery = useListBadgesQuery();
  return (
    <InkTheme>
      {badgeQuery.currentData ? (
        <UnlockSequence collection={badgeQuery.currentData} onDone={() => navigation.goBack()} />
      ) : (
        <Screen header={<TopBar isClose />}>
          <QueryPlaceholder query={badgeQuery} />
        </Screen>
      )}
    </InkTheme>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { justifyContent: 'center', gap: spacing.sm },
}));
