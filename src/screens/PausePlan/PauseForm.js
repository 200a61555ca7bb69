import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { DateField } from '../../components/DateField';
import { SwitchRow } from '../../components/ListRow';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toast';
import { TopBar } from '../../components/TopBar';
import { useOpenScreen } from '../../components/useOpenScreen';
import { usePausePlanMutation } from '../../data/api/training';
import { addCalendarDays } from '../../format/plan';
import { ReturnGuide } from './ReturnGuide';

const REASONS = ['illness', 'injury', 'travel', 'other'];
const SUGGESTED_END_DAYS = 6;
const MAX_END_DAYS = 90;

/** @param {{today: string, initialReason?: string}} props */
export function PauseForm({ today, initialReason = 'illness' }) {
  const { t } = useTranslation('training');
  const openScreen = useOpenScreen();
  const [pausePlan, { isLoading }] = usePausePlanMutation();
  const [reason, setReason] = useState(initialReason);
  const [endDate, setEndDate] = useState();

  async function handlePause() {
    const { error } = await pausePlan({ pauseRequest: { reason, endDate } });
    if (error) {
      showErrorToast(error);
      return;
    }
    showToast(t('pause.started'));
    openScreen('Plan');
  }

  return (
    <Screen
      header={<TopBar isClose />}
      footer={<Button title={t('pause.action')} isLoading={isLoading} onPress={handlePause} />}
    >
      <PageTitle title={t('pause.title')} subtitle={t('pause.subtitle')} />
      <ChipGroup label={t('pause.reasonLabel')}>
        {REASONS.map(value => (
          <Chip
            key={value}
            role="radio"
            label={t(`pause.reasons.${value}`)}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </ChipGroup>
      <Text variant="caption" color="textSecondary">
        {t(`pause.advice.${reason}`)}
      </Text>
      <Card isList>
        <SwitchRow
          title={t('pause.hasEndDate')}
          subtitle={t(endDate ? 'pause.resumesByItself' : 'pause.resumesOnRequest')}
          isOn={endDate !== undefined}
          onChange={isOn =>
            setEndDate(isOn ? addCalendarDays(today, SUGGESTED_END_DAYS) : undefined)
          }
        />
      </Card>
      {endDate ? (
        <DateField
          label={t('pause.endDate')}
          value={endDate}
          minimumDate={today}
          maximumDate={addCalendarDays(today, MAX_END_DAYS)}
          onChange={setEndDate}
        />
      ) : null}
      <ReturnGuide />
    </Screen>
  );
}
