import { i18n } from '../i18n';

/**
 * Formats a lesson's length, with its XP while that can still be earned.
 * @param {import('../data/generated/schema').Lesson} lesson
 */
export function formatLessonDetails({ readingMinutes, xp, completedAt }) {
  const key = completedAt || xp === 0 ? 'learn:lessons.minutes' : 'learn:lessons.minutesAndXp';
  return i18n.t(key, { minutes: readingMinutes, xp });
}
