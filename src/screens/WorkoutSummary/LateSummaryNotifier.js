import { useEffect } from 'react';
import { useRecorder } from '../../data/useRecording';
import { i18n } from '../../i18n';
import { useServices } from '../../services/ServicesContext';

/** Leads to the summary of a workout that had to wait for a connection. Renders nothing. */
export function LateSummaryNotifier() {
  const { notifications, crashReports } = useServices();
  const { queue } = useRecorder();

  useEffect(() => {
    function announceLateWorkout({ kind, isDelayed, figures, resultId }) {
      if (kind !== 'workout' || !isDelayed || figures.isTestWarmUp) {
        return;
      }
      const notification = {
        id: `workout-${resultId}`,
        title: i18n.t('workout:lateSummary.title'),
        body: i18n.t('workout:lateSummary.message'),
        target: { screen: 'WorkoutSummary', params: { workoutId: resultId } },
      };
      notifications.show('training', notification).catch(crashReports.recordError);
    }

    return queue.onAccept(announceLateWorkout);
  }, [notifications, crashReports, queue]);

  return null;
}
