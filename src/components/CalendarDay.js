import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';
import { formatDayLabel } from '../format/plan';
import { findHybridBlock, getSessionTone } from '../format/session';
import { formatDate } from '../format/time';
import { createThemedStyles, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

function SessionMarks({ session }) {
  const { colors } = useTheme();
  const styles = useStyles();

  if (session.status === 'done') {
    return <Check size={13} strokeWidth={3.5} color={colors.success} />;
  }
  if (session.status !== 'planned') {
    return <Minus size={13} strokeWidth={3} color={colors.outline} />;
  }
  const tones = [getSessionTone(session.type), findHybridBlock(session) && 'strength'];
  return tones.filter(Boolean).map(tone => {
    const color = colors.blocks[tone];
    const fill = session.isOptional ? undefined : color;
    return <View key={tone} style={[styles.dot, { borderColor: color, backgroundColor: fill }]} />;
  });
}

/**
 * A day of a week strip or month grid, which opens its session.
 * @param {object} props
 * @param {string} props.date
 * @param {import('../data/generated/schema').Session} [props.session]
 * @param {boolean} props.isToday
 */
export function CalendarDay({ date, session, isToday }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const Container = session ? Touchable : View;
  const containerProps = session
    ? { onPress: () => navigation.navigate('SessionDetail', { sessionId: session.id }) }
    : { accessible: true, role: 'img' };
  const numberColor = session ? 'text' : 'textSecondary';

  return (
    <Container aria-label={formatDayLabel(date, session)} style={styles.day} {...containerProps}>
      <View style={[styles.number, isToday && styles.today]}>
        <Text variant="button" color={isToday ? 'page' : numberColor} isTabular>
          {formatDate(date, 'day')}
        </Text>
      </View>
      <View style={styles.marks}>{session ? <SessionMarks session={session} /> : null}</View>
    </Container>
  );
}

/** The weekday names above a row of CalendarDays. */
export function WeekdayLabels({ dates }) {
  const { isLargeText } = useTheme();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.labels}>
      {dates.map(date => (
        <Text
          key={date}
          variant={isLargeText ? 'micro' : 'caption'}
          color="textSecondary"
          align="center"
          style={styles.label}
        >
          {formatDate(date, 'shortWeekday')}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText, radii }) => ({
  day: { flex: 1, alignItems: 'center' },
  number: {
    width: isLargeText ? 40 : 34,
    height: isLargeText ? 40 : 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { backgroundColor: colors.text },
  marks: { height: 13, flexDirection: 'row', alignItems: 'center', gap: 2 },
  dot: { width: 7, height: 7, borderWidth: 1.5, borderRadius: radii.pill },
  labels: { flexDirection: 'row', marginBottom: 2 },
  label: { flex: 1 },
}));
