import { StyleSheet, View } from 'react-native';
import { CalendarDay, WeekdayLabels } from '../../components/CalendarDay';
import { findDaySession, listWeekDates } from '../../format/plan';

/** @param {{week: import('../../data/generated/schema').HomeWeek, today: string}} props */
export function WeekStrip({ week, today }) {
  const dates = listWeekDates(week.startDate);

  return (
    <View style={styles.strip}>
      <WeekdayLabels dates={dates} />
      <View style={styles.days}>
        {dates.map(date => (
          <CalendarDay
            key={date}
            date={date}
            session={findDaySession(week.sessions, date)}
            isToday={date === today}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -6, marginBottom: -4 },
  days: { flexDirection: 'row' },
});
