import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, HeroCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { LessonDiagram } from '../../components/LessonDiagram';
import { PageTitle } from '../../components/PageTitle';
import { Pill } from '../../components/Pill';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toast';
import { TopBar } from '../../components/TopBar';
import { useOpenScreen } from '../../components/useOpenScreen';
import { useCompleteLessonMutation, useListLessonsQuery } from '../../data/api/content';
import { formatLessonDetails } from '../../format/lesson';
import { formatDate } from '../../format/time';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles } from '../../theme';
import { LessonMarkdown } from './LessonMarkdown';
import { LessonVideo } from './LessonVideo';

/** Returns the first unread lesson after `lesson`, continuing from the start of the list. */
function findNextLesson(lessons, lesson) {
  const index = lessons.indexOf(lesson);
  const others = [...lessons.slice(index + 1), ...lessons.slice(0, index)];
  return others.find(other => !other.completedAt);
}

export function LessonScreen({ navigation, route }) {
  const { t } = useTranslation('learn');
  const query = useListLessonsQuery();

  const lessons = query.data?.items ?? [];
  const lesson = lessons.find(({ id }) => id === route.params.lessonId);
  const nextLesson = findNextLesson(lessons, lesson);

  function renderFooter() {
    if (lesson && !lesson.completedAt) {
      return <CompleteButton lessonId={lesson.id} />;
    }
    if (lesson && nextLesson) {
      const openNextLesson = () => navigation.setParams({ lessonId: nextLesson.id });
      return <Button title={t('lesson.next')} onPress={openNextLesson} />;
    }
    return null;
  }

  const completionPill = lesson?.completedAt ? (
    <Pill
      tone="success"
      icon={Check}
      label={t('lesson.completedOn', { date: formatDate(lesson.completedAt) })}
    />
  ) : null;

  // The key returns the scroll position to the top for the next lesson.
  return (
    <Screen
      key={route.params.lessonId}
      header={<TopBar>{completionPill}</TopBar>}
      footer={renderFooter()}
    >
      <QueryView query={query} skeleton={<LessonSkeleton />}>
        {() =>
          lesson ? (
            <LessonArticle lesson={lesson} />
          ) : (
            <MissingLesson isLoading={query.isFetching} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function CompleteButton({ lessonId }) {
  const { t } = useTranslation('learn');
  const { haptics } = useServices();
  const [completeLesson, { isLoading }] = useCompleteLessonMutation();

  async function handlePress() {
    const { data, error } = await completeLesson({ lessonId });
    if (error) {
      showErrorToast(error);
      return;
    }
    haptics.trigger('success');
    const key = data.xpEarned > 0 ? 'lesson.completedWithXp' : 'lesson.completed';
    showToast(t(key, { xp: data.xpEarned }));
  }

  return (
    <Button title={t('lesson.complete')} icon={Check} isLoading={isLoading} onPress={handlePress} />
  );
}

function LessonArticle({ lesson }) {
  const { t } = useTranslation('learn');
  const styles = useStyles();
  return (
    <>
      <PageTitle
        overline={t('lesson.overline', { details: formatLessonDetails(lesson) })}
        title={lesson.title}
        subtitle={lesson.summary}
      />
      {lesson.diagram ? (
        <HeroCard>
          <LessonDiagram diagram={lesson.diagram} />
        </HeroCard>
      ) : null}
      {lesson.videoUrl ? <LessonVideo url={lesson.videoUrl} /> : null}
      <LessonMarkdown text={lesson.body} />
      {lesson.drill ? (
        <Card style={styles.drill}>
          <View style={styles.drillHeader}>
            <IconTile icon={Footprints} />
            <Text variant="heading" role="heading" style={styles.drillTitle}>
              {t('lesson.drill')}
            </Text>
          </View>
          <LessonMarkdown text={lesson.drill} />
        </Card>
      ) : null}
    </>
  );
}

// A session can link to a lesson that is newer than the cached list, so a refetch may still find it.
function MissingLesson({ isLoading }) {
  const { t } = useTranslation('learn');
  const openScreen = useOpenScreen();
  if (isLoading) {
    return <LessonSkeleton />;
  }
  return (
    <EmptyState
      icon={BookOpen}
      title={t('lesson.missingTitle')}
      message={t('lesson.missingMessage')}
      action={{ title: t('lesson.missingAction'), onPress: () => openScreen('Learn') }}
    />
  );
}

function LessonSkeleton() {
  return (
    <>
      <Skeleton height={56} width="70%" radius="row" />
      <Skeleton height={240} radius="hero" />
      <SkeletonRows count={6} height={18} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  drill: { marginTop: spacing.sm },
  drillHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  drillTitle: { flex: 1 },
}));
