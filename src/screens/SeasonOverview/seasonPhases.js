import { addCalendarDays } from '../../format/plan';

/** @typedef {import('../../data/generated/schema').TrainingWeek} TrainingWeek */

/** The key of the theme's `colors.blocks` for each phase. */
export const TONE_BY_PHASE = {
  foundation: 'easy',
  base: 'easy',
  build: 'threshold',
  peak: 'intervals',
  taper: 'tempo',
  recovery: 'mobility',
  return: 'mobility',
};

/** @param {TrainingWeek} week */
export function containsDate(week, date) {
  return week.startDate <= date && date <= addCalendarDays(week.startDate, 6);
}

/**
 * Groups consecutive weeks of the same phase.
 * @param {TrainingWeek[]} weeks
 * @returns {{phase: TrainingWeek['phase'], weeks: TrainingWeek[]}[]}
 */
export function groupByPhase(weeks) {
  const groups = [];
  for (const week of weeks) {
    if (groups.at(-1)?.phase !== week.phase) {
      groups.push({ phase: week.phase, weeks: [] });
    }
    groups.at(-1).weeks.push(week);
  }
  return groups;
}
