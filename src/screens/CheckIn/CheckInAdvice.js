import { useNavigation } from '@react-navigation/native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { EmergencyAdvice } from '../../components/PainFields';
import { Screen } from '../../components/Screen';
import { useOpenScreen } from '../../components/useOpenScreen';

const APPEARANCES = {
  emergency: { icon: Stethoscope, tone: 'danger' },
  rest: { icon: BedDouble, tone: 'accent' },
  painAdjusted: { icon: ShieldCheck, tone: 'accent' },
  easeOff: { icon: BatteryLow, tone: 'accent' },
  keepGoing: { icon: Check, tone: 'success' },
};

/** @param {{advice: import('../../data/generated/schema').CheckInResult['advice']}} props */
export function CheckInAdvice({ advice }) {
  const { t } = useTranslation('training');
  const navigation = useNavigation();
  const openScreen = useOpenScreen();
  const offersPause = advice === 'rest';

  return (
    <Screen
      footer={
        <>
          {offersPause ? (
            <Button
              title={t('pause.action')}
              onPress={() => navigation.replace('PausePlan', { reason: 'injury' })}
            />
          ) : null}
          <Button
            title={t('done')}
            variant={offersPause ? 'secondary' : 'primary'}
            onPress={() => openScreen('Plan')}
          />
        </>
      }
    >
      {advice === 'emergency' ? <EmergencyAdvice /> : null}
      <EmptyState
        {...APPEARANCES[advice]}
        title={t(`checkIn.advice.${advice}.title`)}
        message={t(`checkIn.advice.${advice}.message`)}
      />
    </Screen>
  );
}
