import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../data/apiError';
import { formatError } from '../format/error';
import { EmptyState } from './EmptyState';

/**
 * The cause of a failed load, with Retry.
 * @param {{error: import('../data/apiError').ApiError, onRetry: () => void}} props
 */
export function ErrorState({ error, onRetry, isRetrying = false }) {
  const { t } = useTranslation();
  const isOffline = isConnectionError(error);
  return (
    <EmptyState
      icon={isOffline ? WifiOff : TriangleAlert}
      tone={isOffline ? 'warning' : 'danger'}
      title={t(isOffline ? 'state.offlineTitle' : 'state.errorTitle')}
      message={formatError(error)}
      action={{ title: t('retry'), icon: RotateCw, isLoading: isRetrying, onPress: onRetry }}
    />
  );
}
