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
  return (
    <Text variant="micro" color="warning">
      {daysLeft === 0 ? t('cellLabel.today') : t('cellLabel.days', { count: daysLeft })}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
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
