import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PageTitle } from '../../components/PageTitle';
import { EmergencyAdvice, PainFields } from '../../components/PainFields';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { showErrorToast } from '../../components/toast';
import { TopBar } from '../../components/TopBar';
import { useSaveCheckInMutation } from '../../data/api/training';
import { CheckInAdvice } from './CheckInAdvice';

const ENERGY_LEVELS = ['low', 'okay', 'good'];
const SYMPTOMS_ANSWERS = { hasWarningSymptoms: true };

function CheckInQuestions({ idleDayCount, answers, onChange, onPause }) {
  const { t } = useTranslation('training');
  const variant = idleDayCount ? 'idle' : 'weekly';
  return (
    <>
      <PageTitle
        title={t(`checkIn.${variant}.title`)}
        subtitle={t(`checkIn.${variant}.message`, { count: idleDayCount })}
      />
      <SectionHeader title={t('checkIn.energy')} />
      <SegmentedControl
        label={t('checkIn.energy')}
        options={ENERGY_LEVELS.map(value => ({ value, label: t(`checkIn.energyLevels.${value}`) }))}
        value={answers.energy}
        onChange={energy => onChange({ ...answers, energy })}
      />
      <SectionHeader title={t('pain.area')} />
      <PainFields answers={answers} onChange={onChange} />
      {idleDayCount ? (
        <Card isList>
          <ListRow
            icon={CirclePause}
            title={t('checkIn.pause.title')}
            subtitle={t('checkIn.pause.message')}
            onPress={onPause}
          />
        </Card>
      ) : null}
    </>
  );
}

/**
 * The route's parameters are `idleDayCount`, for the follow-up of a runner who has stopped, and
 * `hasWarningSymptoms`, which reports them at once and shows emergency advice without questions.
 */
export function CheckInScreen({ navigation, route }) {
  const { t } = useTranslation('training');
  const { idleDayCount, hasWarningSymptoms = false } = route.params ?? {};
  const [answers, setAnswers] = useState({ hasWarningSymptoms });
  const [saveCheckIn, { data: result, isLoading }] = useSaveCheckInMutation();

  useEffect(() => {
    // After a failure the advice stays on screen, and the button sends the report again.
    if (hasWarningSymptoms) {
      saveCheckIn({ checkInRequest: SYMPTOMS_ANSWERS });
    }
  }, [hasWarningSymptoms, saveCheckIn]);

  async function handleSubmit() {
    const { error } = await saveCheckIn({ checkInRequest: answers });
    if (error) {
      showErrorToast(error);
    }
  }

  if (result) {
    return <CheckInAdvice advice={result.advice} />;
  }
  return (
    <Screen
      header={<TopBar isClose />}
      footer={
        <Button
          title={t(answers.hasWarningSymptoms ? 'pause.action' : 'checkIn.submit')}
          isLoading={isLoading}
          onPress={handleSubmit}
        />
      }
    >
      {hasWarningSymptoms ? (
        <>
          <PageTitle title={t('checkIn.symptoms.title')} subtitle={t('checkIn.symptoms.message')} />
          <EmergencyAdvice />
        </>
      ) : (
        <CheckInQuestions
          idleDayCount={idleDayCount}
          answers={answers}
          onChange={setAnswers}
          onPause={() => navigation.replace('PausePlan')}
        />
      )}
    </Screen>
  );
}
