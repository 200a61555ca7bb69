import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PremiumLock } from '../../components/PremiumLock';
import { useUnits } from '../../data/useCurrentUser';
import { formatDate } from '../../format/time';
import { useTheme } from '../../theme';

function ClearanceNeeded({ reason, hasPlan }) {
  const { t } = useTranslation('training');
  const navigation = useNavigation();
  const { blocks } = useTheme().colors;
  const getTexts = name => ({
    title: t(`walking.${name}.title`),
    subtitle: t(`walking.${name}.message`),
  });

  return (
    <>
      <EmptyState
        icon={HeartPulse}
        title={t(hasPlan ? 'unavailable.keepWalking' : 'unavailable.startWalking')}
        message={t(`unavailable.${reason}`)}
      />
      <Card isList>
        <ListRow icon={Footprints} tint={blocks.easy} {...getTexts('walks')} />
        <ListRow icon={Dumbbell} tint={blocks.strength} {...getTexts('strength')} />
        <ListRow
          icon={Stethoscope}
          {...getTexts('approval')}
          onPress={() => navigation.navigate('EditHealthDetails')}
        />
      </Card>
    </>
  );
}

function QuotaUsed({ availableOn, lastTest }) {
  const { t } = useTranslation('training');
  const navigation = useNavigation();
  const units = useUnits();

  return (
    <>
      <PremiumLock
        title={t('unavailable.quota.title', { date: formatDate(availableOn) })}
        message={t('unavailable.quota.message')}
      />
      <Card isList>
        <ListRow
          icon={Timer}
          title={t('unavailable.quota.lastTest')}
          subtitle={`${units.formatSpeedWithUnit(lastTest.masKmh)} · ${formatDate(lastTest.takenOn)}`}
          onPress={() => navigation.navigate('TestResult', { testId: lastTest.id })}
        />
      </Card>
    </>
  );
}

/**
 * Why the test is not offered, and the way to it.
 * @param {{eligibility: import('../../data/generated/schema').TestEligibility}} props
 */
export function TestUnavailable({ eligibility: { reason, availableOn, hasPlan, lastTest } }) {
  const { t } = useTranslation('training');
  const navigation = useNavigation();

  if (reason === 'quotaUsed') {
    return <QuotaUsed availableOn={availableOn} lastTest={lastTest} />;
  }
  if (reason === 'symptoms') {
    return (
      <EmptyState
        icon={Stethoscope}
        title={t('unavailable.symptoms.title')}
        message={t('unavailable.symptoms.message')}
        action={{
          title: t('unavailable.symptoms.action'),
          onPress: () => navigation.navigate('PausePlan'),
        }}
      />
    );
  }
  return <ClearanceNeeded reason={reason} hasPlan={hasPlan} />;
}
