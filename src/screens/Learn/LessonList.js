import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, HeroCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LessonDiagram } from '../../components/LessonDiagram';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { formatLessonDetails } from '../../format/lesson';
import { createThemedStyles, useTheme } from '../../theme';
import { getTopicAppearance } from './topicAppearance';

function NextLessonCard({ lesson, onOpen }) {
  const { t } = useTranslation('learn');
  const styles = useStyles();
  return (
    <HeroCard>
      <View style={styles.titles}>
        <Text variant="overline" color="textSecondary">
          {`${t('lessons.upNext')} · ${formatLessonDetails(lesson)}`}
        </Text>
        <Text variant="subtitle" role="heading">
          {lesson.title}
        </Text>
        {lesson.summary ? <Text color="textSecondary">{lesson.summary}</Text> : null}
      </View>
      {lesson.diagram ? <LessonDiagram diagram={lesson.diagram} /> : null}
      <Button title={t('lessons.read')} icon={BookOpen} onPress={onOpen} />
    </HeroCard>
  );
}

function LessonRow({ lesson, onOpen }) {
  const { t } = useTranslation('learn');
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  const { icon, blockColor } = getTopicAppearance(lesson.topic);
  const donePill = (
    <Pill label={t('lessons.done')} tone="success" icon={Check} style={styles.pill} />
  );
  return (
    <ListRow
      icon={isLargeText ? undefined : icon}
      tint={colors.blocks[blockColor]}
      title={lesson.title}
      subtitle={formatLessonDetails(lesson)}
      trailing={lesson.completedAt ? donePill : undefined}
      onPress={onOpen}
    />
  );
}

/** @param {{lessons: import('../../data/generated/schema').Lesson[], onShowRoutines: () => void}} props */
export function LessonList({ lessons, onShowRoutines }) {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();

  const nextLesson = lessons.find(lesson => !lesson.completedAt);
  const openLesson = lesson => navigation.navigate('Lesson', { lessonId: lesson.id });

  if (lessons.length === 0) {
    return (
      <EmptyState
        icon={BookOpen}
        title={t('lessons.emptyTitle')}
        message={t('lessons.emptyMessage')}
        action={{ title: t('lessons.emptyAction'), onPress: onShowRoutines }}
      />
    );
  }
  return (
    <>
      {nextLesson ? (
        <NextLessonCard lesson={nextLesson} onOpen={() => openLesson(nextLesson)} />
      ) : (
        <HeroCard>
          <EmptyState
            icon={GraduationCap}
            tone="success"
            title={t('lessons.allDoneTitle')}
            message={t('lessons.allDoneMessage')}
          />
        </HeroCard>
      )}
      <SectionHeader title={t('lessons.all')} />
      <Card isList>
        {lessons.map(lesson => (
          <LessonRow key={lesson.id} lesson={lesson} onOpen={() => openLesson(lesson)} />
        ))}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  titles: { gap: spacing.xs },
  pill: { alignSelf: 'center' },
}));
