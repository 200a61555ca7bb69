// Sessions of a runner with a MAS of 13.2 km/h, in the week of NOW_MS (Wednesday 13 January 2027).

export const PLAN_ID = '00000000-0000-4000-8000-0000000000a1';
const MAS_KMH = 13.2;

function buildPace(minPctMas, maxPctMas) {
  const calculatePace = pctMas => 360000 / (MAS_KMH * pctMas);
  return { slowSecPerKm: calculatePace(minPctMas), fastSecPerKm: calculatePace(maxPctMas) };
}

export function buildRunBlock(role, effort, durationSec, minPctMas, maxPctMas = minPctMas) {
  const target = minPctMas && {
    intensityPctMas: Math.floor((minPctMas + maxPctMas) / 2),
    minPctMas,
    maxPctMas,
    pace: buildPace(minPctMas, maxPctMas),
  };
  return { kind: 'run', role, effort, durationSec, ...target };
}

/** Numbers `workBlocks` and puts `recovery` between them. */
export function buildRepeats(workBlocks, recovery) {
  return workBlocks
    .flatMap((work, index) =>
      [work, recovery].map(block => ({
        ...block,
        repeatNumber: index + 1,
        repeatCount: workBlocks.length,
      })),
    )
    .slice(0, -1);
}

function buildMobilityBlock(role, durationSec, exerciseIds) {
  const dose = { sets: 1, holdSec: 30, restSec: 0, isPerSide: role === 'coolDown' };
  const exercises = exerciseIds.map(exerciseId => ({ exerciseId, ...dose }));
  return { kind: 'mobility', role, durationSec, exercises };
}

const buildEasyBlock = (role, durationSec) => buildRunBlock(role, 'easy', durationSec, 60, 70);

const DYNAMIC_BLOCK = buildMobilityBlock('warmUp', 120, [
  'ankle-circles',
  'hip-circles',
  'high-knee-march',
  'walking-lunge',
]);
const STATIC_BLOCK = buildMobilityBlock('coolDown', 240, [
  'calf-stretch',
  'quadriceps-stretch',
  'hamstring-stretch',
  'hip-flexor-stretch',
]);
const SETS = { sets: 3, restSec: 45, isPerSide: false };
const REPS = { ...SETS, minReps: 10, maxReps: 15 };
const STRENGTH_BLOCK = {
  kind: 'strength',
  role: 'main',
  durationSec: 1140,
  exercises: [
    { exerciseId: 'split-squat', ...REPS, isPerSide: true },
    { exerciseId: 'standing-calf-raise', ...REPS },
    { exerciseId: 'glute-bridge', ...REPS },
    { exerciseId: 'clamshell', ...REPS, isPerSide: true },
    { exerciseId: 'plank', ...SETS, holdSec: 30 },
  ],
};

/** Each session type's usual content, without mobility. */
const TEMPLATES = {
  easy: { format: 'easyRun', codes: ['easyRun'], blocks: [buildEasyBlock('main', 2100)] },
  hybrid: {
    type: 'easy',
    format: 'easyRun',
    codes: ['easyRun', 'strengthAfterRun'],
    blocks: [buildEasyBlock('main', 1500), STRENGTH_BLOCK],
  },
  long: { format: 'longRun', codes: ['longRun'], blocks: [buildEasyBlock('main', 3900)] },
  intervals: {
    format: 'longIntervals',
    codes: ['intervals'],
    blocks: [
      buildEasyBlock('warmUp', 720),
      ...buildRepeats(
        Array(5).fill(buildRunBlock('work', 'intervals', 180, 100)),
        buildRunBlock('recovery', 'easy', 120, 60),
      ),
      buildEasyBlock('coolDown', 360),
    ],
  },
  threshold: {
    format: 'thresholdPyramid',
    codes: ['threshold'],
    blocks: [
      buildEasyBlock('warmUp', 900),
      ...buildRepeats(
        [90, 180, 270, 180, 90].map(seconds => buildRunBlock('work', 'threshold', seconds, 90)),
        buildRunBlock('recovery', 'easy', 60, 60),
      ),
      buildEasyBlock('coolDown', 570),
    ],
  },
  runWalk: {
    format: 'runWalk',
    reasons: [{ code: 'runWalk', params: { stage: 3, stageCount: 10 } }, { code: 'talkTest' }],
    blocks: [
      buildRunBlock('warmUp', 'walk', 300),
      ...buildRepeats(
        Array(6).fill(buildRunBlock('work', 'easy', 90)),
        buildRunBlock('recovery', 'walk', 120),
      ),
      buildRunBlock('coolDown', 'walk', 360),
    ],
  },
  strength: { format: 'strength', codes: ['strength'], blocks: [STRENGTH_BLOCK] },
  test: {
    format: 'test',
    codes: ['retest'],
    blocks: [
      buildEasyBlock('warmUp', 900),
      buildRunBlock('main', 'maximal', 360),
      buildEasyBlock('coolDown', 1200),
    ],
  },
  race: {
    format: 'race',
    codes: ['race'],
    blocks: [
      buildEasyBlock('warmUp', 600),
      {
        ...buildRunBlock('main', 'race', 3210),
        distanceM: 10000,
        pace: { slowSecPerKm: 326, fastSecPerKm: 316 },
      },
      buildRunBlock('coolDown', 'walk', 300),
    ],
  },
};

const sumDurations = blocks => blocks.reduce((total, block) => total + block.durationSec, 0);

/**
 * Returns a planned session, whose id follows from its date.
 * @param {keyof typeof TEMPLATES} templateName
 * @returns {import('../../src/data/generated/schema').Session}
 */
export function buildSession(templateName = 'intervals', overrides = {}) {
  const { type = templateName, format, codes, reasons, ...template } = TEMPLATES[templateName];
  const scheduledDate = overrides.scheduledDate ?? '2027-01-13';
  const blocks = [DYNAMIC_BLOCK, ...template.blocks, STATIC_BLOCK];
  const runSec = sumDurations(blocks.filter(block => block.kind === 'run'));
  return {
    id: `00000000-0000-4000-8000-0000${scheduledDate.replaceAll('-', '')}`,
    planId: PLAN_ID,
    scheduledDate,
    type,
    format,
    phase: 'build',
    status: 'planned',
    isRecoveryWeek: false,
    isOptional: false,
    isEditable: overrides.status !== 'done',
    durationSec: sumDurations(blocks),
    runSec,
    distanceM: Math.round(runSec * (format === 'longIntervals' ? 2.8 : 2.38)),
    blocks,
    reasons: reasons ?? codes.map(code => ({ code })),
    ...overrides,
  };
}
