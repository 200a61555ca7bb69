import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { useGetSessionQuery } from './api/plan';
import { generatedApi } from './generated/endpoints';

const selectHome = generatedApi.endpoints.getHome.select();
const selectCurrentPlan = generatedApi.endpoints.getCurrentPlan.select();

function selectListedSession(state, sessionId) {
  const home = selectHome(state).data;
  const plan = selectCurrentPlan(state).data;
  const sessions = [home?.nextSession, ...(home?.week?.sessions ?? []), ...(plan?.sessions ?? [])];
  return sessions.find(session => session && session.id === sessionId);
}

/**
 * Returns the query of a session. Until it answers, `currentData` is the session from the cached
 * week or month, so a session that was never opened still starts offline.
 * @param {string} [sessionId] Without one nothing is fetched.
 */
export function useSession(sessionId) {
  const query = useGetSessionQuery(sessionId ? { sessionId } : skipToken);
  const listedSession = useSelector(state => selectListedSession(state, sessionId));
  return { ...query, currentData: query.currentData ?? listedSession };
}
