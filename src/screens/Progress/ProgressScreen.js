import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import History from 'lucide-react-native/icons/history';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import { useGetProgressInsightsQuery, useGetProgressQuery } from '../../data/api/content';
import { useCurrentUser } from '../../data/useCurrentUser';
import { formatDate } from '../../format/time';
import { FitnessCard } from './FitnessCard';
import { Insights } from './Insights';
import { RecordList } from './RecordList';
import { DistanceCard, HeartRateCard, TotalsCard, WeightCards, XpCard } from './TrainingCards';

const RANGES = {
  fourWeeks: { weekCount: 4, startDateStyle: 'dayMonth' },
  threeMonths: { weekCount: 13, startDateStyle: 'month' },
  year: { weekCount: 52, startDateStyle: 'monthYear' },
};

export function ProgressScreen({ navigation }) {
  const { t } = useTranslation('progress');
  const { createdAt } = useCurrentUser();
  const [range, setRange] = useState('threeMonths');
  const { weekCount, startDateStyle } = RANGES[range];
  const query = useGetProgressQuery({ weekCount });
  const hasInsights = query.data?.hasInsights ?? false;
  const insightsQuery = useGetProgressInsightsQuery({ weekCount }, { skip: !hasInsights });

  const rangeStartDate = query.currentData?.weeks[0].startDate;
  const startDate = rangeStartDate && max([parseISO(rangeStartDate), parseISO(createdAt)]);

  function handleRefresh() {
    return Promise.all([query.refetch(), hasInsights ? insightsQuery.refetch() : null]);
  }

  // The key clears each chart's selection when the range changes.
  const renderCharts = ({ tests, weeks, records, plannedDistanceM, hasWeightGoal }) => (
    <Fragment key={range}>
      <FitnessCard tests={tests} />
      <DistanceCard weeks={weeks} plannedDistanceM={plannedDistanceM} />
      <TotalsCard weeks={weeks} />
      <Card isList>
        <ListRow
          icon={History}
          title={t('history.title')}
          subtitle={t('history.subtitle')}
          onPress={() => navigation.navigate('WorkoutHistory')}
        />
      </Card>
      {hasWeightGoal ? <WeightCards weeks={weeks} /> : null}
      <HeartRateCard weeks={weeks} />
      <XpCard weeks={weeks} />
      <RecordList records={records} />
      <Insights isUnlocked={hasInsights} query={insightsQuery} />
    </Fragment>
  );

  return (
    <Screen onRefresh={handleRefresh}>
      <TabHeader
        title={t('title')}
        caption={
          startDate ? t('since', { date: formatDate(startDate, startDateStyle) }) : undefined
        }
      />
      <SegmentedControl
        label={t('ranges.label')}
        options={Object.keys(RANGES).map(value => ({ value, label: t(`ranges.${value}`) }))}
        value={range}
        onChange={setRange}
      />
      <QueryView query={query} skeleton={<ProgressSkeleton />}>
        {renderCharts}
      </QueryView>
    </Screen>
  );
}

function ProgressSkeleton() {
  return (
    <>
      <Skeleton height={320} radius="hero" />
      <Skeleton height={220} />
      <Skeleton height={86} />
    </>
  );
}
