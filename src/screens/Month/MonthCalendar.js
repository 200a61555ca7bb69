import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CalendarDay, WeekdayLabels } from '../../components/CalendarDay';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { findDaySession } from '../../format/plan';
import { findHybridBlock, formatSessionType, getSessionTone } from '../../format/session';
import { createThemedStyles, useTheme } from '../../theme';

const LEGEND_TONES = ['easy', 'tempo', 'threshold', 'intervals', 'strength', 'mobility'];

function Legend({ sessions }) {
  const { t } = useTranslation('plan');
  const { colors } = useTheme();
  const styles = useStyles();
  const tones = sessions.flatMap(session => [
    getSessionTone(session.type),
    findHybridBlock(session) && 'strength',
  ]);

  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_TONES.filter(tone => tones.includes(tone)).map(tone => (
        <View key={tone} style={styles.legendItem}>
          <View style={[styles.dot, { backgroundColor: colors.blocks[tone] }]} />
          <Text variant="caption" color="textSecondary">
            {tone === 'easy' ? t('monthView.easyTone') : formatSessionType(tone)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** @param {{weeks: import('./monthWeeks').MonthWeek[], today: string}} props */
export function MonthCalendar({ weeks, today }) {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <WeekdayLabels dates={weeks[0].dates} />
      {weeks.map(week => (
        <View key={week.dates[0]} style={styles.week}>
          {week.dates.map(date =>
            week.planDates.includes(date) ? (
              <CalendarDay
                key={date}
                date={date}
                session={findDaySession(week.sessions, date)}
                isToday={date === today}
              />
            ) : (
              <View key={date} style={styles.emptyDay} />
            ),
          )}
        </View>
      ))}
      <Legend sessions={weeks.flatMap(week => week.sessions)} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  card: { gap: 0, paddingHorizontal: spacing.xs },
  week: { flexDirection: 'row', marginBottom: spacing.xs },
  emptyDay: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
}));
