import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroCard } from '../../components/Card';
import { HexagonEmblem } from '../../components/EmptyState';
import { ExerciseFigure } from '../../components/ExerciseFigure';
import { Text } from '../../components/Text';
import { useExercisesById } from '../../data/api/content';
import { useGetSessionQuery } from '../../data/api/plan';
import { formatSessionTitle } from '../../format/session';
import { formatDate } from '../../format/time';
import { formatWorkoutType } from '../../format/workout';
import { createThemedStyles, useTheme } from '../../theme';
import { SummaryMap } from './SummaryMap';
import { SummaryStats } from './SummaryStats';

const SOURCE_ICONS = { gps: Footprints, treadmill: Footprints, watch: Watch, none: PersonStanding };

function useWorkoutTitle(workout) {
  const { sessionId } = workout;
  const { currentData: session } = useGetSessionQuery({ sessionId }, { skip: !sessionId });
  return session ? formatSessionTitle(session) : (workout.title ?? formatWorkoutType(workout));
}

function FirstExerciseFigure({ sets }) {
  return <ExerciseFigure exercise={useExercisesById().get(sets[0].exerciseId)} height={140} />;
}

function Artwork({ workout: { route, cells, source, sets }, isAnimated }) {
  const styles = useStyles();
  if (route) {
    return <SummaryMap route={route} cells={cells} isAnimated={isAnimated} />;
  }
  return (
    <View style={styles.artwork}>
      {source === 'none' && sets.length > 0 ? (
        <FirstExerciseFigure sets={sets} />
      ) : (
        <HexagonEmblem icon={SOURCE_ICONS[source]} />
      )}
    </View>
  );
}

function Overline({ workout: { startedAt, source, sessionId, isSessionCompleted } }) {
  const { t } = useTranslation('workout');
  const { colors } = useTheme();
  const styles = useStyles();
  const start = t('summary.startedAt', {
    date: formatDate(startedAt, 'weekdayDayMonth'),
    time: formatDate(startedAt, 'time'),
  });
  // The title of a workout without a session names its source already.
  const isSourceShown = sessionId && (source === 'treadmill' || source === 'watch');

  return (
    <View style={styles.overline}>
      <Text variant="caption" color="textSecondary">
        {isSourceShown ? `${start} · ${t(`summary.sources.${source}`)}` : start}
      </Text>
      {isSessionCompleted ? (
        <View style={styles.completion}>
          <Check size={15} color={colors.success} />
          <Text variant="captionStrong" color="success">
            {t('summary.sessionDone')}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

/** @param {{workout: object, isAnimated: boolean}} props `workout` is stored or provisional. */
export function SummaryHero({ workout, isAnimated }) {
  const styles = useStyles();
  const title = useWorkoutTitle(workout);
  return (
    <HeroCard style={styles.hero}>
      <Artwork workout={workout} isAnimated={isAnimated} />
      <View>
        <Overline workout={workout} />
        <Text variant="subtitle" role="heading">
          {title}
        </Text>
      </View>
      <SummaryStats workout={workout} />
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  hero: { gap: spacing.md },
  artwork: { alignItems: 'center', paddingVertical: spacing.xs },
  overline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  completion: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
