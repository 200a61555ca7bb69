import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { GpsPill, useGpsSignal } from '../../components/GpsReadiness';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { TEST_DURATIONS_SEC } from '../../data/fitnessTest';
import { formatClock } from '../../format/time';
import { TestClock } from './TestClock';

/** Waits for a signal, since a test without one is an all-out effort for nothing. */
export function TestReadiness({ testType, onStart }) {
  const { t } = useTranslation('training');
  const { quality } = useGpsSignal();
  const hasSignal = quality === 'good' || quality === 'weak';

  return (
    <Screen
      header={
        <TopBar>
          <GpsPill quality={quality} />
        </TopBar>
      }
      footer={
        <Button
          title={t(quality === 'weak' ? 'run.startAnyway' : 'run.start')}
          icon={Play}
          variant={quality === 'good' ? 'primary' : 'secondary'}
          isDisabled={!hasSignal}
          onPress={onStart}
        />
      }
    >
      <TestClock
        fraction={0}
        value={formatClock(TEST_DURATIONS_SEC[testType])}
        caption={t(`testNames.${testType}`)}
        title={t(`run.signal.${quality}.title`)}
        message={t(`run.signal.${quality}.message`)}
      />
    </Screen>
  );
}
