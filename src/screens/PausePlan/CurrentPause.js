import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, HeroCard } from '../../components/Card';
import { HeroHeader } from '../../components/HeroHeader';
import { SwitchRow } from '../../components/ListRow';
import { EmergencyAdvice } from '../../components/PainFields';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toast';
import { TopBar } from '../../components/TopBar';
import { useOpenScreen } from '../../components/useOpenScreen';
import { useResumePlanMutation } from '../../data/api/training';
import { formatDate } from '../../format/time';
import { ReturnGuide } from './ReturnGuide';

/** @param {{today: string, pause: import('../../data/generated/schema').PlanPause}} props */
export function CurrentPause({ today, pause: { reason, startDate, endDate } }) {
  const { t } = useTranslation('training');
  const openScreen = useOpenScreen();
  const [resumePlan, { isLoading }] = useResumePlanMutation();
  const [hasSeenDoctor, setHasSeenDoctor] = useState(false);
  const needsDoctor = reason === 'symptoms';
  const canResume = !needsDoctor || hasSeenDoctor;
  const dayCount = differenceInCalendarDays(parseISO(today), parseISO(startDate));

  async function handleResume() {
    const { error } = await resumePlan({ resumeRequest: { hasSeenDoctor } });
    if (error) {
      showErrorToast(error);
      return;
    }
    showToast(t('pause.resumed'));
    openScreen('Plan');
  }

  return (
    <Screen
      header={<TopBar isClose />}
      footer={
        <Button
          title={t('pause.resume')}
          icon={Play}
          isDisabled={!canResume}
          isLoading={isLoading}
          onPress={handleResume}
        />
      }
    >
      <HeroCard>
        <HeroHeader title={t('pause.current')}>
          <Pill tone={needsDoctor ? 'danger' : 'neutral'} label={t(`pause.reasons.${reason}`)} />
        </HeroHeader>
        <Text variant="subtitle">{t(needsDoctor ? 'pause.doctorHeadline' : 'pause.headline')}</Text>
        <StatRow>
          <Stat isSmall label={t('pause.daysOff')} value={String(dayCount)} />
          <Stat isSmall label={t('pause.since')} value={formatDate(startDate)} />
          <Stat
            isSmall
            label={t('pause.until')}
            value={endDate ? formatDate(endDate) : t('pause.open')}
          />
        </StatRow>
      </HeroCard>
      {needsDoctor ? (
        <>
          <EmergencyAdvice />
          <Card isList>
            <SwitchRow
              title={t('pause.hasSeenDoctor')}
              isOn={hasSeenDoctor}
              onChange={setHasSeenDoctor}
            />
          </Card>
        </>
      ) : null}
      <ReturnGuide />
    </Screen>
  );
}
