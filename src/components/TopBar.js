import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/**
 * A stack screen's bar: Back or Close, an optional small title, and actions as children.
 * @param {{title?: string, isClose?: boolean, onBack?: () => void}} props
 */
export function TopBar({ title, isClose = false, onBack, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isClose ? X : ChevronLeft}
        label={t(isClose ? 'close' : 'back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      {title ? (
        <Text variant="heading" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flexShrink: 1 },
  actions: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
}));
