import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecorder, useRecording, useRecordingField } from '../../data/useRecording';
import { Button } from '../Button';
import { Text } from '../Text';
import { RecordingSheet } from './RecordingSheet';
import { RecordingTotals } from './RecordingTotals';

function RecoverySheet({ id }) {
  const { t } = useTranslation('recording');
  const navigation = useNavigation();
  const recorder = useRecorder();
  const plan = useRecordingField('plan');
  const canResume = useRecordingField('canResume');
  const [isDismissed, setIsDismissed] = useState(false);

  function handleResume() {
    recorder.resume();
    navigation.navigate('LiveWorkout');
  }

  function handleSave() {
    if (plan.source === 'treadmill') {
      setIsDismissed(true);
      navigation.navigate('LiveWorkout', { isFinishing: true });
    } else {
      recorder.finish();
      navigation.navigate('WorkoutSummary', { workoutId: id });
    }
  }

  return (
    <RecordingSheet
      isVisible={!isDismissed}
      title={t('interrupted.title')}
      onClose={() => setIsDismissed(true)}
    >
      <Text color="textSecondary">{t('interrupted.message', { title: plan.title })}</Text>
      <RecordingTotals />
      {canResume ? (
        <Button title={t('interrupted.resume')} icon={Play} onPress={handleResume} />
      ) : null}
      <Button
        title={t('interrupted.save')}
        variant={canResume ? 'secondary' : 'primary'}
        onPress={handleSave}
      />
    </RecordingSheet>
  );
}

/** Offers Resume or Save after a kill. Mounting it also starts the upload queue. */
export function RecoveryPrompt() {
  const id = useRecording(snapshot => (snapshot?.status === 'interrupted' ? snapshot.id : null));
  return id ? <RecoverySheet key={id} id={id} /> : null;
}
