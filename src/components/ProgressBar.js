import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';

/** @param {{fraction: number, label: string, color?: string}} props `fraction` is from 0 to 1. */
export function ProgressBar({ fraction, label, color, style }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: color ?? colors.accentText }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: 6, borderRadius: radii.pill },
}));
