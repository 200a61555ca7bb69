import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';

/**
 * A grey block in the shape of content that is loading.
 * @param {{height: number, width?: number | string, radius?: 'hero' | 'card' | 'row' | 'tile' | 'pill'}} props
 */
export function Skeleton({ height, width, radius = 'card', style }) {
  const { colors, radii } = useTheme();
  return (
    <View
      style={[{ height, width, borderRadius: radii[radius], backgroundColor: colors.track }, style]}
    />
  );
}

/** Stacks Skeletons and announces them as loading. */
export function SkeletonGroup({ children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('state.loading')} style={styles.group}>
      {children}
    </View>
  );
}

/** @param {{count?: number, height?: number}} props */
export function SkeletonRows({ count = 5, height = 68 }) {
  return Array.from({ length: count }, (_, index) => (
    <Skeleton key={index} height={height} radius="row" />
  ));
}

const useStyles = createThemedStyles(({ spacing }) => ({ group: { gap: spacing.md } }));
