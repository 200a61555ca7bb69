import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { addCalendarDays, listWeekDates } from '../../format/plan';
import { formatDate } from '../../format/time';

/**
 * Splits a plan into weeks from Monday to Sunday.
 * @param {import('../../data/generated/schema').Plan} plan
 * @returns {{dates: string[], planDates: string[], sessions: object[], runSec: number}[]}
 *   `planDates` has the dates within the plan, and `runSec` leaves out optional sessions.
 */
export function listMonthWeeks({ startDate, endDate, sessions }) {
  const weeks = [];
  let monday = formatDate(startOfISOWeek(parseISO(startDate)), 'iso');
  while (monday <= endDate) {
    const dates = listWeekDates(monday);
    const weekSessions = sessions.filter(session => dates.includes(session.scheduledDate));
    weeks.push({
      dates,
      planDates: dates.filter(date => date >= startDate && date <= endDate),
      sessions: weekSessions,
      runSec: weekSessions
        .filter(session => !session.isOptional)
        .reduce((total, session) => total + session.runSec, 0),
    });
    monday = addCalendarDays(monday, 7);
  }
  return weeks;
}
