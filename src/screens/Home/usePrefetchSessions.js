import { useEffect } from 'react';
import { usePrefetchPlan } from '../../data/api/plan';

const MAX_AGE_SEC = 3600;

/**
 * Caches the details of the coming sessions, so that they open and start without a connection.
 * @param {import('../../data/generated/schema').Home} [home]
 */
export function usePrefetchSessions(home) {
  const prefetchSession = usePrefetchPlan('getSession', { ifOlderThan: MAX_AGE_SEC });

  useEffect(() => {
    const sessions = home ? [home.nextSession, ...home.week.sessions] : [];
    sessions
      .filter(session => session?.status === 'planned')
      .forEach(session => prefetchSession({ sessionId: session.id }));
  }, [home, prefetchSession]);
}
