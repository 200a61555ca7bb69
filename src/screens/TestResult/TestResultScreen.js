import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryPlaceholder } from '../../components/QueryView';
import { RacePredictions } from '../../components/RacePredictions';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { TargetVerdict } from '../../components/TargetVerdict';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { ZoneList } from '../../components/ZoneList';
import { useGetTestQuery } from '../../data/api/training';
import { useUpload } from '../../data/useUploads';
import { InvalidResult } from './InvalidResult';
import { ResultActions } from './ResultActions';
import { ResultHero } from './ResultHero';
import { WaitingResult } from './WaitingResult';

const SKELETON = (
  <>
    <Skeleton height={270} radius="hero" />
    <Skeleton height={24} width="50%" />
    <Skeleton height={260} />
  </>
);

export function TestResultScreen({ navigation, route }) {
  const { t } = useTranslation('training');
  const { testId } = route.params;
  const upload = useUpload(testId);
  const isWaiting = upload !== undefined && upload.status !== 'uploaded';
  const query = useGetTestQuery({ testId }, { skip: isWaiting });
  const test = query.currentData;

  if (isWaiting) {
    return <WaitingResult upload={upload} />;
  }
  if (!test) {
    return (
      <Screen header={<TopBar isClose />}>
        <QueryPlaceholder query={query} skeleton={SKELETON} />
      </Screen>
    );
  }
  if (test.invalidReason) {
    return <InvalidResult test={test} />;
  }
  return (
    <Screen
      footer={
        test.status === 'running' ? (
          <ResultActions test={test} />
        ) : (
          <Button title={t('done')} variant="secondary" onPress={() => navigation.goBack()} />
        )
      }
    >
      <OfflineBanner />
      <ResultHero test={test} />
      <SectionHeader title={t('result.pacesTitle')} />
      <ZoneList zones={test.zones} />
      {test.assessment ? <TargetVerdict assessment={test.assessment} /> : null}
      <SectionHeader title={t('result.predictionsTitle')} />
      <RacePredictions predictions={test.predictions} />
      <Text variant="caption" color="textSecondary">
        {t('result.method')}
      </Text>
    </Screen>
  );
}
