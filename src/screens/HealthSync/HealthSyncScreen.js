import Download from 'lucide-react-native/icons/download';
import HeartOff from 'lucide-react-native/icons/heart-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryPlaceholder } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useGetHealthAccessQuery } from '../../data/api/health';
import { usePreferences } from '../../data/usePreferences';
import { ConnectedView } from './ConnectedView';
import { ConnectView } from './ConnectView';
import { DeleteSamplesButton } from './DeleteSamplesButton';
import { useHealthProvider } from './useHealthProvider';

export function HealthSyncScreen() {
  const { t } = useTranslation('health');
  const { provider, openSettings } = useHealthProvider();
  const [{ isHealthSyncEnabled }] = usePreferences();
  const accessQuery = useGetHealthAccessQuery(undefined, { refetchOnMountOrArgChange: true });

  const access = accessQuery.data;
  const header = <TopBar title={provider} />;

  if (access === 'granted' && isHealthSyncEnabled) {
    return <ConnectedView header={header} />;
  }
  if (access === 'granted' || access === 'denied') {
    return <ConnectView header={header} isGranted={access === 'granted'} />;
  }
  if (access === undefined) {
    return (
      <Screen header={header}>
        <QueryPlaceholder query={accessQuery} />
      </Screen>
    );
  }
  const needsUpdate = access === 'needsUpdate';
  return (
    <Screen header={header}>
      <EmptyState
        icon={needsUpdate ? Download : HeartOff}
        title={t(`${access}.title`, { provider })}
        message={t(`${access}.message`)}
        action={needsUpdate ? { title: t('needsUpdate.action'), onPress: openSettings } : undefined}
      />
      <DeleteSamplesButton />
    </Screen>
  );
}
