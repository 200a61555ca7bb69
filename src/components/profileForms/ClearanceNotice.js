import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../data/useCurrentUser';
import { Notice } from '../Notice';

/** The medical-clearance warning, shown while a cardiac answer is "yes". */
export function ClearanceNotice() {
  const { t } = useTranslation('onboarding');
  const { anamnesis } = useCurrentUser();
  if (anamnesis.clearedToExercise) {
    return null;
  }
  const textKey = anamnesis.hasMedicalApproval ? 'approvedClearance' : 'clearance';
  return (
    <Notice
      tone="warning"
      icon={HeartPulse}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
    />
  );
}
