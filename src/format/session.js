// Words and drawings for the server's sessions, blocks and reason codes.
import { i18n } from '../i18n';
import { formatClock, formatDuration } from './time';

/** @typedef {import('../data/generated/schema').Session} Session */
/** @typedef {import('../data/generated/schema').SessionBlock} SessionBlock */
/** @typedef {import('../components/WorkoutBars').WorkoutBar} WorkoutBar */

const t = i18n.getFixedT(null, 'session');

const TONE_BY_EFFORT = {
  walk: 'recovery',
  easy: 'easy',
  tempo: 'tempo',
  threshold: 'threshold',
  intervals: 'intervals',
  strides: 'threshold',
  maximal: 'intervals',
  race: 'intervals',
};
const TONE_BY_TYPE = {
  easy: 'easy',
  long: 'easy',
  runWalk: 'easy',
  walk: 'easy',
  tempo: 'tempo',
  threshold: 'threshold',
  intervals: 'intervals',
  test: 'intervals',
  race: 'intervals',
  strength: 'strength',
  mobility: 'mobility',
};
const EXACT_DURATION_LIMIT_SEC = 600;

/** Formats a block's length, with its seconds where they matter: "90 s", "2:30 min", "25 min". */
export function formatBlockDuration(durationSec) {
  const hasSeconds = durationSec % 60 !== 0 && durationSec > 120;
  return hasSeconds && durationSec < EXACT_DURATION_LIMIT_SEC
    ? t('duration.minutes', { minutes: formatClock(durationSec) })
    : formatDuration(durationSec);
}

/** Formats "5 × 3 min", or the amount alone for one repeat. */
function formatRepeats(count, amount) {
  return count > 1 ? t('repeats', { count, amount }) : amount;
}

/** @param {Session['type']} type */
export function formatSessionType(type) {
  return t(`types.${type}`);
}

/** @param {Session['phase']} phase */
export function formatPhase(phase) {
  return t(`phases.${phase}`);
}

/**
 * Returns the strength block of a session that also has running.
 * @param {Pick<Session, 'blocks'>} session
 */
export function findHybridBlock({ blocks }) {
  const hasRun = blocks.some(block => block.kind === 'run');
  return hasRun ? blocks.find(block => block.kind === 'strength') : undefined;
}

/**
 * Formats "5 × 3 min intervals" or "Easy run + strength".
 * @param {Pick<Session, 'type' | 'format' | 'blocks'>} session
 */
export function formatSessionTitle(session) {
  const workBlocks = session.blocks.filter(block => block.role === 'work');
  const duration = formatBlockDuration(workBlocks[0]?.durationSec ?? 0);
  const title = t([`formats.${session.format}`, `types.${session.type}`], {
    duration,
    repeats: formatRepeats(workBlocks.length, duration),
  });
  return findHybridBlock(session) ? t('withStrength', { title }) : title;
}

/**
 * Formats "25 min run · 5 exercises" or "65 min run · 9.3 km".
 * @param {Session} session
 * @param {import('./units').Units} units
 */
export function formatSessionSummary(session, units) {
  const strength = session.blocks.find(block => block.kind === 'strength');
  const activity = ['walk', 'runWalk'].includes(session.type) ? session.type : 'run';
  const race = session.blocks.find(block => block.effort === 'race');
  const distanceM = race?.distanceM ?? session.distanceM;
  return [
    session.isOptional && t('summary.optional'),
    session.runSec > 0
      ? t(`summary.${activity}`, { duration: formatDuration(race?.durationSec ?? session.runSec) })
      : formatDuration(session.durationSec),
    strength
      ? t('summary.exercises', { count: strength.exercises.length })
      : distanceM > 0 && !session.isOptional && units.formatDistanceWithUnit(distanceM),
  ]
    .filter(Boolean)
    .join(' · ');
}

/**
 * @param {Session['type']} type
 * @returns {WorkoutBar['tone']} A key of the theme's `colors.blocks`.
 */
export function getSessionTone(type) {
  return TONE_BY_TYPE[type];
}

/**
 * @param {SessionBlock} block
 * @returns {WorkoutBar['tone']} A key of the theme's `colors.blocks`.
 */
export function getBlockTone({ kind, role, effort }) {
  if (kind !== 'run') {
    return kind;
  }
  if (role === 'main' && effort === 'walk') {
    return 'easy';
  }
  return role === 'main' || role === 'work' ? (TONE_BY_EFFORT[effort] ?? 'easy') : 'recovery';
}

/**
 * @param {SessionBlock[]} blocks
 * @returns {WorkoutBar[]} One bar a block.
 */
export function buildSessionBars(blocks) {
  return blocks.map(block => ({ tone: getBlockTone(block), durationSec: block.durationSec }));
}

/**
 * Formats "Warm-up", "Interval", "Jog" or "Stretch".
 * @param {SessionBlock} block
 */
export function formatBlockTitle({ kind, role, effort = 'easy' }) {
  if (kind !== 'run') {
    return t(kind === 'strength' ? 'blocks.strength' : `blocks.mobility.${role}`);
  }
  if (role === 'work' && effort === 'easy') {
    return t('blocks.jog');
  }
  return t([`blocks.${effort === 'walk' ? 'walk' : 'run'}.${role}`, `blocks.efforts.${effort}`]);
}

function formatRange(min, max) {
  return min === max ? String(min) : `${min}–${max}`;
}

/**
 * Formats a run block's "60–70% MAS · 7:35–6:30 /km", or how it should feel.
 * @param {SessionBlock} block
 * @param {import('./units').Units} units
 */
export function formatBlockTarget({ pace, minPctMas, maxPctMas, effort }, units) {
  if (!pace || !minPctMas) {
    return t([`target.${effort}`, 'target.byFeel']);
  }
  return t('target.paced', {
    percent: formatRange(minPctMas, maxPctMas),
    pace: units.formatPaceRange(pace.slowSecPerKm, pace.fastSecPerKm),
    unit: units.paceUnit,
  });
}

/**
 * Formats "3 × 8–12 reps each side" or "30 s".
 * @param {import('../data/generated/schema').PrescribedExercise} exercise
 */
export function formatDose({ sets, minReps, maxReps, holdSec, isPerSide }) {
  const amount = holdSec
    ? formatDuration(holdSec)
    : t('dose.reps', { range: formatRange(minReps, maxReps) });
  const dose = formatRepeats(sets, amount);
  return isPerSide ? t('dose.perSide', { dose }) : dose;
}

/**
 * Returns the sentence of a reason, or an empty string for a code that is newer than the app.
 * @param {import('../data/generated/schema').PlanReason} reason
 */
export function formatReason({ code, params = {} }) {
  return t(`reasons.${code}`, {
    defaultValue: '',
    replace: {
      ...params,
      area: params.area && t(`bodyAreas.${params.area}`).toLowerCase(),
      distance: params.distance && t(`raceDistances.${params.distance}`),
    },
  });
}

/** @param {import('../data/generated/schema').PlanReason[]} reasons */
export function formatReasons(reasons) {
  return reasons.map(formatReason).filter(Boolean).join(' ');
}
