import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RecordingSheet } from '../../components/recording/RecordingSheet';
import { RecordingTotals } from '../../components/recording/RecordingTotals';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useUnits } from '../../data/useCurrentUser';
import { useRecorder, useRecording } from '../../data/useRecording';
import { formatDuration } from '../../format/time';
import { parseTreadmillDistance } from './treadmillDistance';

function selectHasBlocksLeft(snapshot) {
  return snapshot?.blockIndex < snapshot?.plan.blocks.length - 1;
}

/** Confirms the finish, and asks for the distance of a treadmill run. */
export function FinishSheet({ isVisible, onCancel }) {
  const { t } = useTranslation('recording');
  const units = useUnits();
  const recorder = useRecorder();
  const isTreadmill = useRecording(snapshot => snapshot?.plan.source === 'treadmill');
  const isOver = useRecording(
    snapshot => snapshot?.status === 'complete' || snapshot?.canResume === false,
  );
  const hasBlocksLeft = useRecording(selectHasBlocksLeft);
  const [distanceText, setDistanceText] = useState('');
  const [distanceError, setDistanceError] = useState(undefined);

  function handleSave() {
    const { runDurationSec } = recorder.getSnapshot();
    const { distanceM, errorKey } = isTreadmill
      ? parseTreadmillDistance(distanceText, units, runDurationSec)
      : {};
    if (errorKey) {
      setDistanceError(
        t(errorKey, { duration: formatDuration(runDurationSec), unit: units.distanceUnit }),
      );
    } else {
      recorder.finish({ distanceM });
    }
  }

  function handleDistanceChange(text) {
    setDistanceText(text);
    setDistanceError(undefined);
  }

  return (
    <RecordingSheet
      isVisible={isVisible}
      title={t(isOver ? 'finish.completeTitle' : 'finish.title')}
      onClose={onCancel}
    >
      {hasBlocksLeft && !isOver ? (
        <Text color="textSecondary">{t('finish.earlyMessage')}</Text>
      ) : null}
      <RecordingTotals />
      {isTreadmill ? (
        <TextField
          label={t('finish.treadmillDistance')}
          unit={units.distanceUnit}
          inputMode="decimal"
          maxLength={8}
          value={distanceText}
          error={distanceError}
          onChangeText={handleDistanceChange}
          onSubmitEditing={handleSave}
        />
      ) : null}
      <Button title={t('finish.save')} onPress={handleSave} />
      {isOver ? null : (
        <Button title={t('finish.keepGoing')} variant="secondary" onPress={onCancel} />
      )}
    </RecordingSheet>
  );
}
