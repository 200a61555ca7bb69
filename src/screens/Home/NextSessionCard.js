import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStartSession } from '../../components/useStartSession';
import { WorkoutBars } from '../../components/WorkoutBars';
import { useUnits } from '../../data/useCurrentUser';
import { formatNumber } from '../../format/number';
import { addCalendarDays } from '../../format/plan';
import { buildSessionBars, formatSessionTitle } from '../../format/session';
import { formatClock, formatDate } from '../../format/time';
import { getMiddlePaceSecPerKm } from '../../recording/paceTarget';
import { createThemedStyles, useTheme } from '../../theme';

/** Returns the middle pace of the session's main effort, if that has a pace. */
function findTargetPace(blocks) {
  const mainBlocks = blocks.filter(block => block.role === 'main' || block.role === 'work');
  const pace = mainBlocks.find(block => block.kind === 'run')?.pace;
  return pace && getMiddlePaceSecPerKm(pace);
}

function SessionStats({ session }) {
  const { t } = useTranslation('plan');
  const units = useUnits();
  const paceSecPerKm = findTargetPace(session.blocks);
  const strength = session.blocks.find(block => block.kind === 'strength');
  const race = session.blocks.find(block => block.effort === 'race');
  const distanceM = race?.distanceM ?? session.distanceM;

  return (
    <StatRow>
      {race ? (
        <Stat label={t('home.next.predicted')} value={formatClock(race.durationSec)} />
      ) : (
        <Stat
          label={t('home.next.time')}
          unit={t('units.minutes')}
          value={formatNumber(session.durationSec / 60)}
        />
      )}
      {paceSecPerKm ? (
        <Stat
          label={t('home.next.target')}
          unit={units.paceUnit}
          value={units.formatPace(paceSecPerKm)}
        />
      ) : null}
      {distanceM > 0 ? (
        <Stat
          label={t('home.next.distance')}
          unit={units.distanceUnit}
          value={units.formatDistance(distanceM, 1)}
        />
      ) : null}
      {strength && !paceSecPerKm ? (
        <Stat label={t('home.next.exercises')} value={formatNumber(strength.exercises.length)} />
      ) : null}
    </StatRow>
  );
}

function formatOverline({ scheduledDate: date, status }, today, t) {
  if (status === 'done') {
    return t('home.next.queued');
  }
  if (date === today) {
    return t('home.next.today');
  }
  return date === addCalendarDays(today, 1)
    ? t('home.next.tomorrow')
    : t('home.next.later', { date: formatDate(date, 'weekdayDayMonth') });
}

/**
 * The content of Home's hero while a session is ahead. Only today's session starts from here.
 * @param {{home: import('../../data/generated/schema').Home}} props
 */
export function NextSessionCard({ home: { nextSession: session, today, week, prompts } }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const startButton = useStartSession(session);

  const isToday = session.scheduledDate === today && session.status === 'planned';
  const isDoneToday = week.sessions.some(
    each => each.scheduledDate === today && each.status === 'done',
  );
  const isAfterTest = prompts.some(prompt => prompt.kind === 'afterTest');
  const doneLabel = t(isAfterTest ? 'home.next.testDone' : 'home.next.doneToday');
  const openSession = () => navigation.navigate('SessionDetail', { sessionId: session.id });

  return (
    <>
      {isToday ? null : (
        <Pill
          icon={isDoneToday ? CircleCheck : Moon}
          tone={isDoneToday ? 'success' : 'neutral'}
          label={isDoneToday ? doneLabel : t('home.next.restToday')}
        />
      )}
      <Touchable onPress={openSession} style={styles.summary}>
        <View style={styles.heading}>
          <View style={styles.titles}>
            <Text variant="overline" color="textSecondary">
              {formatOverline(session, today, t)}
            </Text>
            <Text variant="subtitle">{formatSessionTitle(session)}</Text>
          </View>
          <ChevronRight size={20} color={colors.textSecondary} />
        </View>
        <WorkoutBars bars={buildSessionBars(session.blocks)} />
        <SessionStats session={session} />
      </Touchable>
      {isToday ? (
        <Button {...startButton} />
      ) : (
        <Button variant="secondary" title={t('home.next.view')} onPress={openSession} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, gap: 2 },
}));
