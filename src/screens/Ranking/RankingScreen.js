import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { TerritoryTabs } from '../../components/TerritoryTabs';
import { useRefetchOnReturn } from '../../components/useRefetchOnReturn';
import { useRankingPagesInfiniteQuery } from '../../data/api/ranking';
import { createThemedStyles, useTheme } from '../../theme';
import { RankingPrompt } from './RankingPrompt';
import { EntryRow, PinnedRow } from './RankingRows';
import { PODIUM_SIZE, SeasonHero } from './SeasonHero';
import { SeasonSheet } from './SeasonSheet';

const PAGE_SIZE = 50;
const SCOPES = ['region', 'friends'];

/** The `month` parameter (YYYY-MM) selects a past season. */
export function RankingScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const [scope, setScope] = useState('region');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const month = route.params?.month;
  const rankingQuery = useRankingPagesInfiniteQuery({ scope, month, limit: PAGE_SIZE });
  useRefetchOnReturn(rankingQuery);

  const pages = rankingQuery.currentData?.pages ?? [];
  const ranking = pages[0];
  // Three names in large text do not fit side by side, so they join the list.
  const hasPodium = !isLargeText;
  const rows = pages.flatMap(page => page.items).slice(hasPodium ? PODIUM_SIZE : 0);
  const isFriendsOnly = scope === 'friends';
  const isFinal = ranking?.season.daysLeft === 0;

  function selectSeason(selectedMonth) {
    navigation.setParams({ month: selectedMonth });
    setIsSheetOpen(false);
  }

  const header = (
    <View style={styles.header}>
      {ranking ? (
        <SeasonHero ranking={ranking} hasPodium={hasPodium} isFriendsOnly={isFriendsOnly} />
      ) : null}
      {ranking || rankingQuery.error ? null : (
        <Skeleton height={246} radius="hero" style={styles.heroSkeleton} />
      )}
      <View style={styles.filters}>
        <SegmentedControl
          label={t('ranking.scope')}
          options={SCOPES.map(value => ({ value, label: t(`ranking.${value}`) }))}
          value={scope}
          onChange={setScope}
          style={styles.scope}
        />
        <IconButton
          icon={History}
          label={t('ranking.seasons')}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={<TerritoryTabs style={styles.tabs} />}
      footer={ranking ? <PinnedRow standing={ranking.standing} isFinal={isFinal} /> : null}
    >
      <PagedList
        query={rankingQuery}
        data={rows}
        keyExtractor={entry => String(entry.rank)}
        renderItem={({ item, index }) => (
          <EntryRow entry={item} isFirst={index === 0} isLast={index === rows.length - 1} />
        )}
        contentContainerStyle={styles.list}
        ListHeaderComponentStyle={styles.listHeader}
        header={header}
        skeleton={<SkeletonRows height={56} />}
        empty={<RankingPrompt isFriendsOnly={isFriendsOnly} isFinal={isFinal} />}
      />
      {isSheetOpen ? (
        <SeasonSheet
          selectedMonth={month}
          onSelect={selectSeason}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  tabs: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  list: { flexGrow: 1, paddingHorizontal: spacing.lg },
  listHeader: { marginBottom: spacing.md },
  header: { gap: spacing.md },
  heroSkeleton: { marginHorizontal: -spacing.sm },
  filters: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  scope: { flex: 1 },
}));
