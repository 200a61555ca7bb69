import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ExerciseRow } from '../../components/ExerciseRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryPlaceholder } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TopBar } from '../../components/TopBar';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useListExercisesQuery } from '../../data/api/content';
import { createThemedStyles } from '../../theme';

const PATTERNS_BY_FILTER = {
  strength: [
    'squat',
    'lunge',
    'hinge',
    'hamstring',
    'calf',
    'hipAbduction',
    'trunk',
    'push',
    'pull',
    'balance',
    'jump',
  ],
  dynamic: ['dynamic'],
  static: ['static'],
};

function groupByPattern(exercises, filter) {
  return PATTERNS_BY_FILTER[filter]
    .map(pattern => ({ pattern, exercises: exercises.filter(item => item.pattern === pattern) }))
    .filter(group => group.exercises.length > 0);
}

export function ExerciseLibraryScreen({ navigation }) {
  const { t } = useTranslation('learn');
  const styles = useStyles();
  const [filter, setFilter] = useState('strength');
  const query = useListExercisesQuery();
  const refreshControl = useRefreshControl(query.refetch);

  const options = Object.keys(PATTERNS_BY_FILTER).map(value => ({
    value,
    label: t(`library.filters.${value}`),
  }));

  function renderGroup({ item: { pattern, exercises } }) {
    const isChain = filter === 'strength' && exercises.length > 1;
    return (
      <View style={styles.group}>
        <SectionHeader
          title={t(`patterns.${pattern}`)}
          note={isChain ? t('library.easiestFirst') : undefined}
        />
        <Card isList>
          {exercises.map(exercise => (
            <ExerciseRow
              key={exercise.id}
              exercise={exercise}
              onPress={() => navigation.navigate('Exercise', { exerciseId: exercise.id })}
            />
          ))}
        </Card>
      </View>
    );
  }

  const placeholder = query.data ? (
    <EmptyState
      icon={Dumbbell}
      title={t('library.emptyTitle')}
      message={t('library.emptyMessage')}
    />
  ) : (
    <QueryPlaceholder query={query} />
  );

  return (
    <Screen isScrollable={false} header={<TopBar title={t('library.title')} />}>
      <View style={styles.controls}>
        <SegmentedControl
          isTabs
          label={t('library.filterLabel')}
          options={options}
          value={filter}
          onChange={setFilter}
        />
        {query.data ? <OfflineBanner /> : null}
      </View>
      <FlatList
        key={filter}
        data={groupByPattern(query.data?.items ?? [], filter)}
        keyExtractor={group => group.pattern}
        renderItem={renderGroup}
        initialNumToRender={3}
        ListEmptyComponent={placeholder}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  list: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  group: { gap: spacing.md },
}));
