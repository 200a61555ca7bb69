import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryPlaceholder } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useGetHomeQuery } from '../../data/api/plan';
import { CurrentPause } from './CurrentPause';
import { PauseForm } from './PauseForm';

/** Pauses the plan, or resumes it. The route's `reason` preselects the reason. */
export function PausePlanScreen({ navigation, route }) {
  const { t } = useTranslation('training');
  const query = useGetHomeQuery();
  const home = query.currentData;

  if (home?.pause) {
    return <CurrentPause today={home.today} pause={home.pause} />;
  }
  if (home?.plan) {
    return <PauseForm today={home.today} initialReason={route.params?.reason} />;
  }
  return (
    <Screen header={<TopBar isClose />}>
      {home ? (
        <EmptyState
          icon={CirclePause}
          title={t('pause.noPlan.title')}
          message={t('pause.noPlan.message')}
          action={{ title: t('back'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
