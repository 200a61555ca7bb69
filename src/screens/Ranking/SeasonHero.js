import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroCard } from '../../components/Card';
import { Hexagon } from '../../components/Hexagon';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { formatNumber } from '../../format/number';
import { getInitials } from '../../format/text';
import { formatDate } from '../../format/time';
import { createThemedStyles, useTheme } from '../../theme';
import { EntryLink, formatEntryName } from './EntryLink';

// From left to right.
const PODIUM = [
  { index: 1, medal: 'silver', size: 60 },
  { index: 0, medal: 'gold', size: 82 },
  { index: 2, medal: 'bronze', size: 60 },
];
export const PODIUM_SIZE = PODIUM.length;

function PodiumStep({ entry, index, medal, size }) {
  const { t } = useTranslation('community');
  const { colors } = useTheme();
  const styles = useStyles();

  if (!entry) {
    return (
      <View style={styles.step}>
        <Hexagon size={size} color={colors.control} style={styles.medal} />
        <Text variant="caption" color="textSecondary">
          {t('ranking.podiumOpen', { rank: index + 1 })}
        </Text>
        <Text variant="heading" color="textSecondary">
          {t('noValue')}
        </Text>
      </View>
    );
  }
  return (
    <EntryLink entry={entry} style={styles.step}>
      <Hexagon size={size} color={colors.medals[medal]} style={styles.medal}>
        {entry.runner ? (
          <Text variant="heading" color="onBright">
            {getInitials(entry.runner.displayName)}
          </Text>
        ) : (
          <UserRound size={24} color={colors.onBright} />
        )}
      </Hexagon>
      <Text
        variant="caption"
        color={entry.isViewer ? 'text' : 'textSecondary'}
        align="center"
        numberOfLines={2}
        style={styles.name}
      >
        {t('ranking.podiumName', { rank: entry.rank, name: formatEntryName(entry) })}
      </Text>
      <Text isTabular variant="heading">
        {formatNumber(entry.points)}
      </Text>
    </EntryLink>
  );
}

/** The season's name, its days left and its first three runners. */
export function SeasonHero({ ranking: { season, items }, isFriendsOnly, hasPodium }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const isFinal = season.daysLeft === 0;
  return (
    <HeroCard>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="overline" color="textSecondary">
            {t('ranking.season', {
              month: formatDate(season.month, isFinal ? 'monthYear' : 'month'),
            })}
          </Text>
          <Text variant="title" role="heading">
            {isFriendsOnly ? t('ranking.friendsTitle') : season.regionName}
          </Text>
        </View>
        <Pill
          label={isFinal ? t('ranking.final') : t('ranking.daysLeft', { count: season.daysLeft })}
          tone={season.daysLeft === 1 ? 'warning' : 'neutral'}
        />
      </View>
      {hasPodium ? (
        <View style={styles.podium}>
          {PODIUM.map(step => (
            <PodiumStep key={step.medal} entry={items[step.index]} {...step} />
          ))}
        </View>
      ) : null}
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ isLargeText, spacing }) => ({
  header: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1 },
  podium: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  step: { flex: 1, alignItems: 'center' },
  medal: { marginBottom: spacing.sm },
  name: { maxWidth: '100%' },
}));
