import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import { useListLessonsQuery, useListRoutinesQuery } from '../../data/api/content';
import { LessonList } from './LessonList';
import { RoutineList } from './RoutineList';

const SECTIONS = ['lessons', 'routines'];

export function LearnScreen() {
  const { t } = useTranslation('learn');
  const [section, setSection] = useState('lessons');
  const lessonsQuery = useListLessonsQuery();
  const routinesQuery = useListRoutinesQuery();

  const lessons = lessonsQuery.data?.items ?? [];
  const doneCount = lessons.filter(lesson => lesson.completedAt).length;
  const activeQuery = section === 'lessons' ? lessonsQuery : routinesQuery;

  return (
    <Screen onRefresh={activeQuery.refetch}>
      <TabHeader
        title={t('title')}
        caption={
          lessons.length > 0 ? t('caption', { doneCount, count: lessons.length }) : undefined
        }
      />
      <SegmentedControl
        isTabs
        label={t('sections.label')}
        options={SECTIONS.map(value => ({ value, label: t(`sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      <QueryView query={activeQuery} skeleton={<LearnSkeleton />}>
        {({ items }) =>
          section === 'lessons' ? (
            <LessonList lessons={items} onShowRoutines={() => setSection('routines')} />
          ) : (
            <RoutineList routines={items} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function LearnSkeleton() {
  return (
    <>
      <Skeleton height={340} radius="hero" />
      <SkeletonRows count={3} />
    </>
  );
}
