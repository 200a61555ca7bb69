import { useTranslation } from 'react-i18next';
import { useRecordingField } from '../../data/useRecording';

/** Returns the title of the current recording and the route that shows it. */
export function useRecordingDestination() {
  const { t } = useTranslation('recording');
  const plan = useRecordingField('plan');
  return plan?.kind === 'test'
    ? { title: t('testTitle'), screenName: 'TestRun' }
    : { title: plan?.title, screenName: 'LiveWorkout' };
}
