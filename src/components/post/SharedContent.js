import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnits } from '../../data/useCurrentUser';
import { formatBadgeCriteria } from '../../format/badge';
import { listSharedWorkoutStats } from '../../format/community';
import { formatDate } from '../../format/time';
import { createThemedStyles } from '../../theme';
import { BadgeArt } from '../badge/BadgeArt';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { Stat, StatRow } from '../Stat';
import { Text } from '../Text';

function SharedBadge({ badge }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const units = useUnits();
  const isMonthly = badge.category === 'monthly';
  return (
    <View style={styles.badge}>
      <BadgeArt badge={badge} size={76} />
      <View style={styles.badgeLabels}>
        <Text variant="caption" color="textSecondary">
          {isMonthly
            ? t('badges.monthlyKind', { month: formatDate(badge.month, 'month') })
            : t(`badges.kinds.${badge.category}`)}
        </Text>
        <Text variant="heading">{badge.title}</Text>
        <Text variant="caption" color="textSecondary">
          {formatBadgeCriteria(badge, units)}
        </Text>
      </View>
    </View>
  );
}

/**
 * The workout or badge that a post shows.
 * @param {{content: {workout?: object, badge?: object}, routeHeight?: number}} props `content` is a
 *   post or a draft.
 */
export function SharedContent({ content: { workout, badge }, routeHeight = 170 }) {
  const styles = useStyles();
  const units = useUnits();
  if (badge) {
    return <SharedBadge badge={badge} />;
  }
  return (
    <>
      {workout.route ? (
        <RouteThumbnail
          route={workout.route}
          cells={workout.cells}
          height={routeHeight}
          style={styles.route}
        />
      ) : null}
      <StatRow>
        {listSharedWorkoutStats(workout, units).map(stat => (
          <Stat key={stat.label} {...stat} />
        ))}
      </StatRow>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, isDark, isLargeText, spacing }) => ({
  route: isDark ? { backgroundColor: colors.page } : {},
  badge: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    gap: spacing.md,
  },
  badgeLabels: { flexShrink: 1 },
}));
