import { buildAnamnesis, buildUser } from '../../../test/builders/account';
import { buildLibraryRoutine } from '../../../test/builders/content';
import { buildErrorRecord, PENDING } from '../../api/memoryApi';
import { seedExercises, seedLessons } from '../seedContent';

function buildLessons(doneCount, overrides) {
  const items = seedLessons.map((lesson, index) => ({
    ...lesson,
    completedAt: index < doneCount ? '2027-01-08T18:00:00Z' : undefined,
    ...overrides,
  }));
  return { items };
}

function listIds(pattern, count) {
  const exercises = seedExercises.filter(exercise => exercise.pattern === pattern);
  return exercises.slice(0, count).map(exercise => exercise.id);
}

const routines = [
  {
    id: 'runnerStrength',
    durationSec: 1440,
    exerciseIds: [
      'squat',
      'split-squat',
      'glute-bridge',
      'standing-calf-raise',
      'side-lying-leg-raise',
      'plank',
    ],
  },
  { id: 'legs', exerciseIds: ['squat', 'reverse-lunge', 'towel-curl', 'single-leg-calf-raise'] },
  { id: 'core', durationSec: 720, exerciseIds: listIds('trunk', 4) },
  { id: 'warmUp', type: 'mobility', durationSec: 150, exerciseIds: listIds('dynamic', 5) },
  { id: 'stretch', type: 'mobility', durationSec: 300, exerciseIds: listIds('static', 5) },
];

export const defaultRecords = {
  'GET /exercises': { items: seedExercises },
  'GET /lessons': buildLessons(2),
  'GET /routines': { items: routines.map(buildLibraryRoutine) },
};

const injuredUser = buildUser({ anamnesis: buildAnamnesis({ injuryAreas: ['knee'] }) });
const goOffline = ({ services }) => services.network.setOnline(false);
const lesson = { screen: 'Lesson', params: { lessonId: 'land-under-your-hips' } };
const splitSquat = { screen: 'Exercise', params: { exerciseId: 'split-squat' } };
const videoRecords = {
  'GET /lessons': buildLessons(0, { videoUrl: 'https://youtu.be/00000000000' }),
};

/** @type {import('../playTools').GalleryState[]} */
export const states = [
  { name: 'learn', screen: 'Learn' },
  { name: 'learn-routines', screen: 'Learn', play: ({ pressControl }) => pressControl('Strength') },
  { name: 'learn-all-done', screen: 'Learn', records: { 'GET /lessons': buildLessons(Infinity) } },
  { name: 'learn-empty', screen: 'Learn', records: { 'GET /lessons': { items: [] } } },
  { name: 'learn-loading', screen: 'Learn', records: { 'GET /lessons': PENDING } },
  { name: 'learn-error', screen: 'Learn', records: { 'GET /lessons': buildErrorRecord() } },
  { name: 'learn-offline', screen: 'Learn', play: goOffline },
  { name: 'lesson', ...lesson },
  {
    name: 'lesson-drill',
    screen: 'Lesson',
    params: { lessonId: 'pace-your-test' },
    play: ({ scrollToText }) => scrollToText('Compare like with like'),
  },
  { name: 'lesson-done', screen: 'Lesson', params: { lessonId: 'find-your-cadence' } },
  { name: 'lesson-video', ...lesson, records: videoRecords },
  { name: 'lesson-video-offline', ...lesson, records: videoRecords, play: goOffline },
  { name: 'lesson-loading', ...lesson, records: { 'GET /lessons': PENDING } },
  { name: 'lesson-error', ...lesson, records: { 'GET /lessons': buildErrorRecord() } },
  { name: 'lesson-missing', screen: 'Lesson', params: { lessonId: 'withdrawn' } },
  { name: 'exercise-library', screen: 'ExerciseLibrary' },
  { name: 'exercise-library-injured', screen: 'ExerciseLibrary', user: injuredUser },
  {
    name: 'exercise-library-stretches',
    screen: 'ExerciseLibrary',
    play: ({ pressControl }) => pressControl('Stretch'),
  },
  {
    name: 'exercise-library-loading',
    screen: 'ExerciseLibrary',
    records: { 'GET /exercises': PENDING },
  },
  {
    name: 'exercise-library-error',
    screen: 'ExerciseLibrary',
    records: { 'GET /exercises': buildErrorRecord() },
  },
  { name: 'exercise-library-offline', screen: 'ExerciseLibrary', play: goOffline },
  { name: 'exercise', ...splitSquat },
  { name: 'exercise-floor', screen: 'Exercise', params: { exerciseId: 'childs-pose' } },
  { name: 'exercise-stretch', screen: 'Exercise', params: { exerciseId: 'figure-four-stretch' } },
  {
    name: 'exercise-injured',
    screen: 'Exercise',
    params: { exerciseId: 'goblet-squat' },
    user: injuredUser,
  },
  { name: 'exercise-loading', ...splitSquat, records: { 'GET /exercises': PENDING } },
  { name: 'exercise-error', ...splitSquat, records: { 'GET /exercises': buildErrorRecord() } },
  { name: 'exercise-offline', ...splitSquat, play: goOffline },
  { name: 'exercise-missing', screen: 'Exercise', params: { exerciseId: 'withdrawn' } },
];
