import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { countDaysUntil, formatComingDay } from '../../format/territory';
import { useServices } from '../../services/ServicesContext';

/**
 * Returns the Button props that follow a keep-alive suggestion, if there is one. A route for a
 * later session leads to that session, so that the map never adds a run to the plan.
 */
export function useKeepAliveAction(keepAlive) {
  const { t } = useTranslation('territory');
  const { clock } = useServices();
  const navigation = useNavigation();
  if (!keepAlive) {
    return undefined;
  }

  const { kind, route, session } = keepAlive;
  if (session && countDaysUntil(session.scheduledDate, clock.now()) > 0) {
    const day = formatComingDay(session.scheduledDate, clock.now());
    return {
      title: t('keepAlive.action.later', { day }),
      onPress: () => navigation.navigate('SessionDetail', { sessionId: session.id }),
    };
  }
  const params = { sessionId: session?.id, routeWorkoutId: route?.workoutId };
  return {
    title: t(`keepAlive.action.${kind}`),
    onPress: () => navigation.navigate('StartWorkout', params),
  };
}
