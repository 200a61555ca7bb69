import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../theme';
import { useRefreshControl } from './useRefreshControl';

/**
 * A screen's frame: background, status bar, safe areas, keyboard avoidance and scrolling.
 * Wrap it in InkTheme for a screen that is dark in both schemes.
 * @param {object} props
 * @param {import('react').ReactNode} [props.header] Stays above the content, such as a TopBar.
 * @param {import('react').ReactNode} [props.footer] Stays below the content: the main action.
 * @param {import('react').ReactNode} [props.background] Drawn behind everything, edge to edge.
 * @param {boolean} [props.isScrollable] False gives the children the whole area, without padding.
 * @param {boolean} [props.isFullBleed] The content starts under the status bar.
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh. Android remounts the
 *   content if it is added or removed later.
 */
export function Screen({
  header,
  footer,
  background,
  isScrollable = true,
  isFullBleed = false,
  onRefresh,
  contentStyle,
  children,
}) {
  const { isDark, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);

  const bottomInset = isInTabs ? 0 : insets.bottom;
  const paddingTop = isFullBleed ? 0 : insets.top;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused ? <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} /> : null}
      {background}
      <View style={[styles.fill, { paddingTop }]}>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: contentInset + spacing.lg },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, { paddingBottom: contentInset }, contentStyle]}>
            {children}
          </View>
        )}
        {footer ? (
          <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
