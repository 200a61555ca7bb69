import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../data/connectivitySlice';
import { useUploads } from '../../data/useUploads';
import { formatDate } from '../../format/time';
import { useServices } from '../../services/ServicesContext';

// The share of a session, or of its running, at which the server counts it as done.
const COMPLETION_RATIO = 0.7;

function completesSession({ status, body, figures }, { id, durationSec, runSec }) {
  if (status === 'refused' || body.sessionId !== id) {
    return false;
  }
  const isRunDone = runSec > 0 && figures.runDurationSec >= runSec * COMPLETION_RATIO;
  return isRunDone || figures.durationSec >= durationSec * COMPLETION_RATIO;
}

const countDone = sessions =>
  sessions.filter(session => session.status === 'done' && !session.isOptional).length;

/**
 * Returns Home with what the server has not seen: the workouts that wait to upload and, while
 * offline, the phone's date, as the cached Home may be days old.
 * @param {import('../../data/generated/schema').Home} [home]
 */
export function useCurrentHome(home) {
  const { clock } = useServices();
  const isOffline = useSelector(selectIsOffline);
  const uploads = useUploads();
  if (!home?.nextSession) {
    return home;
  }
  const phoneDate = formatDate(clock.now(), 'iso');
  const today = isOffline && phoneDate > home.today ? phoneDate : home.today;
  if (today === home.today && uploads.length === 0) {
    return home;
  }

  const applyUploads = session =>
    uploads.some(upload => completesSession(upload, session))
      ? { ...session, status: 'done' }
      : session;
  const sessions = home.week.sessions.map(applyUploads);
  const nextSession = sessions.find(
    session =>
      session.status === 'planned' && !session.isOptional && session.scheduledDate >= today,
  );
  return {
    ...home,
    today,
    week: { ...home.week, sessions, doneCount: countDone(sessions) },
    nextSession: nextSession ?? applyUploads(home.nextSession),
  };
}
