import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { SkeletonRows } from '../../components/Skeleton';
import { usePastSeasonPagesInfiniteQuery } from '../../data/api/ranking';
import { formatNumber } from '../../format/number';
import { formatDate } from '../../format/time';

function SeasonList({ seasons, onSelect }) {
  const { t } = useTranslation('community');
  if (seasons.length === 0) {
    return (
      <EmptyState
        icon={History}
        title={t('ranking.noSeasonsTitle')}
        message={t('ranking.noSeasonsMessage')}
      />
    );
  }
  return (
    <Card isList>
      {seasons.map(season => (
        <ListRow
          key={season.month}
          title={formatDate(season.month, 'monthYear')}
          subtitle={t('ranking.pastSeason', {
            region: season.regionName,
            points: formatNumber(season.points),
          })}
          value={
            season.rank ? t('ranking.pastRank', { rank: formatNumber(season.rank) }) : undefined
          }
          onPress={() => onSelect(season.month)}
        />
      ))}
    </Card>
  );
}

/**
 * Lists the viewer's past seasons. Mount it to open it.
 * @param {{selectedMonth?: string, onSelect: (month?: string) => void, onClose: () => void}} props The
 *   current season has no month.
 */
export function SeasonSheet({ selectedMonth, onSelect, onClose }) {
  const { t } = useTranslation('community');
  const seasonQuery = usePastSeasonPagesInfiniteQuery();
  return (
    <Sheet isVisible title={t('ranking.seasons')} onClose={onClose}>
      <QueryView query={seasonQuery} skeleton={<SkeletonRows count={3} />}>
        {({ pages }) => (
          <SeasonList seasons={pages.flatMap(page => page.items)} onSelect={onSelect} />
        )}
      </QueryView>
      {seasonQuery.hasNextPage ? (
        <Button
          variant="link"
          title={t('ranking.showMore')}
          isLoading={seasonQuery.isFetchingNextPage}
          onPress={() => seasonQuery.fetchNextPage()}
        />
      ) : null}
      {selectedMonth ? (
        <Button title={t('ranking.currentSeason')} onPress={() => onSelect(undefined)} />
      ) : null}
    </Sheet>
  );
}
