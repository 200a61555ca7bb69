import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../data/connectivitySlice';
import { createThemedStyles, useTheme } from '../theme';
import { Text } from './Text';

/** Shown while the phone is offline or the server is unreachable. */
export function OfflineBanner({ style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isOffline = useSelector(selectIsOffline);

  if (!isOffline) {
    return null;
  }
  return (
    <View role="status" style={[styles.banner, style]}>
      <WifiOff size={16} color={colors.warning} />
      <Text variant="captionStrong" color="warning" style={styles.message}>
        {t('state.offlineBanner')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: colors.warningTint,
  },
  message: { flexShrink: 1 },
}));
