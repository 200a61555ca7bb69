import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, withOpacity } from '../../theme';
import { Text } from '../Text';

export function PositionDot() {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

export function DaysLeftLabel({ daysLeft }) {
  const { t } = useTranslation('territory');
  const styles = useStyles();
  return (
    <Text variant="micro" color="warning" style={styles.label}>
      {daysLeft === 0 ? t('cellLabel.today') : t('cellLabel.days', { count: daysLeft })}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  label: {
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: withOpacity(colors.ink, 0.85),
  },
  halo: {
    padding: 7,
    borderRadius: radii.pill,
    backgroundColor: withOpacity(colors.onAccent, 0.22),
  },
  dot: {
    width: 17,
    height: 17,
    borderRadius: radii.pill,
    borderWidth: 3.5,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
}));
