import {
  buildAnamnesis,
  buildNewUser,
  buildRegion,
  buildUser,
} from '../../../test/builders/account';
import { buildErrorRecord, PENDING } from '../../api/memoryApi';

const regions = [
  buildRegion(),
  buildRegion({ id: 'us-louisiana', name: 'Louisiana', countryName: 'United States of America' }),
  buildRegion({ id: 'pe-lima', name: 'Lima', countryName: 'Peru' }),
];
const cardiacAnamnesis = buildAnamnesis({
  answers: { hasHeartCondition: true },
  clearedToExercise: false,
});

function buildStep(name, stepIndex, { user, ...state } = {}) {
  return {
    name: `onboarding-${name}`,
    screen: 'Onboarding',
    params: { stepIndex },
    user:
      user ??
      buildUser({ isOnboarded: false, showName: undefined, trainingPreferences: undefined }),
    ...state,
  };
}

function buildRegionSearch(name, record) {
  return buildStep(name, 2, {
    user: buildNewUser(),
    records: { 'GET /regions': record },
    async play({ fillField, scrollToText }) {
      await fillField('City', 'Li');
      await new Promise(resolve => setTimeout(resolve, 400));
      await scrollToText('Where do you run?');
    },
  });
}

const cardiacUser = buildUser({
  isOnboarded: false,
  anamnesis: cardiacAnamnesis,
  allowedGoals: ['health'],
  goal: undefined,
});

/** @type {import('../playTools').GalleryState[]} */
export const states = [
  buildStep('identity', 0, { user: buildNewUser() }),
  buildStep('identity-errors', 0, {
    user: buildNewUser(),
    play: ({ pressControl }) => pressControl('Continue'),
  }),
  buildStep('body', 1),
  buildStep('body-imperial', 1, { play: ({ pressControl }) => pressControl('mi') }),
  buildStep('region', 2, { user: buildNewUser() }),
  buildRegionSearch('region-results', { items: regions }),
  buildRegionSearch('region-loading', PENDING),
  buildRegionSearch('region-no-match', { items: [] }),
  buildRegionSearch('region-error', buildErrorRecord()),
  buildStep('screening', 3, { user: buildNewUser() }),
  buildStep('screening-warning', 3, { user: cardiacUser }),
  buildStep('details', 4),
  buildStep('details-warning', 4, { user: cardiacUser }),
  buildStep('goal', 5),
  buildStep('goal-capped', 5, { user: cardiacUser }),
  buildStep('week', 6),
  buildStep('map-name', 7),
  buildStep('location', 8),
  buildStep('notifications', 9),
  buildStep('health', 10),
];
