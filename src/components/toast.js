import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { formatError } from '../format/error';
import { createThemedStyles, InkTheme, useTheme } from '../theme';
import { Text } from './Text';

const APPEARANCES = {
  success: { Icon: CircleCheck, color: 'success' },
  error: { Icon: CircleAlert, color: 'danger' },
  info: { Icon: Info, color: 'accentText' },
};

let visibleToast = null;

function clearVisibleToast() {
  visibleToast = null;
}

// A sheet's host unmounts with its sheet, often just after the toast that confirms the action.
function moveVisibleToastToNextHost() {
  if (visibleToast) {
    Toast.show(visibleToast);
    clearVisibleToast();
  }
}

/**
 * @param {string} message
 * @param {keyof typeof APPEARANCES} [type]
 */
export function showToast(message, type = 'success') {
  visibleToast = { type, text1: message, onHide: clearVisibleToast };
  Toast.show(visibleToast);
  // iOS has no live regions.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** @param {import('../data/apiError').ApiError} error */
export function showErrorToast(error) {
  showToast(formatError(error), 'error');
}

function ToastCard({ type, text1, isVisible }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { Icon, color } = APPEARANCES[type];
  if (!isVisible) {
    return null;
  }
  return (
    <View role="alert" aria-live="polite" style={styles.card}>
      <Icon size={20} color={colors[color]} />
      <Text variant="bodyStrong" style={styles.message}>
        {text1}
      </Text>
    </View>
  );
}

const TOAST_CONFIG = Object.fromEntries(
  Object.keys(APPEARANCES).map(type => [type, props => <ToastCard {...props} />]),
);

/** Draws toasts. The app has one, and so does each modal, which covers the app's. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  useEffect(() => moveVisibleToastToNextHost, []);
  return (
    <InkTheme>
      <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} />
    </InkTheme>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.control,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  message: { flexShrink: 1 },
}));
