import { i18n } from '../i18n';
import { formatDuration } from './time';

export const BODY_AREAS = ['knee', 'calf', 'foot', 'shin', 'hip', 'back', 'shoulder'];

const MOBILITY_PATTERNS = ['dynamic', 'static'];

/**
 * @param {import('../data/generated/schema').Exercise} [exercise]
 * @returns {'strength' | 'mobility'} The kind of block that holds the exercise.
 */
export function getExerciseKind(exercise) {
  return MOBILITY_PATTERNS.includes(exercise?.pattern) ? 'mobility' : 'strength';
}

/**
 * Formats a suggested dose as "3 × 10 reps each side" or "30 s".
 * @param {import('../data/generated/schema').ExerciseDose} dose
 */
export function formatSuggestedDose({ setCount, repCount, durationSec, isPerSide }) {
  const amount = repCount
    ? i18n.t('learn:dose.reps', { count: repCount })
    : formatDuration(durationSec);
  const sets = setCount > 1 ? i18n.t('learn:dose.sets', { setCount, amount }) : amount;
  return isPerSide ? i18n.t('learn:dose.perSide', { sets }) : sets;
}

/**
 * @param {import('../data/generated/schema').Exercise} exercise
 * @param {import('../data/generated/schema').Me} user
 * @returns {string[]} The user's injury areas that rule the exercise out.
 */
export function listConflictingAreas(exercise, user) {
  return exercise.excludedAreas.filter(area => user.anamnesis.injuryAreas.includes(area));
}
