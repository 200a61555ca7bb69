import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BadgeArt } from '../../components/badge/BadgeArt';
import { HeroCard } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useUnits } from '../../data/useCurrentUser';
import { formatBadgeCriteria, formatBadgeLabel } from '../../format/badge';
import { formatDate } from '../../format/time';
import { createThemedStyles } from '../../theme';
import { BadgeStatus } from './BadgeStatus';

/** The badges that can be earned only in the current month, in the colours that they will have. */
export function MonthHero({ month, items, onSelect }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const units = useUnits();
  return (
    <HeroCard>
      <View>
        <Text variant="overline" color="textSecondary">
          {t('badges.exclusive')}
        </Text>
        <Text variant="title" role="heading">
          {t('badges.monthTitle', { month: formatDate(month, 'month') })}
        </Text>
      </View>
      {items.map(item => (
        <Touchable
          key={item.badge.code}
          aria-label={formatBadgeLabel(item, units)}
          onPress={() => onSelect(item)}
          style={styles.row}
        >
          <BadgeArt isPreview badge={item.badge} size={72} />
          <View style={styles.labels}>
            <Text variant="bodyStrong">{item.badge.title}</Text>
            <Text variant="caption" color="textSecondary">
              {formatBadgeCriteria({ criteria: item.badge.criteria }, units)}
            </Text>
            <BadgeStatus progress={item} />
          </View>
        </Touchable>
      ))}
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ isLargeText, spacing }) => ({
  row: isLargeText
    ? { gap: spacing.sm }
    : { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flexGrow: 1, flexShrink: 1, gap: 2 },
}));
