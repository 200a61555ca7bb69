import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ToastHost } from './toast';

function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

/**
 * A modal bottom sheet as tall as its content, on the page colour. Show one at a time.
 * @param {{isVisible: boolean, title: string, onClose: () => void}} props
 */
export function Sheet({ isVisible, title, onClose, children }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <GestureHandlerRootView style={styles.fill}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            topInset={insets.top + spacing.sm}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
              >
                <View style={styles.header}>
                  <Text variant="subtitle" role="heading" style={styles.fill}>
                    {title}
                  </Text>
                  <IconButton icon={X} label={t('close')} onPress={onClose} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

/**
 * A Sheet that asks before an action.
 * @param {object} props Other props go to Sheet.
 * @param {string} props.message
 * @param {string} props.confirmTitle
 * @param {string} [props.cancelTitle]
 * @param {() => void} props.onConfirm
 * @param {boolean} [props.isDestructive]
 * @param {boolean} [props.isLoading]
 */
export function ConfirmSheet({
  message,
  confirmTitle,
  cancelTitle,
  onConfirm,
  isDestructive = false,
  isLoading = false,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <Button
        title={confirmTitle}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button title={cancelTitle ?? t('cancel')} variant="secondary" onPress={sheetProps.onClose} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors, isDark, radii, spacing }) => ({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    borderTopWidth: isDark ? 1 : 0,
    borderColor: colors.track,
    backgroundColor: isDark ? colors.ink : colors.page,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
