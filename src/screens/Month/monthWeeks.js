import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { addCalendarDays, listWeekDates } from '../../format/plan';
import { formatDate } from '../../format/time';

/**
 * @typedef {object} MonthWeek
 * @property {string[]} dates From Monday to Sunday.
 * @property {string[]} planDates The dates within the plan.
 * @property {import('../../data/generated/schema').Session[]} sessions
 * @property {number} runSec Without optional sessions.
 * @property {import('../../data/generated/schema').TrainingPhase} [phase]
 * @property {boolean} isRecoveryWeek
 */

function sumRunSec(sessions) {
  return sessions.reduce((total, session) => total + (session.isOptional ? 0 : session.runSec), 0);
}

function findLongestSession(sessions) {
  const longestSec = Math.max(...sessions.map(session => session.runSec));
  return sessions.find(session => session.runSec === longestSec);
}

/**
 * @param {import('../../data/generated/schema').Plan} plan
 * @returns {MonthWeek[]}
 */
export function listMonthWeeks({ startDate, endDate, sessions }) {
  const weeks = [];
  let monday = formatDate(startOfISOWeek(parseISO(startDate)), 'iso');
  while (monday <= endDate) {
    const dates = listWeekDates(monday);
    const weekSessions = sessions.filter(session => dates.includes(session.scheduledDate));
    const runSec = sumRunSec(weekSessions);
    weeks.push({
      dates,
      planDates: dates.filter(date => date >= startDate && date <= endDate),
      sessions: weekSessions,
      runSec,
      // A calendar week can straddle two plan weeks, so it is named after the larger part.
      phase: findLongestSession(weekSessions)?.phase,
      isRecoveryWeek: 2 * sumRunSec(weekSessions.filter(each => each.isRecoveryWeek)) > runSec,
    });
    monday = addCalendarDays(monday, 7);
  }
  return weeks;
}
