import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LocationPrompt } from '../../components/LocationPrompt';
import { Screen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/Sheet';
import { TopBar } from '../../components/TopBar';
import { DEFAULT_TEST_TYPE, TEST_DURATIONS_SEC } from '../../data/fitnessTest';
import { usePermission } from '../../data/usePermission';
import { useRecorder, useRecording } from '../../data/useRecording';
import { useUpload } from '../../data/useUploads';
import { InkTheme } from '../../theme';
import { LiveTest } from './LiveTest';
import { TestReadiness } from './TestReadiness';

function TestPreparation({ testType, isWorkoutRunning, onStart, onOpenWorkout }) {
  const { t } = useTranslation('training');
  const permission = usePermission('location');

  if (isWorkoutRunning) {
    return (
      <Screen header={<TopBar />}>
        <EmptyState
          icon={Timer}
          title={t('run.busy.title')}
          message={t('run.busy.message')}
          action={{ title: t('run.busy.action'), onPress: onOpenWorkout }}
        />
      </Screen>
    );
  }
  if (permission.status === 'granted') {
    return <TestReadiness testType={testType} onStart={onStart} />;
  }
  return (
    <Screen header={<TopBar />}>
      {permission.status ? <LocationPrompt permission={permission} /> : null}
    </Screen>
  );
}

export function TestRunScreen({ navigation, route }) {
  const { t } = useTranslation('training');
  const recorder = useRecorder();
  const snapshot = useRecording(current => current);
  const isTesting = snapshot?.kind === 'test';
  const [testId, setTestId] = useState(isTesting ? snapshot.id : undefined);
  const [isStopAsked, setIsStopAsked] = useState(false);
  const [hasSymptoms, setHasSymptoms] = useState(false);
  const isFinished = useUpload(testId) !== undefined && !isTesting;
  const testType = route.params?.testType ?? DEFAULT_TEST_TYPE;
  const isFocused = useIsFocused();

  usePreventRemove(isTesting, () => setIsStopAsked(true));

  // The screen can be replaced only after the render in which usePreventRemove lets go, and only
  // while it is on top: `replace` would act on a screen that a notification opened above it.
  useEffect(() => {
    if (hasSymptoms) {
      navigation.replace('CheckIn', { hasWarningSymptoms: true });
    } else if (isFinished && isFocused) {
      navigation.replace('TestResult', { testId });
    }
  }, [hasSymptoms, isFinished, isFocused, navigation, testId]);

  function startTest() {
    setTestId(
      recorder.start({ kind: 'test', testType, durationSec: TEST_DURATIONS_SEC[testType] }),
    );
  }

  function stopTest() {
    setIsStopAsked(false);
    recorder.discard();
  }

  function reportSymptoms() {
    stopTest();
    setHasSymptoms(true);
  }

  if (isFinished || hasSymptoms) {
    return (
      <InkTheme>
        <Screen />
      </InkTheme>
    );
  }
  return (
    <InkTheme>
      {isTesting ? (
        <LiveTest
          snapshot={snapshot}
          onStop={snapshot.status === 'countdown' ? stopTest : () => setIsStopAsked(true)}
        />
      ) : (
        <TestPreparation
          testType={testType}
          isWorkoutRunning={snapshot !== null}
          onStart={startTest}
          onOpenWorkout={() => navigation.navigate('LiveWorkout')}
        />
      )}
      <ConfirmSheet
        isDestructive
        isVisible={isStopAsked}
        title={t('run.stopSheet.title')}
        message={t('run.stopSheet.message')}
        confirmTitle={t('run.stopSheet.confirm')}
        cancelTitle={t('run.stopSheet.cancel')}
        onConfirm={stopTest}
        onClose={() => setIsStopAsked(false)}
      >
        <Button title={t('run.stopSheet.symptoms')} variant="contrast" onPress={reportSymptoms} />
      </ConfirmSheet>
    </InkTheme>
  );
}
