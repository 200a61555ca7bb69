import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroCard } from '../../components/Card';
import { FriendActions } from '../../components/runner/FriendActions';
import { RunnerAvatar } from '../../components/runner/RunnerAvatar';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/useCurrentUser';
import { formatNumber } from '../../format/number';
import { createThemedStyles } from '../../theme';

/** @param {{profile: import('../../data/generated/schema').RunnerProfile}} props */
export function ProfileHero({ profile: { runner, relationship, regionName, totals } }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const units = useUnits();

  const strangerCaption = t(
    relationship === 'requestReceived' ? 'runner.wantsFriendship' : 'runner.friendsOnly',
  );
  return (
    <HeroCard>
      <View style={styles.identity}>
        <RunnerAvatar runner={runner} size={68} />
        <View style={styles.labels}>
          <Text variant="subtitle" role="heading">
            {runner.displayName}
          </Text>
          <Text color="textSecondary">
            {totals
              ? t('runner.regionAndXp', { region: regionName, xp: formatNumber(totals.xp) })
              : strangerCaption}
          </Text>
        </View>
      </View>
      {totals ? (
        <StatRow>
          <Stat
            label={t('stats.distance')}
            unit={units.distanceUnit}
            value={units.formatDistance(totals.distanceM, 0)}
          />
          <Stat label={t('stats.workouts')} value={formatNumber(totals.workoutCount)} />
          <Stat label={t('stats.cells')} value={formatNumber(totals.capturedCellCount)} />
        </StatRow>
      ) : null}
      {relationship === 'self' ? null : (
        <FriendActions runner={runner} relationship={relationship} />
      )}
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ isLargeText, isNarrow, spacing }) => ({
  identity:
    isLargeText || isNarrow
      ? { gap: spacing.md }
      : { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  labels: { flexShrink: 1 },
}));
