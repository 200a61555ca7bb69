import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BadgeArt } from '../../components/badge/BadgeArt';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useListBadgesQuery } from '../../data/api/badges';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, InkTheme } from '../../theme';

const VISIBLE_DURATION_MS = 6000;
// Below the top bar's buttons and the toast of the action that earned the badge.
const TOP_OFFSET = 68;

function Banner({ badges, onDismiss }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { clock, haptics } = useServices();
  const title = t('badges.unlocked', { count: badges.length });

  useEffect(() => {
    haptics.trigger('success');
    AccessibilityInfo.announceForAccessibility(title);
  }, [haptics, title]);

  useEffect(() => clock.startTimeout(onDismiss, VISIBLE_DURATION_MS), [clock, onDismiss]);

  function handlePress() {
    onDismiss();
    navigation.navigate('BadgeUnlock');
  }

  return (
    <Animated.View entering={FadeInUp} style={[styles.banner, { top: insets.top + TOP_OFFSET }]}>
      <Card isList style={styles.card}>
        <ListRow
          leading={<BadgeArt badge={badges[0]} size={48} />}
          title={title}
          subtitle={badges.length === 1 ? badges[0].title : t('badges.reveal')}
          onPress={handlePress}
        />
      </Card>
    </Animated.View>
  );
}

function NewBadgeWatcher({ items }) {
  const [knownItems, setKnownItems] = useState(items);
  const handleDismiss = useCallback(() => setKnownItems(items), [items]);

  const knownAwardIds = knownItems.map(item => item.badge.award?.id);
  const newBadges = items
    .filter(item => item.isUnseen && !knownAwardIds.includes(item.badge.award.id))
    .map(item => item.badge);
  return newBadges.length > 0 ? <Banner badges={newBadges} onDismiss={handleDismiss} /> : null;
}

/**
 * Announces badges that were earned since the list was last loaded, on whichever screen is open. It
 * interrupts nothing: a tap opens BadgeUnlock, and otherwise Badges offers them later.
 */
export function BadgeUnlockBanner() {
  const { currentData: collection } = useListBadgesQuery();
  return collection ? (
    <InkTheme>
      <NewBadgeWatcher items={collection.items} />
    </InkTheme>
  ) : null;
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  banner: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  card: {
    borderWidth: 1,
    borderColor: colors.accentText,
    backgroundColor: colors.control,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
}));
