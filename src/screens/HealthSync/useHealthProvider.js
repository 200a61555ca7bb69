import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../components/toast';
import { useServices } from '../../services/ServicesContext';

/** Returns the health store's name as users know it, and the function that opens the store. */
export function useHealthProvider() {
  const { t } = useTranslation('health');
  const { health } = useServices();
  return {
    provider: t(`providers.${health.provider}`),
    openSettings: () =>
      health.openSettings().catch(() => showErrorToast({ code: 'health_failed' })),
  };
}
