import { useTranslation } from 'react-i18next';
import { useStartWalkingPlanMutation } from '../data/api/training';
import { Button } from './Button';
import { showErrorToast, showToast } from './toast';
import { useOpenScreen } from './useOpenScreen';

/** Starts the plan that needs no test, and opens it. Props go to Button. */
export function WalkingPlanButton(buttonProps) {
  const { t } = useTranslation('training');
  const openScreen = useOpenScreen();
  const [startWalkingPlan, { isLoading }] = useStartWalkingPlanMutation();

  async function handlePress() {
    const { error } = await startWalkingPlan();
    if (error) {
      showErrorToast(error);
      return;
    }
    showToast(t('walking.started'));
    openScreen('Plan');
  }

  return (
    <Button
      title={t('walking.start')}
      isLoading={isLoading}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
