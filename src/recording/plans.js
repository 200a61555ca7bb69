/**
 * What a recording follows. It is stored with the recording, so it needs no network.
 *
 * @typedef {object} Plan
 * @property {'workout' | 'test'} kind
 * @property {'gps' | 'treadmill' | 'none'} source
 * @property {SessionBlock[]} blocks A free run is one run block without `durationSec`. Each
 *   prescribed exercise also has its `name`.
 * @property {string} [type] The session's type, or freeRun.
 * @property {string} [title]
 * @property {string} [sessionId]
 * @property {'5min' | '6min'} [testType]
 * @property {boolean} [isTestWarmUp]
 * @property {Guide} [guide]
 *
 * @typedef {object} Guide The keep-alive suggestion.
 * @property {string} [route] An encoded polyline.
 * @property {import('../data/generated/schema').KeepAliveTarget[]} targets
 *
 * @typedef {import('../data/generated/schema').SessionBlock} SessionBlock
 * @typedef {Map<string, import('../data/generated/schema').Exercise>} ExercisesById
 */

export const FREE_RUN_BLOCKS = [{ kind: 'run', role: 'main' }];

/** @param {SessionBlock[]} blocks */
export function hasRunning(blocks) {
  return blocks.some(block => block.kind === 'run');
}

/**
 * @param {import('../data/generated/schema').PrescribedExercise} prescribed
 * @param {ExercisesById} exercisesById Empty if the catalogue has never loaded.
 * @returns {import('./exerciseBlock').Prescription}
 */
export function addExerciseName(prescribed, exercisesById) {
  const { exerciseId } = prescribed;
  const nameFromId = exerciseId[0].toUpperCase() + exerciseId.slice(1).replaceAll('-', ' ');
  return { ...prescribed, name: exercisesById.get(exerciseId)?.name ?? nameFromId };
}

/**
 * @param {Omit<Plan, 'kind' | 'source'>} workout
 * @param {'gps' | 'treadmill'} runSource Applies if the workout has running.
 * @param {ExercisesById} exercisesById
 * @returns {Plan}
 */
export function createWorkoutPlan({ blocks, guide, ...workout }, runSource, exercisesById) {
  const source = hasRunning(blocks) ? runSource : 'none';
  return {
    ...workout,
    kind: 'workout',
    source,
    guide: source === 'gps' ? guide : undefined,
    blocks: blocks.map(block => ({
      ...block,
      exercises: block.exercises?.map(exercise => addExerciseName(exercise, exercisesById)),
    })),
  };
}

/**
 * @param {'5min' | '6min'} testType
 * @param {number} durationSec
 * @returns {Plan}
 */
export function createTestPlan(testType, durationSec) {
  const block = { kind: 'run', role: 'main', effort: 'maximal', durationSec };
  return { kind: 'test', source: 'gps', testType, blocks: [block] };
}
