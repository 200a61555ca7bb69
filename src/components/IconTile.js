import { View } from 'react-native';
import { createThemedStyles, useTheme, withOpacity } from '../theme';

/**
 * An icon on a tinted rounded square.
 * @param {{icon: import('react').ComponentType, tint?: string}} props `tint` is a six-digit theme
 *   colour, such as `colors.blocks.easy`; the default is the accent.
 */
export function IconTile({ icon: Icon, tint }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const backgroundColor = tint ? withOpacity(tint, 0.32) : colors.accentTint;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon size={20} color={tint ? colors.text : colors.accentText} />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
}));
