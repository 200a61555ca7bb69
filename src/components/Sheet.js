import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../theme';
import { Confirmation } from './Confirmation';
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
 * A modal bottom sheet as tall as its content, on the page colour. iOS can refuse a modal that
 * opens as another closes, so a flow of several steps changes the content of one Sheet.
 * @param {{isVisible: boolean, title: string, onClose: () => void}} props
 */
export function Sheet({ isVisible, title, onClose, children }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A notification or a link can open another screen, which the modal would cover.
  const isFocused = useIsFocused();

  if (!isVisible || !isFocused) {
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
 * @param {{isVisible: boolean, title: string, onClose: () => void}} props Other props go to
 *   Confirmation.
 */
export function ConfirmSheet({ isVisible, title, onClose, ...confirmationProps }) {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <Confirmation {...confirmationProps} onCancel={onClose} />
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
