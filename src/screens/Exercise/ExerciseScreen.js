import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, HeroCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ExerciseFigure } from '../../components/ExerciseFigure';
import { ExerciseRow } from '../../components/ExerciseRow';
import { Hexagon } from '../../components/Hexagon';
import { Notice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { Pill } from '../../components/Pill';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { useListExercisesQuery } from '../../data/api/content';
import { useCurrentUser } from '../../data/useCurrentUser';
import { formatSuggestedDose, getExerciseKind, listConflictingAreas } from '../../format/exercise';
import { createThemedStyles, useTheme } from '../../theme';

/** Returns the exercise's chain, easiest first. Mobility exercises do not form chains. */
function listChain(exercises, exercise) {
  return getExerciseKind(exercise) === 'strength'
    ? exercises.filter(other => other.pattern === exercise.pattern)
    : [exercise];
}

export function ExerciseScreen({ navigation, route }) {
  const { t } = useTranslation('learn');
  const query = useListExercisesQuery();

  function renderContent({ items }) {
    const exercise = items.find(({ id }) => id === route.params.exerciseId);
    if (exercise) {
      return (
        <ExerciseDetails
          exercise={exercise}
          chain={listChain(items, exercise)}
          onSelect={exerciseId => navigation.setParams({ exerciseId })}
        />
      );
    }
    if (query.isFetching) {
      return <ExerciseSkeleton />;
    }
    const openLibrary = () => navigation.navigate('ExerciseLibrary');
    return (
      <EmptyState
        icon={Dumbbell}
        title={t('exercise.missingTitle')}
        message={t('exercise.missingMessage')}
        action={{ title: t('exercise.missingAction'), onPress: openLibrary }}
      />
    );
  }

  // The key returns the scroll position to the top for another step of the chain.
  return (
    <Screen key={route.params.exerciseId} header={<TopBar />}>
      <QueryView query={query} skeleton={<ExerciseSkeleton />}>
        {renderContent}
      </QueryView>
    </Screen>
  );
}

function ExerciseDetails({ exercise, chain, onSelect }) {
  const { t } = useTranslation('learn');
  const styles = useStyles();
  const conflictingAreas = listConflictingAreas(exercise, useCurrentUser());

  const pattern = t(`patterns.${exercise.pattern}`);
  const position = { pattern, step: chain.indexOf(exercise) + 1, stepCount: chain.length };
  const formatAreas = areas => areas.map(area => t(`bodyAreas.${area}`)).join(', ');

  return (
    <>
      <PageTitle
        overline={chain.length > 1 ? t('exercise.step', position) : pattern}
        title={exercise.name}
        subtitle={exercise.purpose}
      />
      {conflictingAreas.length > 0 ? (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('exercise.excludedTitle')}
          message={t('exercise.excludedMessage', { areas: formatAreas(conflictingAreas) })}
        />
      ) : null}
      <HeroCard>
        <ExerciseFigure exercise={exercise} />
        <View style={styles.pills}>
          <Pill icon={Repeat} label={formatSuggestedDose(exercise.dose)} />
          {exercise.equipment.map(name => (
            <Pill key={name} icon={Dumbbell} label={t(`exercise.equipment.${name}`)} />
          ))}
        </View>
      </HeroCard>
      <SectionHeader title={t('exercise.howTo')} />
      <CueList exercise={exercise} />
      <Notice
        icon={Lightbulb}
        title={t('exercise.commonMistake')}
        message={exercise.commonMistake}
      />
      {exercise.excludedAreas.length > 0 && conflictingAreas.length === 0 ? (
        <Text variant="caption" color="textSecondary">
          {t('exercise.caution', { areas: formatAreas(exercise.excludedAreas) })}
        </Text>
      ) : null}
      {chain.length > 1 ? <Chain chain={chain} current={exercise} onSelect={onSelect} /> : null}
    </>
  );
}

function CueList({ exercise }) {
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  return (
    <Card>
      {exercise.cues.map((cue, index) => (
        <View key={index} style={styles.cue}>
          <Hexagon size={isLargeText ? 44 : 28} color={colors.blocks[getExerciseKind(exercise)]}>
            <Text variant="captionStrong" color="onBright">
              {index + 1}
            </Text>
          </Hexagon>
          <Text style={styles.cueText}>{cue}</Text>
        </View>
      ))}
    </Card>
  );
}

function Chain({ chain, current, onSelect }) {
  const { t } = useTranslation('learn');
  return (
    <>
      <SectionHeader title={t('exercise.chain')} note={t('library.easiestFirst')} />
      <Card isList>
        {chain.map(step =>
          step === current ? (
            <ExerciseRow key={step.id} exercise={step} subtitle={t('exercise.current')} />
          ) : (
            <ExerciseRow key={step.id} exercise={step} onPress={() => onSelect(step.id)} />
          ),
        )}
      </Card>
    </>
  );
}

function ExerciseSkeleton() {
  return (
    <>
      <Skeleton height={56} width="60%" radius="row" />
      <Skeleton height={280} radius="hero" />
      <SkeletonRows count={3} height={48} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  pills: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  cue: { flexDirection: 'row', gap: spacing.md },
  cueText: { flex: 1, alignSelf: 'center' },
}));
