import Footprints from 'lucide-react-native/icons/footprints';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { TopBar } from '../../components/TopBar';
import { useWorkoutPagesInfiniteQuery } from '../../data/api/workout';
import { useUploads } from '../../data/useUploads';
import { formatDate } from '../../format/time';
import { toProvisionalWorkout } from '../../format/workout';
import { createThemedStyles } from '../../theme';
import { WorkoutRow } from './WorkoutRow';

/** Maps the id of each month's first listed workout to that month's name. */
function findMonthHeadings(pages = []) {
  const firstIdsByMonth = new Map();
  for (const { id, localDate } of pages.flatMap(page => page.items)) {
    const month = formatDate(localDate, 'monthYear');
    firstIdsByMonth.set(month, firstIdsByMonth.get(month) ?? id);
  }
  return new Map([...firstIdsByMonth].map(([month, id]) => [id, month]));
}

function QueuedWorkouts({ uploads }) {
  const { t } = useTranslation('workout');
  return (
    <>
      <SectionHeader title={t('history.waiting')} />
      {[...uploads].reverse().map(upload => (
        <WorkoutRow key={upload.id} workout={toProvisionalWorkout(upload)} status={upload.status} />
      ))}
    </>
  );
}

export function WorkoutHistoryScreen({ navigation }) {
  const { t } = useTranslation('workout');
  const styles = useStyles();
  const query = useWorkoutPagesInfiniteQuery();
  const uploads = useUploads().filter(upload => upload.kind === 'workout');
  const pages = query.currentData?.pages;
  const monthHeadings = useMemo(() => findMonthHeadings(pages), [pages]);

  const renderItem = ({ item }) => (
    <View style={styles.item}>
      {monthHeadings.has(item.id) ? <SectionHeader title={monthHeadings.get(item.id)} /> : null}
      <WorkoutRow workout={item} status={item.status} />
    </View>
  );
  const emptyState = (
    <EmptyState
      icon={Footprints}
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
      action={{
        title: t('history.emptyAction'),
        onPress: () => navigation.navigate('StartWorkout'),
      }}
    />
  );

  return (
    <Screen isScrollable={false} header={<TopBar title={t('history.title')} />}>
      <PagedList
        query={query}
        header={uploads.length > 0 ? <QueuedWorkouts uploads={uploads} /> : null}
        empty={uploads.length > 0 ? null : emptyState}
        skeleton={<SkeletonRows count={6} height={88} />}
        renderItem={renderItem}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ item: { gap: spacing.md } }));
