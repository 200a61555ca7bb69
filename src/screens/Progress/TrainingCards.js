import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { WeeklyBarChart } from '../../components/charts/WeeklyBarChart';
import { WeeklyCard } from '../../components/charts/WeeklyCard';
import { Stat, StatRow } from '../../components/Stat';
import { useUnits } from '../../data/useCurrentUser';
import { usePreferences } from '../../data/usePreferences';
import { formatNumber } from '../../format/number';
import { useTheme } from '../../theme';

const MIN_RANGE_BPM = 10;
const MIN_RANGE_KG = 2;
const MIN_RANGE_XP = 50;

export function DistanceCard({ weeks, plannedDistanceM }) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const units = useUnits();

  const hasRuns = weeks.some(week => week.distanceM > 0);
  const getDetail = week =>
    week === weeks.at(-1) && plannedDistanceM > 0
      ? t('planned', { amount: units.formatDistance(plannedDistanceM, 0) })
      : t('distance.workouts', { count: week.workoutCount });

  return (
    <WeeklyCard
      label={t('distance.label')}
      unit={units.distanceUnit}
      weeks={weeks}
      getValue={week => week.distanceM}
      formatValue={distanceM => units.formatDistance(distanceM, 1)}
      getDetail={getDetail}
      emptyMessage={t('distance.empty')}
      chart={WeeklyBarChart}
    >
      {hasRuns ? null : (
        <Button
          isSmall
          variant="tinted"
          title={t('distance.startRun')}
          onPress={() => navigation.navigate('StartWorkout')}
        />
      )}
    </WeeklyCard>
  );
}

export function TotalsCard({ weeks }) {
  const { t } = useTranslation('progress');
  const units = useUnits();
  const sumField = field => weeks.reduce((total, week) => total + week[field], 0);

  if (sumField('workoutCount') === 0) {
    return null;
  }
  return (
    <Card>
      <StatRow>
        <Stat
          label={t('totals.distance')}
          unit={units.distanceUnit}
          value={units.formatDistance(sumField('distanceM'), 0)}
        />
        <Stat label={t('totals.hours')} value={formatNumber(sumField('durationSec') / 3600, 1)} />
        <Stat label={t('totals.workouts')} value={formatNumber(sumField('workoutCount'))} />
      </StatRow>
    </Card>
  );
}

export function HeartRateCard({ weeks }) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const [{ isHealthSyncEnabled }] = usePreferences();

  const needsConnection = !isHealthSyncEnabled && !weeks.some(week => week.easyRunHr);

  return (
    <WeeklyCard
      label={t('heartRate.label')}
      unit={t('heartRate.unit')}
      weeks={weeks}
      getValue={week => week.easyRunHr}
      explanation={t('heartRate.explanation')}
      emptyMessage={t(isHealthSyncEnabled ? 'heartRate.empty' : 'heartRate.notConnected')}
      chartProps={{ minRange: MIN_RANGE_BPM, color: colors.cells.rival }}
    >
      {needsConnection ? (
        <Button
          isSmall
          variant="tinted"
          title={t('heartRate.connect')}
          onPress={() => navigation.navigate('HealthSync')}
        />
      ) : null}
    </WeeklyCard>
  );
}

export function XpCard({ weeks }) {
  const { t } = useTranslation('progress');
  return (
    <WeeklyCard
      label={t('xp.label')}
      weeks={weeks}
      getValue={week => week.totalXp}
      getDetail={week => t('xp.earned', { xp: formatNumber(week.xpEarned) })}
      emptyMessage={t('xp.empty')}
      chartProps={{ minRange: MIN_RANGE_XP }}
    />
  );
}

export function WeightCards({ weeks }) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const units = useUnits();
  return (
    <>
      <WeeklyCard
        label={t('weight.label')}
        unit={units.weightUnit}
        weeks={weeks}
        getValue={week => week.weightKg}
        formatValue={units.formatWeight}
        emptyMessage={t('weight.empty')}
        chartProps={{ minRange: MIN_RANGE_KG, color: colors.success }}
      >
        <Button
          isSmall
          variant="tinted"
          title={t('weight.log')}
          onPress={() => navigation.navigate('WeightLog')}
        />
      </WeeklyCard>
      <WeeklyCard
        label={t('energy.label')}
        unit={t('energy.unit')}
        weeks={weeks}
        getValue={week => week.calories}
        explanation={t('energy.explanation')}
        emptyMessage={t('energy.empty')}
        chart={WeeklyBarChart}
        chartProps={{ color: colors.blocks.intervals }}
      />
    </>
  );
}
