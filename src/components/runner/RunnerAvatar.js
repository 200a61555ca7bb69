import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme';
import { Avatar } from '../Avatar';

/**
 * A runner's Avatar, or a silhouette for an anonymous runner.
 * @param {{runner?: import('../../data/generated/schema').Runner, size?: number}} props
 */
export function RunnerAvatar({ runner, size = 44 }) {
  const { colors } = useTheme();
  const styles = useStyles();
  if (runner) {
    return <Avatar name={runner.displayName} photoPath={runner.photoPath} size={size} />;
  }
  return (
    <View aria-hidden style={[styles.silhouette, { width: size, height: size }]}>
      <UserRound size={size / 2} color={colors.textSecondary} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  silhouette: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
}));
