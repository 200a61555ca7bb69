import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnits } from '../data/useCurrentUser';
import { formatDayLabel } from '../format/plan';
import { buildSessionBars, formatSessionSummary, formatSessionTitle } from '../format/session';
import { formatDate } from '../format/time';
import { createThemedStyles, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { WorkoutBars } from './WorkoutBars';

function SessionPreview({ session }) {
  const { t } = useTranslation('plan');
  const { colors, isLargeText, isNarrow } = useTheme();
  const styles = useStyles();

  if (session.status === 'done') {
    return <CircleCheck size={24} color={colors.success} />;
  }
  if (session.status !== 'planned') {
    return (
      <Text variant="captionStrong" color="textSecondary">
        {t(`status.${session.status}`)}
      </Text>
    );
  }
  // At this size the opening and closing mobility would be slivers.
  const mainBlocks = session.blocks.filter(
    block => block.kind !== 'mobility' || session.type === 'mobility',
  );
  return isLargeText || isNarrow ? null : (
    <WorkoutBars bars={buildSessionBars(mainBlocks)} height={24} style={styles.bars} />
  );
}

/**
 * A dated row of a session list, which opens the session.
 * @param {{session: import('../data/generated/schema').Session, isToday: boolean}} props
 */
export function SessionRow({ session, isToday }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const summary = formatSessionSummary(session, useUnits());
  const dateColor = isToday ? 'accentText' : 'textSecondary';
  const isDropped = session.status === 'skipped' || session.status === 'missed';

  return (
    <Touchable
      aria-label={`${formatDayLabel(session.scheduledDate, session)}, ${summary}`}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
      style={styles.row}
    >
      <View style={styles.date}>
        <Text variant="heading" color={dateColor} isTabular>
          {formatDate(session.scheduledDate, 'day')}
        </Text>
        <Text variant="micro" color={dateColor} style={styles.weekday}>
          {formatDate(session.scheduledDate, 'shortWeekday')}
        </Text>
      </View>
      <View style={[styles.card, (isDropped || session.isOptional) && styles.outlinedCard]}>
        <View style={styles.labels}>
          <Text variant="bodyStrong" color={isDropped ? 'textSecondary' : 'text'}>
            {formatSessionTitle(session)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
        </View>
        <SessionPreview session={session} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { width: 40, alignItems: 'center' },
  weekday: { textTransform: 'uppercase' },
  card: {
    flex: 1,
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.md - 1,
    borderWidth: 1.5,
    borderColor: colors.card,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  outlinedCard: { borderColor: colors.track, backgroundColor: colors.page },
  labels: isLargeText ? { alignSelf: 'stretch' } : { flex: 1 },
  bars: { width: 72 },
}));
