import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/**
 * Explains why precise location is needed, and asks for it or leads to Settings.
 * @param {{permission: ReturnType<typeof import('../data/usePermission').usePermission>}} props
 */
export function LocationPrompt({ permission, children }) {
  const { t } = useTranslation('recording');
  const { status, requestPermission, openSettings } = permission;
  return (
    <EmptyState
      icon={status === 'blocked' ? MapPinOff : MapPin}
      title={t(`permission.${status}.title`)}
      message={t(`permission.${status}.message`)}
      action={
        status === 'denied'
          ? { title: t('permission.allow'), onPress: requestPermission }
          : { title: t('permission.openSettings'), onPress: openSettings }
      }
    >
      {children}
    </EmptyState>
  );
}
