import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { TopBar } from '../../components/TopBar';
import { WalkingPlanButton } from '../../components/WalkingPlanButton';
import { useGetTestEligibilityQuery } from '../../data/api/training';
import { DEFAULT_TEST_TYPE } from '../../data/fitnessTest';
import { TestInstructions } from './TestInstructions';
import { TestUnavailable } from './TestUnavailable';

const SKELETON = (
  <>
    <Skeleton height={64} width="70%" />
    <Skeleton height={240} radius="hero" />
    <SkeletonRows count={3} />
  </>
);

export function TestIntroScreen({ navigation }) {
  const { t } = useTranslation('training');
  const query = useGetTestEligibilityQuery(undefined, { refetchOnMountOrArgChange: true });
  const [chosenType, setChosenType] = useState();
  const testType = chosenType ?? query.currentData?.lastTest?.type ?? DEFAULT_TEST_TYPE;

  function renderAction({ isEligible, hasPlan, reason }) {
    if (isEligible) {
      const openTest = () => navigation.navigate('TestRun', { testType });
      return <Button title={t('intro.continue')} icon={ArrowRight} onPress={openTest} />;
    }
    return hasPlan || reason === 'symptoms' ? null : <WalkingPlanButton />;
  }

  return (
    <Screen
      header={<TopBar isClose />}
      footer={query.currentData ? renderAction(query.currentData) : null}
    >
      <QueryView query={query} skeleton={SKELETON}>
        {eligibility =>
          eligibility.isEligible ? (
            <TestInstructions
              eligibility={eligibility}
              testType={testType}
              onTestTypeChange={setChosenType}
            />
          ) : (
            <TestUnavailable eligibility={eligibility} />
          )
        }
      </QueryView>
    </Screen>
  );
}
