import { useEffect } from 'react';
import { useRecorder } from '../../data/useRecording';
import { i18n } from '../../i18n';
import { useServices } from '../../services/ServicesContext';

// A result that arrives sooner finds the runner on the result screen.
const LATE_AFTER_MS = 60 * 1000;

/** Announces the result of a test that had to wait for a connection. Renders nothing. */
export function LateResultNotifier() {
  const { clock, notifications, crashReports } = useServices();
  const { queue } = useRecorder();

  useEffect(() => {
    function announceLateTest({ id, kind, body }) {
      if (kind !== 'test' || clock.now() - Date.parse(body.endedAt) < LATE_AFTER_MS) {
        return;
      }
      const notification = {
        id: `test-${id}`,
        title: i18n.t('training:waiting.ready.title'),
        body: i18n.t('training:waiting.ready.message'),
        target: { screen: 'TestResult', params: { testId: id } },
      };
      notifications.show('training', notification).catch(crashReports.recordError);
    }

    return queue.onAccept(announceLateTest);
  }, [clock, notifications, crashReports, queue]);

  return null;
}
