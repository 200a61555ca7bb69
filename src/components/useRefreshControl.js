import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../theme';

/**
 * Returns a pull-to-refresh control that spins until `onRefresh` settles.
 * @param {(() => Promise<unknown>) | undefined} onRefresh
 */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
    />
  );
}
