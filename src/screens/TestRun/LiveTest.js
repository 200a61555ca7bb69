import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { GpsPill } from '../../components/GpsReadiness';
import { HeartRateStat } from '../../components/recording/LiveStats';
import { Screen } from '../../components/Screen';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/useCurrentUser';
import { formatNumber } from '../../format/number';
import { formatClock } from '../../format/time';
import { COUNTDOWN_SEC } from '../../recording/recorder';
import { createThemedStyles, useTheme } from '../../theme';
import { getTestStage, projectDistanceM } from './coaching';
import { TestClock } from './TestClock';

function LiveClock({ snapshot: { status, countdownSec, durationSec, remainingSec, distanceM } }) {
  const { t } = useTranslation('training');
  const { colors } = useTheme();

  if (status === 'countdown') {
    return (
      <TestClock
        fraction={countdownSec / COUNTDOWN_SEC}
        color={colors.success}
        value={String(countdownSec)}
        caption={t('run.countdown.caption')}
        title={t('run.countdown.title')}
        message={t('run.countdown.message')}
      />
    );
  }
  const stage = getTestStage(durationSec, remainingSec);
  const projectedM = projectDistanceM(distanceM, durationSec, remainingSec);
  return (
    <TestClock
      fraction={durationSec / (durationSec + remainingSec)}
      color={stage === 'final' ? colors.blocks.intervals : undefined}
      value={formatClock(remainingSec)}
      caption={t('run.remaining')}
      title={t(`run.stages.${stage}`)}
      message={
        projectedM > 0
          ? t('run.projection', { distance: formatNumber(projectedM) })
          : t('run.openingHint')
      }
    />
  );
}

/** @param {{snapshot: import('../../recording/snapshot').Snapshot, onStop: () => void}} props */
export function LiveTest({ snapshot, onStop }) {
  const { t } = useTranslation('training');
  const styles = useStyles();
  const units = useUnits();
  const { plan, gpsQuality, distanceM, paceSecPerKm } = snapshot;

  return (
    <Screen
      header={
        <View style={styles.header}>
          <Text variant="overline" color="textSecondary">
            {t(`testNames.${plan.testType}`)}
          </Text>
          <GpsPill quality={gpsQuality} />
        </View>
      }
      footer={
        <>
          <StatRow style={styles.figures}>
            <Stat label={t('distance')} unit={t('meters')} value={formatNumber(distanceM)} />
            <Stat
              label={t('run.pace')}
              unit={units.paceUnit}
              value={units.formatPace(paceSecPerKm)}
            />
            <HeartRateStat />
          </StatRow>
          <Button title={t('run.stop')} icon={Square} variant="secondary" onPress={onStop} />
        </>
      }
    >
      <LiveClock snapshot={snapshot} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  figures: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.card },
}));
