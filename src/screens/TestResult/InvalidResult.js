import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TopBar } from '../../components/TopBar';
import { WalkingPlanButton } from '../../components/WalkingPlanButton';
import { useGetTestEligibilityQuery } from '../../data/api/training';
import { formatNumber } from '../../format/number';

const ICONS = { poorGps: SatelliteDish, tooSlow: Footprints, tooFast: CarFront };

/**
 * Why a test could not be used, and what to try.
 * @param {{test: import('../../data/generated/schema').FitnessTest}} props
 */
export function InvalidResult({ test: { invalidReason, accurateFixPercent, distanceM } }) {
  const { t } = useTranslation('training');
  const navigation = useNavigation();
  const { data: eligibility } = useGetTestEligibilityQuery();
  const offersWalking = invalidReason === 'tooSlow' && eligibility?.hasPlan === false;
  const values = { percent: accurateFixPercent, distance: formatNumber(distanceM) };

  return (
    <Screen
      header={<TopBar isClose />}
      footer={
        <>
          {offersWalking ? <WalkingPlanButton /> : null}
          <Button
            title={t('invalid.retry')}
            variant={offersWalking ? 'secondary' : 'primary'}
            onPress={() => navigation.popTo('TestIntro')}
          />
        </>
      }
    >
      <EmptyState
        icon={ICONS[invalidReason]}
        title={t(`invalid.${invalidReason}.title`)}
        message={t(`invalid.${invalidReason}.message`, values)}
      />
      <SectionHeader title={t('invalid.tipsTitle')} />
      <Card isList>
        {[...t(`invalid.${invalidReason}.tips`, { returnObjects: true }), t('invalid.restTip')].map(
          tip => (
            <ListRow key={tip} icon={Check} title={tip} />
          ),
        )}
      </Card>
    </Screen>
  );
}
