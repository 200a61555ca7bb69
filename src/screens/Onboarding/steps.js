import { BodyForm } from '../../components/profileForms/BodyForm';
import { GoalForm } from '../../components/profileForms/GoalForm';
import { HealthDetailsForm } from '../../components/profileForms/HealthDetailsForm';
import { IdentityForm } from '../../components/profileForms/IdentityForm';
import { MapNameForm } from '../../components/profileForms/MapNameForm';
import { RegionForm } from '../../components/profileForms/RegionForm';
import { ScreeningForm } from '../../components/profileForms/ScreeningForm';
import { TrainingWeekForm } from '../../components/profileForms/TrainingWeekForm';
import { HealthStep, LocationStep, NotificationsStep } from './PermissionSteps';

/** A step is complete once the profile has its `savedField`, so onboarding resumes on any phone. */
export const STEPS = [
  { Step: IdentityForm, savedField: 'displayName' },
  { Step: BodyForm, savedField: 'weightKg' },
  { Step: RegionForm, savedField: 'region' },
  { Step: ScreeningForm, savedField: 'anamnesis' },
  // Every answer of this step is optional, so only the next step shows that it was seen.
  { Step: HealthDetailsForm, savedField: 'goal' },
  { Step: GoalForm, savedField: 'goal' },
  { Step: TrainingWeekForm, savedField: 'trainingPreferences' },
  { Step: MapNameForm, savedField: 'showName' },
  { Step: LocationStep },
  { Step: NotificationsStep },
  { Step: HealthStep },
];

export function findResumeIndex(user) {
  return STEPS.findIndex(step => user[step.savedField] === undefined);
}
