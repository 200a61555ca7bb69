import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../data/connectivitySlice';
import { formatDate } from '../../format/time';
import { useServices } from '../../services/ServicesContext';

/**
 * Returns Home as of the phone's date while offline, when the cached one may be days old.
 * @param {import('../../data/generated/schema').Home} [home]
 */
export function useCurrentHome(home) {
  const { clock } = useServices();
  const isOffline = useSelector(selectIsOffline);
  const today = formatDate(clock.now(), 'iso');

  if (!isOffline || !home?.nextSession || today <= home.today) {
    return home;
  }
  const nextSession = home.week.sessions.find(
    session =>
      session.status === 'planned' && !session.isOptional && session.scheduledDate >= today,
  );
  return { ...home, today, nextSession: nextSession ?? home.nextSession };
}
