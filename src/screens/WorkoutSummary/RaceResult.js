import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Hexagon } from '../../components/Hexagon';
import { Text } from '../../components/Text';
import { useCurrentUser, useUnits } from '../../data/useCurrentUser';
import { useSession } from '../../data/useSession';
import { formatClock } from '../../format/time';
import { isRaceDistanceCovered } from '../../recording/race';
import { createThemedStyles, useTheme } from '../../theme';

/** Compares a finished race with its prediction and, while the goal is still this race, its target. */
function listComparisons({ durationSec, plannedDurationSec }, session, goal, t) {
  const formatDifference = otherSec => formatClock(Math.abs(durationSec - otherSec));
  const comparisons = [];
  if (durationSec !== plannedDurationSec) {
    const isAhead = durationSec < plannedDurationSec;
    const difference = formatDifference(plannedDurationSec);
    comparisons.push({ isAhead, text: t(isAhead ? 'race.faster' : 'race.slower', { difference }) });
  }
  if (goal?.targetTimeSec && goal.raceDate === session.scheduledDate) {
    const isAhead = durationSec <= goal.targetTimeSec;
    const text = t(isAhead ? 'race.targetMet' : 'race.targetMissed', {
      target: formatClock(goal.targetTimeSec),
      difference: formatDifference(goal.targetTimeSec),
    });
    comparisons.push({ isAhead, text });
  }
  return comparisons;
}

/**
 * The time of the race itself, without its warm-up and cool-down. Null for any other workout.
 * @param {{workout: import('./figures').Workout}} props
 */
export function RaceResult({ workout }) {
  const { t } = useTranslation('workout');
  const { colors } = useTheme();
  const styles = useStyles();
  const units = useUnits();
  const { goal } = useCurrentUser();
  const result = workout.blocks.find(block => block.zone === 'race' && block.distanceM > 0);
  const { currentData: session } = useSession(result && workout.sessionId);
  if (!result) {
    return null;
  }
  const race = session?.blocks.find(block => block.effort === 'race');
  const isFinished = race && isRaceDistanceCovered(result.distanceM, race.distanceM);
  const comparisons = isFinished ? listComparisons(result, session, goal, t) : [];

  return (
    <Card>
      <View style={styles.heading}>
        <Hexagon size={64} color={colors.accent}>
          <Trophy size={28} color={colors.onAccent} />
        </Hexagon>
        <View style={styles.figures}>
          <Text variant="overline" color="textSecondary" role="heading">
            {t('race.title')}
          </Text>
          <Text variant="stat">{formatClock(result.durationSec)}</Text>
          <Text variant="caption" color="textSecondary">
            {t('race.pace', {
              distance: units.formatDistanceWithUnit(result.distanceM),
              pace: units.formatAveragePace(result.durationSec, result.distanceM),
              unit: units.paceUnit,
            })}
          </Text>
        </View>
      </View>
      {comparisons.length > 0 ? (
        <View style={styles.comparisons}>
          {comparisons.map(({ text, isAhead }) => (
            <Text key={text} variant="bodyStrong" color={isAhead ? 'success' : 'textSecondary'}>
              {text}
            </Text>
          ))}
        </View>
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  figures: { flex: 1 },
  comparisons: { gap: spacing.xs },
}));
