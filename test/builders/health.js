/** The answers that let a sync finish for a runner without workouts or tests. */
export function buildHealthSyncRecords(overrides) {
  return {
    'GET /workouts': { items: [] },
    'GET /tests/eligibility': { isEligible: true, hasPlan: true, warmUp: [] },
    'POST /health-samples': null,
    'GET /health-samples/days': { items: [] },
    ...overrides,
  };
}

export function buildHealthDay(overrides) {
  return { date: '2027-01-13', steps: 8412, calories: 436, minHr: 52, maxHr: 171, ...overrides };
}
