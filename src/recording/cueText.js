import { formatBlockTitle } from '../format/session';
import { i18n } from '../i18n';
import { getMiddlePaceSecPerKm } from './paceTarget';
import { isTimedBlock } from './timeline';

const translate = (key, values) => i18n.t(`cues.${key}`, { ns: 'recording', ...values });

/** Spells a duration out, since speech engines read "5:30" as a time of day. */
function spellDuration(durationSec) {
  const totalSec = Math.round(durationSec);
  const counts = { minutes: Math.floor(totalSec / 60), seconds: totalSec % 60 };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => translate(unit, { count }))
    .join(' ');
}

function spellPace(paceSecPerKm, units) {
  const duration = spellDuration((paceSecPerKm * units.distanceUnitM) / 1000);
  return translate(`${units.system}.pace`, { duration });
}

/** Names a block, with its repeat number if it has one: "Interval 3 of 5". */
export function formatBlockName(block) {
  const name = block.durationSec ? formatBlockTitle(block) : i18n.t('recording:freeRun');
  const { role, repeatNumber, repeatCount } = block;
  return role === 'work' && repeatCount > 1
    ? i18n.t('recording:repeat', { name, repeatNumber, repeatCount })
    : name;
}

function describeBlock(block, units) {
  const name = formatBlockName(block);
  if (block.kind !== 'run') {
    return translate('exerciseBlock', { name });
  }
  if (!isTimedBlock(block)) {
    return translate(block.effort === 'race' ? 'raceStart' : 'go');
  }
  const duration = spellDuration(block.durationSec);
  if (!block.pace || block.role === 'recovery') {
    return translate('runBlock', { name, duration });
  }
  const pace = spellPace(getMiddlePaceSecPerKm(block.pace), units);
  return translate('pacedBlock', { name, duration, pace });
}

/**
 * @param {import('./cueSchedule').Cue} cue
 * @param {import('../format/units').Units} units
 * @returns {string | undefined} Undefined for a cue that only vibrates.
 */
export function getCueText(cue, units) {
  switch (cue.type) {
    case 'countdown':
    case 'cellCaptured':
      return undefined;
    case 'block':
      return describeBlock(cue.block, units);
    case 'runComplete':
      if (cue.nextBlock?.effort === 'race') {
        return translate('warmUpCompleteBeforeRace');
      }
      return translate(cue.nextBlock ? 'runCompleteBeforeExercises' : 'runComplete');
    case 'prepare':
      return translate(`prepare.${cue.set.side ?? 'both'}`, { name: cue.name });
    case 'split':
      return translate(`${units.system}.split`, {
        count: cue.count,
        pace: spellPace(cue.paceSecPerKm, units),
      });
    case 'tooFast':
    case 'tooSlow':
      return translate(cue.type, { pace: spellPace(cue.paceSecPerKm, units) });
    default:
      return translate(cue.type, { name: cue.name, duration: spellDuration(cue.durationSec ?? 0) });
  }
}
