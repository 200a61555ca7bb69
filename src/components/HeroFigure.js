import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { Text } from './Text';

/**
 * The one large numeral of a hero card, with its label above and its unit beside it.
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.value
 * @param {string} props.unit
 * @param {string} [props.shownValue] Drawn instead of `value` while counting up to it.
 */
export function HeroFigure({ label, value, unit, shownValue = value }) {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${label}: ${value} ${unit}`}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View style={styles.figure}>
        <Text variant="display" isTabular>
          {shownValue}
        </Text>
        <Text variant="heading" color="textSecondary">
          {unit}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
}));
