/** Wednesday 13 January 2027, 09:41 in Lisbon: the time of every screen test and gallery state. */
export const NOW_MS = Date.parse('2027-01-13T09:41:00Z');

export const USER_ID = '11111111-1111-4111-8111-111111111111';

export function buildTokens(overrides) {
  return { userId: USER_ID, accessToken: 'access', refreshToken: 'refresh', ...overrides };
}

export function buildRegion(overrides) {
  return {
    id: 'pt-lisboa',
    name: 'Lisboa',
    countryCode: 'PT',
    countryName: 'Portugal',
    timeZone: 'Europe/Lisbon',
    latitude: 38.7369,
    longitude: -9.1427,
    ...overrides,
  };
}

export function buildAnamnesis({ answers, ...overrides } = {}) {
  return {
    answers: {
      hasHeartCondition: false,
      hasChestPainOnExertion: false,
      hasChestPainAtRest: false,
      hasDizziness: false,
      takesHeartMedication: false,
      hasJointProblem: false,
      hasOtherReason: false,
      ...answers,
    },
    medications: '',
    injuries: '',
    injuryAreas: [],
    isPregnant: false,
    takesBetaBlockers: false,
    hasMedicalApproval: false,
    clearedToExercise: true,
    updatedAt: '2026-12-12T10:00:00Z',
    ...overrides,
  };
}

/** A verified user who has not started onboarding. */
export function buildNewUser(overrides) {
  return {
    id: USER_ID,
    email: 'marta@example.com',
    isOnboarded: false,
    timeZone: 'Europe/Lisbon',
    units: 'metric',
    settings: {
      hasVoiceCues: true,
      hasTrainingReminders: true,
      hasInvasionAlerts: true,
      hasDecayReminders: true,
      hasSocialAlerts: true,
    },
    allowedGoals: ['health', 'fitness', 'performance'],
    allowedTargetDistances: ['5k', '10k', '21k', '42k'],
    allowsWeightLossWording: true,
    xp: 0,
    premium: 'none',
    createdAt: '2026-10-12T10:00:00Z',
    ...overrides,
  };
}

/** @returns {import('../../src/data/generated/schema').Me} A free runner training for 10 km. */
export function buildUser(overrides) {
  return buildNewUser({
    isOnboarded: true,
    displayName: 'Marta',
    birthDate: '1992-05-10',
    ageYears: 34,
    sex: 'female',
    heightCm: 168,
    weightKg: 62,
    showName: true,
    region: buildRegion(),
    anamnesis: buildAnamnesis(),
    goal: { type: 'performance', targetDistance: '10k', targetTimeSec: 3120 },
    level: 3,
    trainingPreferences: {
      weeklyRunMinutes: 180,
      longestRunMinutes: 65,
      trainingWeekdays: [1, 3, 5, 7],
      longRunWeekday: 7,
      equipment: [],
    },
    xp: 3480,
    ...overrides,
  });
}
