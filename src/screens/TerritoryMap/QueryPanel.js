import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '../../data/apiError';
import { formatError } from '../../format/error';
import { useTheme } from '../../theme';
import { Panel, PanelSkeleton } from './Panel';

/** The panel of a query without data: its error with Retry, or else a skeleton. */
export function QueryPanel({ query, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!query.error) {
    return <PanelSkeleton />;
  }
  const isOffline = isConnectionError(query.error);
  return (
    <Panel
      icon={isOffline ? WifiOff : TriangleAlert}
      color={isOffline ? colors.cells.atRisk : colors.cells.rival}
      title={t(isOffline ? 'state.offlineTitle' : 'state.errorTitle')}
      message={formatError(query.error)}
      action={{
        title: t('retry'),
        icon: RotateCw,
        isLoading: query.isFetching,
        onPress: query.refetch,
      }}
      onClose={onClose}
    />
  );
}
