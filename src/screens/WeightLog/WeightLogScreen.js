import Plus from 'lucide-react-native/icons/plus';
import Weight from 'lucide-react-native/icons/weight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { WeeklyBarChart } from '../../components/charts/WeeklyBarChart';
import { WeeklyCard } from '../../components/charts/WeeklyCard';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { TopBar } from '../../components/TopBar';
import { useGetWeightLogQuery } from '../../data/api/training';
import { WeightEntries } from './WeightEntries';
import { WeightSheet } from './WeightSheet';
import { WeightTrendCard } from './WeightTrendCard';

const SKELETON = (
  <>
    <Skeleton height={360} radius="hero" />
    <Skeleton height={200} />
  </>
);

export function WeightLogScreen() {
  const { t } = useTranslation('training');
  const query = useGetWeightLogQuery();
  // Null while the sheet is closed; without `entry`, the sheet adds a weight.
  const [sheet, setSheet] = useState(null);

  return (
    <Screen
      header={<TopBar title={t('weight.title')} />}
      footer={
        query.currentData ? (
          <Button title={t('weight.add')} icon={Plus} onPress={() => setSheet({})} />
        ) : null
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={SKELETON}>
        {log => (
          <>
            {log.entries.length > 0 ? (
              <WeightTrendCard log={log} />
            ) : (
              <EmptyState
                icon={Weight}
                title={t('weight.empty.title')}
                message={t('weight.empty.message')}
              />
            )}
            <WeeklyCard
              label={t('weight.energy')}
              unit={t('weight.kcal')}
              weeks={log.energyWeeks}
              getValue={week => week.calories}
              emptyMessage={t('weight.noEnergy')}
              chart={WeeklyBarChart}
            />
            {log.entries.length > 0 ? (
              <WeightEntries entries={log.entries} onPress={entry => setSheet({ entry })} />
            ) : null}
            {sheet ? (
              <WeightSheet today={log.today} entry={sheet.entry} onClose={() => setSheet(null)} />
            ) : null}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
