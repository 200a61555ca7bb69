import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useListHealthDaysQuery, useSyncHealthQuery } from '../../data/api/health';
import { usePreferences } from '../../data/usePreferences';
import { formatError } from '../../format/error';
import { formatTimeAgo } from '../../format/time';
import { useServices } from '../../services/ServicesContext';
import { DeleteSamplesButton } from './DeleteSamplesButton';
import { HealthDays } from './HealthDays';
import { useHealthProvider } from './useHealthProvider';

/** @param {{header: import('react').ReactNode}} props */
export function ConnectedView({ header }) {
  const { t } = useTranslation('health');
  const { clock } = useServices();
  const { provider, openSettings } = useHealthProvider();
  const [{ healthSyncCheckpoint }, setPreferences] = usePreferences();
  const sync = useSyncHealthQuery();
  const daysQuery = useListHealthDaysQuery();

  const { syncedAtMs } = healthSyncCheckpoint;
  const lastSync = syncedAtMs
    ? t('sync.lastSynced', { time: formatTimeAgo(new Date(syncedAtMs).toISOString(), clock.now()) })
    : t('sync.never');
  const isAwaitingFirstData = sync.isFetching && !syncedAtMs;
  const skeleton = <SkeletonRows count={3} />;

  const syncButton = (
    <Button
      title={t('sync.now')}
      icon={RefreshCw}
      isLoading={sync.isFetching}
      onPress={() => sync.refetch()}
    />
  );

  return (
    <Screen header={header} footer={syncButton}>
      <Card isList>
        <SwitchRow
          isOn
          icon={Watch}
          title={t('sync.toggle')}
          subtitle={sync.isFetching ? t('sync.running') : lastSync}
          onChange={isHealthSyncEnabled => setPreferences({ isHealthSyncEnabled })}
        />
        <ListRow icon={Settings} title={t('openSettings', { provider })} onPress={openSettings} />
      </Card>
      {sync.isError ? (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          title={t('sync.failedTitle')}
          message={formatError(sync.error)}
        />
      ) : null}
      <QueryView query={daysQuery} skeleton={skeleton}>
        {({ items }) =>
          items.length === 0 && isAwaitingFirstData ? skeleton : <HealthDays days={items} />
        }
      </QueryView>
      <Text variant="caption" color="textSecondary">
        {t('sync.delayNote')}
      </Text>
      <DeleteSamplesButton />
    </Screen>
  );
}
