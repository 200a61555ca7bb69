import Check from 'lucide-react-native/icons/check';
import Gauge from 'lucide-react-native/icons/gauge';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroCard } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useGetSessionQuery } from '../../data/api/plan';
import { useUnits } from '../../data/useCurrentUser';
import { formatNumber } from '../../format/number';
import { formatSessionTitle } from '../../format/session';
import { formatClock, formatDate } from '../../format/time';
import { formatWorkoutType } from '../../format/workout';
import { createThemedStyles } from '../../theme';
import { countBlocksOnTarget, countSets } from './figures';
import { SummaryMap } from './SummaryMap';

const SOURCE_ICONS = { treadmill: Gauge, watch: Watch };

function useWorkoutTitle(workout) {
  const { sessionId } = workout;
  const { currentData: session } = useGetSessionQuery({ sessionId }, { skip: !sessionId });
  return session ? formatSessionTitle(session) : (workout.title ?? formatWorkoutType(workout));
}

function MainStats({ workout }) {
  const { t } = useTranslation('workout');
  const units = useUnits();
  const time = <Stat label={t('summary.time')} value={formatClock(workout.durationSec)} />;
  if (workout.source === 'none') {
    const setCounts = countSets(workout.sets);
    return (
      <StatRow>
        {time}
        {setCounts.total > 0 ? (
          <Stat label={t('summary.sets')} value={t('summary.countOf', setCounts)} />
        ) : null}
      </StatRow>
    );
  }
  return (
    <StatRow>
      <Stat
        label={t('summary.distance')}
        unit={units.distanceUnit}
        value={units.formatDistance(workout.distanceM)}
      />
      {time}
      <Stat
        label={t('summary.pace')}
        unit={units.paceUnit}
        value={units.formatAveragePace(workout.runDurationSec, workout.distanceM)}
      />
    </StatRow>
  );
}

/** The third figure is the most telling one that the workout has. */
function ClosingStat({ workout }) {
  const { t } = useTranslation('workout');
  const blockCounts = countBlocksOnTarget(workout.blocks);
  const setCounts = countSets(workout.sets);
  if (blockCounts.total > 0) {
    return <Stat isSmall label={t('summary.onTarget')} value={t('summary.countOf', blockCounts)} />;
  }
  if (setCounts.total > 0) {
    return <Stat isSmall label={t('summary.sets')} value={t('summary.countOf', setCounts)} />;
  }
  return <Stat isSmall label={t('summary.steps')} value={formatNumber(workout.steps)} />;
}

function SecondaryStats({ workout }) {
  const { t } = useTranslation('workout');
  const hasRun = workout.source !== 'none';
  if (!workout.avgHr && !workout.calories) {
    return null;
  }
  return (
    <StatRow>
      <Stat isSmall label={t('summary.avgHr')} value={formatNumber(workout.avgHr)} />
      <Stat
        isSmall
        label={t('summary.calories')}
        unit={workout.isCaloriesEstimated ? t('summary.estimated') : undefined}
        value={formatNumber(workout.calories)}
      />
      {hasRun ? <ClosingStat workout={workout} /> : null}
    </StatRow>
  );
}

/** @param {{workout: object, isAnimated: boolean}} props `workout` is stored or provisional. */
export function SummaryHero({ workout, isAnimated }) {
  const { t } = useTranslation('workout');
  const styles = useStyles();
  const title = useWorkoutTitle(workout);
  const { route, source, startedAt, isSessionCompleted } = workout;
  const sourceIcon = SOURCE_ICONS[source];

  return (
    <HeroCard style={styles.hero}>
      {route ? <SummaryMap route={route} cells={workout.cells} isAnimated={isAnimated} /> : null}
      <View>
        <Text variant="caption" color="textSecondary">
          {t('summary.startedAt', {
            date: formatDate(startedAt, 'weekdayDayMonth'),
            time: formatDate(startedAt, 'time'),
          })}
        </Text>
        <Text variant="subtitle" role="heading">
          {title}
        </Text>
      </View>
      <MainStats workout={workout} />
      <SecondaryStats workout={workout} />
      {isSessionCompleted || sourceIcon ? (
        <View style={styles.pills}>
          {isSessionCompleted ? (
            <Pill tone="success" icon={Check} label={t('summary.sessionDone')} />
          ) : null}
          {sourceIcon ? <Pill icon={sourceIcon} label={t(`summary.sources.${source}`)} /> : null}
        </View>
      ) : null}
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  hero: { gap: spacing.md },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
