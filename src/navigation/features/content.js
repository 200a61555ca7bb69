import { ExerciseScreen } from '../../screens/Exercise/ExerciseScreen';
import { ExerciseLibraryScreen } from '../../screens/ExerciseLibrary/ExerciseLibraryScreen';
import { HealthImport } from '../../screens/HealthSync/HealthImport';
import { HealthSyncScreen } from '../../screens/HealthSync/HealthSyncScreen';
import { ContentPrefetch } from '../../screens/Learn/ContentPrefetch';
import { LearnScreen } from '../../screens/Learn/LearnScreen';
import { LessonScreen } from '../../screens/Lesson/LessonScreen';
import { ProgressScreen } from '../../screens/Progress/ProgressScreen';

/** @type {import('./index').Feature} */
export const contentFeature = {
  screens: {
    Progress: { component: ProgressScreen, path: 'progress' },
    Learn: { component: LearnScreen, path: 'learn' },
    Lesson: { component: LessonScreen, path: 'lessons/:lessonId' },
    ExerciseLibrary: { component: ExerciseLibraryScreen, path: 'exercises' },
    Exercise: { component: ExerciseScreen, path: 'exercises/:exerciseId' },
    HealthSync: { component: HealthSyncScreen, path: 'health' },
  },
  overlays: [ContentPrefetch, HealthImport],
};
