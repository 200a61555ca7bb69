export function buildPose(overrides) {
  const arm = [
    [0, 139],
    [-1, 110],
    [1, 82],
  ];
  const leg = [
    [0, 91],
    [0, 48],
    [0, 6],
    [15, 6],
  ];
  return {
    view: 'side',
    head: [0, 164],
    spine: [leg[0], [0, 141]],
    nearArm: arm,
    farArm: arm,
    nearLeg: leg,
    farLeg: leg,
    props: [],
    ...overrides,
  };
}

/** @returns {import('../../src/data/generated/schema').Exercise} */
export function buildExercise(overrides) {
  return {
    id: 'squat',
    name: 'Squat',
    pattern: 'squat',
    chainStep: 2,
    excludedAreas: ['knee'],
    equipment: [],
    dose: { setCount: 3, repCount: 12, isPerSide: false },
    purpose: 'Strengthens the thighs.',
    cues: ['Sit back and down.', 'Press through the whole foot.'],
    commonMistake: 'Letting the knees fall inwards.',
    figure: { start: buildPose(), end: buildPose() },
    ...overrides,
  };
}

/** @returns {import('../../src/data/generated/schema').Lesson} */
export function buildLesson(overrides) {
  return {
    id: 'run-tall',
    topic: 'posture',
    title: 'Run tall',
    summary: 'One line from ankle to ear.',
    body: '## Lean from the ankles\n\nKeep your **hips** forward.',
    drill: '1. Stand tall.\n2. Tip forward.',
    diagram: {
      svg: '<svg viewBox="0 0 320 200"><circle cx="160" cy="100" r="40"/></svg>',
      description: 'A runner leaning from the ankles.',
    },
    readingMinutes: 2,
    xp: 20,
    ...overrides,
  };
}

/** @returns {import('../../src/data/generated/schema').Routine} */
export function buildLibraryRoutine({
  id = 'legs',
  type = 'strength',
  durationSec = 900,
  exerciseIds = ['squat'],
} = {}) {
  const amount =
    type === 'strength' ? { sets: 3, minReps: 8, maxReps: 12 } : { sets: 1, holdSec: 30 };
  const exercises = exerciseIds.map(exerciseId => ({
    exerciseId,
    restSec: type === 'strength' ? 45 : 0,
    isPerSide: false,
    ...amount,
  }));
  return { id, type, durationSec, blocks: [{ kind: type, role: 'main', durationSec, exercises }] };
}
