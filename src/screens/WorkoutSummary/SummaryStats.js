import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Stat, StatRow } from '../../components/Stat';
import { useUnits } from '../../data/useCurrentUser';
import { formatNumber } from '../../format/number';
import { formatClock } from '../../format/time';
import { useTheme } from '../../theme';
import { countBlocksOnTarget, countSets } from './figures';

const HOUR_SEC = 3600;

/** The last figure is the most telling one that the workout has, if any. */
function findClosingStat(workout, t) {
  const blockCounts = countBlocksOnTarget(workout.blocks);
  const setCounts = countSets(workout.sets);
  if (setCounts.total > 0 && blockCounts.total <= 1) {
    return { label: t('summary.sets'), value: t('summary.countOf', setCounts) };
  }
  if (blockCounts.total > 0) {
    return { label: t('summary.onTarget'), value: t('summary.countOf', blockCounts) };
  }
  return workout.steps ? { label: t('summary.steps'), value: formatNumber(workout.steps) } : null;
}

/** Returns the styles of three columns, which make room for a time of an hour or more. */
function useColumnStyles(durationSec) {
  const { isLargeText } = useTheme();
  const hasHours = durationSec >= HOUR_SEC && !isLargeText;
  return [undefined, hasHours && styles.wideColumn, hasHours && styles.narrowColumn];
}

function StatColumns({ stats, durationSec, isSmall = false }) {
  const { isLargeText } = useTheme();
  const columnStyles = useColumnStyles(durationSec);
  const columns = isLargeText ? stats.filter(Boolean) : stats;
  return (
    <StatRow>
      {columns.map((stat, index) =>
        stat ? (
          <Stat key={index} isSmall={isSmall} style={columnStyles[index]} {...stat} />
        ) : (
          <View key={index} style={[styles.emptyColumn, columnStyles[index]]} />
        ),
      )}
    </StatRow>
  );
}

/** @param {{workout: object}} props `workout` is stored or provisional. */
export function SummaryStats({ workout }) {
  const { t } = useTranslation('workout');
  const units = useUnits();
  const { distanceM, durationSec, runDurationSec, avgHr, calories } = workout;
  const hasRun = workout.source !== 'none';

  const closingStat = findClosingStat(workout, t);
  const time = { label: t('summary.time'), value: formatClock(durationSec) };
  const runStats = [
    {
      label: t('summary.distance'),
      unit: units.distanceUnit,
      value: units.formatDistance(distanceM),
    },
    time,
    {
      label: t('summary.pace'),
      unit: units.paceUnit,
      value: units.formatAveragePace(runDurationSec, distanceM),
    },
  ];
  const healthStats = [
    { label: t('summary.avgHr'), value: formatNumber(avgHr) },
    {
      label: t('summary.calories'),
      unit: workout.isCaloriesEstimated ? t('summary.estimated') : undefined,
      value: formatNumber(calories),
    },
  ];

  return (
    <>
      <StatColumns stats={hasRun ? runStats : [time, closingStat]} durationSec={durationSec} />
      {avgHr || calories ? (
        <StatColumns
          isSmall
          stats={hasRun ? [...healthStats, closingStat] : healthStats}
          durationSec={durationSec}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  wideColumn: { flexGrow: 1.15 },
  narrowColumn: { flexGrow: 0.8 },
  emptyColumn: { flexGrow: 1, flexBasis: 0 },
});
