import { useEffect } from 'react';

import { scheduleFadeReminders } from '../../data/alerts/fadeReminders';
import { useGetTerritoryQuery } from '../../data/api/territory';
import { useCurrentUser } from '../../data/useCurrentUser';
import { useServices } from '../../services/ServicesContext';

/** Keeps the scheduled reminders in step with the user's cells and settings. */
export function FadeRemindersOverlay() {
  const { crashReports, notifications } = useServices();
  const { hasDecayReminders } = useCurrentUser().settings;
  const territory = useGetTerritoryQuery().data;

  useEffect(() => {
    if (territory) {
      scheduleFadeReminders(notifications, territory, hasDecayReminders).catch(
        crashReports.recordError,
      );
    }
  }, [crashReports, notifications, territory, hasDecayReminders]);

  return null;
}
