import { i18n } from '../i18n';
import { formatSessionType } from './session';

/**
 * Returns the name of a workout's type, such as "Treadmill run" or "Easy run + strength".
 * @param {{type?: string, source: string, setCount?: number}} workout
 */
export function formatWorkoutType({ type = 'freeRun', source, setCount }) {
  const title =
    type === 'freeRun' ? i18n.t(`workout:unplanned.${source}`) : formatSessionType(type);
  return setCount > 0 && source !== 'none' ? i18n.t('session:withStrength', { title }) : title;
}

/**
 * Describes a queued upload in the shape of a Workout, with what the phone measured.
 * @param {import('../recording/upload').Upload} upload
 */
export function toProvisionalWorkout({ id, body, figures }) {
  return {
    ...figures,
    id,
    source: body.source,
    sessionId: body.sessionId,
    cells: figures.cells.map(h3Index => ({ h3Index })),
    blocks: [],
    sets: body.sets ?? [],
  };
}
