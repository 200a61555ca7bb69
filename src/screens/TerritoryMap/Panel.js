import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { Hexagon } from '../../components/Hexagon';
import { IconButton } from '../../components/IconButton';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { createThemedStyles, useTheme } from '../../theme';

const MAX_HEIGHT_RATIO = 0.48;

function useCloseOnBack(onClose) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS === 'android' && isFocused && onClose) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }
  }, [isFocused, onClose]);
}

/**
 * The card at the bottom of the map. Its content scrolls when it would cover too much.
 * @param {object} props
 * @param {import('react').ComponentType} props.icon
 * @param {string} props.color The colour of the hexagon behind the icon.
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {object} [props.action] The props of the Button under the content.
 * @param {() => void} [props.onClose]
 */
export function Panel({ icon: Icon, color, title, message, action, onClose, children }) {
  const { t } = useTranslation();
  const { colors, isLargeText, isNarrow } = useTheme();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  useCloseOnBack(onClose);

  return (
    <View style={[styles.panel, { maxHeight: height * MAX_HEIGHT_RATIO }]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          {isLargeText || isNarrow ? null : (
            <Hexagon size={46} color={color}>
              <Icon size={20} color={colors.onBright} />
            </Hexagon>
          )}
          <View aria-live="polite" style={styles.labels}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {message ? (
              <Text variant="caption" color="textSecondary">
                {message}
              </Text>
            ) : null}
          </View>
          {onClose ? <IconButton isPlain icon={X} label={t('close')} onPress={onClose} /> : null}
        </View>
        {children}
      </ScrollView>
      {action ? <Button isSmall={isNarrow} {...action} /> : null}
    </View>
  );
}

export function PanelSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <SkeletonGroup>
        <View style={styles.header}>
          <Skeleton width={46} height={46} radius="pill" />
          <Skeleton width="60%" height={24} radius="tile" />
        </View>
        <Skeleton height={56} radius="pill" />
      </SkeletonGroup>
    </View>
  );
}

/** A wrapping row of Pills. */
export function PillRow({ children }) {
  return <View style={useStyles().pills}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors, isDark, radii, spacing }) => ({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card + spacing.xs,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: 2 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
