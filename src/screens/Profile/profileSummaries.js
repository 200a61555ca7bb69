// One-line summaries of the profile's parts, for the rows that open them.
import { formatClock, formatDate, formatWeekday } from '../../format/time';

const SEPARATOR = ' · ';

export function describeGoal({ goal }, t) {
  const parts = [
    t(`goals.${goal.type}`),
    goal.targetDistance && t(`raceDistances.${goal.targetDistance}`),
    goal.targetTimeSec && formatClock(goal.targetTimeSec),
    goal.raceDate && formatDate(goal.raceDate),
  ];
  return parts.filter(Boolean).join(SEPARATOR);
}

export function describeTrainingDays({ trainingPreferences }) {
  return trainingPreferences.trainingWeekdays
    .map(weekday => formatWeekday(weekday, 'shortWeekday'))
    .join(', ');
}

export function describeInjuries({ anamnesis }, t) {
  const areas = anamnesis.injuryAreas.map(area => t(`bodyAreas.${area}`));
  return areas.join(', ') || t('rows.noInjuries');
}

export function describeBody({ heightCm, weightKg }, units) {
  return [units.formatHeightWithUnit(heightCm), units.formatWeightWithUnit(weightKg)].join(
    SEPARATOR,
  );
}

export function describeSubscription({ premium, premiumExpiresAt }, t) {
  const date = premiumExpiresAt && formatDate(premiumExpiresAt, 'full');
  return t(`subscription.${premium}`, { date });
}
