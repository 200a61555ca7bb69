import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useGetCurrentPlanQuery, useGetHomeQuery } from '../api/plan';
import { useCurrentUser, useUnits } from '../useCurrentUser';
import { usePreferences } from '../usePreferences';
import { buildTrainingReminders } from './trainingReminders';

/** Keeps the scheduled notifications in step with the plan and the settings. Renders nothing. */
export function TrainingReminderSync() {
  const { notifications, crashReports } = useServices();
  const { hasTrainingReminders } = useCurrentUser().settings;
  const [{ trainingReminderHour }] = usePreferences();
  const units = useUnits();
  const { data: home } = useGetHomeQuery();
  const { data: plan } = useGetCurrentPlanQuery(undefined, { skip: !home?.plan });

  useEffect(() => {
    // What is already scheduled stays until the plan has loaded.
    if (hasTrainingReminders && !plan) {
      return;
    }
    const reminders = hasTrainingReminders
      ? buildTrainingReminders(plan, trainingReminderHour, units)
      : [];
    notifications.replaceScheduled('training', reminders).catch(crashReports.recordError);
  }, [plan, hasTrainingReminders, trainingReminderHour, units, notifications, crashReports]);

  return null;
}
