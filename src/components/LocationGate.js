import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { EmptyState } from './EmptyState';

/**
 * Follows the location permission, which can change while the runner is in Settings.
 * @returns {{status: import('../services/interfaces/device').PermissionStatus | null,
 *   request: () => Promise<void>}} `status` is null until it is known.
 */
export function useLocationPermission() {
  const { permissions } = useServices();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    async function refreshStatus() {
      const next = await permissions.getStatus('location');
      // Android reports a blocked permission as denied, except in the answer to a request.
      setStatus(current => (current === 'blocked' && next === 'denied' ? current : next));
    }
    refreshStatus();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refreshStatus();
      }
    });
    return () => subscription.remove();
  }, [permissions]);

  return { status, request: async () => setStatus(await permissions.request('location')) };
}

/**
 * Explains why precise location is needed, and asks for it or leads to Settings.
 * @param {{permission: ReturnType<typeof useLocationPermission>}} props
 */
export function LocationPrompt({ permission: { status, request }, children }) {
  const { t } = useTranslation('recording');
  const { permissions } = useServices();
  const canAsk = status === 'denied';
  return (
    <EmptyState
      icon={status === 'blocked' ? MapPinOff : MapPin}
      title={t(`permission.${status}.title`)}
      message={t(`permission.${status}.message`)}
      action={
        canAsk
          ? { title: t('permission.allow'), onPress: request }
          : { title: t('permission.openSettings'), onPress: () => permissions.openSettings() }
      }
    >
      {children}
    </EmptyState>
  );
}

/** Renders its children with precise location, and the prompt without. */
export function LocationGate({ children }) {
  const permission = useLocationPermission();
  if (permission.status === null) {
    return null;
  }
  return permission.status === 'granted' ? children : <LocationPrompt permission={permission} />;
}
