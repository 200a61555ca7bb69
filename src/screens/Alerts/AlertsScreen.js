import { useIsFocused } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { TopBar } from '../../components/TopBar';
import { useOpenScreen } from '../../components/useOpenScreen';
import { useAlertPagesInfiniteQuery, useMarkAlertsReadMutation } from '../../data/api/alerts';
import { useGetTerritoryQuery } from '../../data/api/territory';
import { AlertRow } from './AlertRow';

/** Marks the alerts read once they are on screen, and returns the ids that were new this visit. */
function useNewAlertIds({ currentData, isFetching, isSuccess }) {
  const isFocused = useIsFocused();
  const [markAlertsRead] = useMarkAlertsReadMutation();
  const [newIds, setNewIds] = useState([]);
  // A cached list could lack alerts that the request would mark.
  const pages = isFocused && isSuccess && !isFetching ? currentData?.pages : undefined;

  useEffect(() => {
    const unseenIds = (pages ?? [])
      .flatMap(page => page.items)
      .filter(alert => !alert.isRead && !newIds.includes(alert.id))
      .map(alert => alert.id);
    if (unseenIds.length > 0) {
      setNewIds([...newIds, ...unseenIds]);
      markAlertsRead({ alertSelection: {} });
    }
  }, [pages, newIds, markAlertsRead]);

  return newIds;
}

export function AlertsScreen() {
  const { t } = useTranslation('alerts');
  const openScreen = useOpenScreen();
  const query = useAlertPagesInfiniteQuery({});
  const newIds = useNewAlertIds(query);
  const lostCells = useGetTerritoryQuery().currentData?.lostCells ?? [];

  return (
    <Screen isScrollable={false} header={<TopBar />}>
      <PagedList
        query={query}
        extraData={[newIds, lostCells]}
        header={<PageTitle title={t('alerts')} />}
        skeleton={<SkeletonRows count={6} height={72} />}
        empty={
          <EmptyState
            icon={Bell}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ title: t('empty.action'), onPress: () => openScreen('TerritoryMap') }}
          />
        }
        renderItem={({ item }) => (
          <AlertRow
            alert={item}
            isNew={!item.isRead || newIds.includes(item.id)}
            lostCells={lostCells}
          />
        )}
      />
    </Screen>
  );
}
