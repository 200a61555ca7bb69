import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useListRoutinesQuery } from '../../data/api/content';
import { useGetKeepAliveQuery } from '../../data/api/territory';
import { useGetTestEligibilityQuery } from '../../data/api/training';
import { useSession } from '../../data/useSession';
import { useUnits } from '../../data/useCurrentUser';
import { formatSessionSummary, formatSessionTitle } from '../../format/session';
import { formatDuration } from '../../format/time';
import { FREE_RUN_BLOCKS } from '../../recording/plans';

const NOT_FOUND = { code: 'not_found', status: 404 };

function formatTotalDuration(blocks) {
  return formatDuration(blocks.reduce((total, block) => total + block.durationSec, 0));
}

/**
 * Loads the workout that the route's parameters name; without any it is a free run.
 * @returns {{workout?: object, subtitle?: string, query?: object}} Until there is a `workout`,
 *   `query` says why not.
 */
export function useRequestedWorkout({ sessionId, routineId, isTestWarmUp, isAfterTest }) {
  const { t } = useTranslation('recording');
  const units = useUnits();
  const sessionQuery = useSession(sessionId);
  const routinesQuery = useListRoutinesQuery(routineId ? undefined : skipToken);
  const eligibilityQuery = useGetTestEligibilityQuery(isTestWarmUp ? undefined : skipToken);

  const session = sessionQuery.currentData;
  if (session && isAfterTest) {
    // The test has completed the session, so its remaining blocks are a workout of their own.
    const testIndex = session.blocks.findIndex(block => block.effort === 'maximal');
    const blocks = session.blocks.slice(testIndex + 1);
    return {
      workout: { type: 'freeRun', title: t('start.afterTest'), blocks },
      subtitle: formatTotalDuration(blocks),
    };
  }
  if (sessionId) {
    return session
      ? {
          workout: {
            sessionId,
            type: session.type,
            title: formatSessionTitle(session),
            blocks: session.blocks,
          },
          subtitle: formatSessionSummary(session, units),
        }
      : { query: sessionQuery };
  }
  if (routineId) {
    const routine = routinesQuery.data?.items.find(({ id }) => id === routineId);
    return routine
      ? {
          workout: {
            type: routine.type,
            title: t(`learn:routines.names.${routineId}`),
            blocks: routine.blocks,
          },
          subtitle: formatTotalDuration(routine.blocks),
        }
      : { query: routinesQuery.data ? { ...routinesQuery, error: NOT_FOUND } : routinesQuery };
  }
  if (isTestWarmUp) {
    const blocks = eligibilityQuery.data?.warmUp;
    return blocks
      ? {
          workout: { isTestWarmUp, type: 'freeRun', title: t('start.testWarmUp'), blocks },
          subtitle: formatTotalDuration(blocks),
        }
      : { query: eligibilityQuery };
  }
  return {
    workout: { type: 'freeRun', title: t('freeRun'), blocks: FREE_RUN_BLOCKS },
    subtitle: t('start.freeRunSubtitle'),
  };
}

/**
 * Returns the cells to save, with the past route through them if the runner chose it or it was
 * picked for this session.
 * @returns {import('../../recording/plans').Guide | undefined}
 */
export function useKeepAliveGuide({ sessionId, routeWorkoutId, routineId, isTestWarmUp }) {
  // The suggestion for the next run is the one that Home and the map have cached for offline use.
  const nextRunQuery = useGetKeepAliveQuery(routineId || isTestWarmUp ? skipToken : {});
  const isOtherSession = Boolean(sessionId) && nextRunQuery.currentData?.session?.id !== sessionId;
  const sessionQuery = useGetKeepAliveQuery(isOtherSession ? { sessionId } : skipToken);
  const keepAlive = (isOtherSession ? sessionQuery : nextRunQuery).currentData;
  const showsRoute = Boolean(routeWorkoutId) || (Boolean(sessionId) && keepAlive?.kind === 'run');

  return useMemo(() => {
    if (!keepAlive?.targets.length) {
      return undefined;
    }
    return { targets: keepAlive.targets, route: showsRoute ? keepAlive.route?.route : undefined };
  }, [keepAlive, showsRoute]);
}
