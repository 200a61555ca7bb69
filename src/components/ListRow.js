import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Switch, View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a list card; a button with a chevron when it has `onPress`.
 * @param {object} props Other props go to the container.
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string} [props.value] Bold text at the end; under the title with large text.
 * @param {import('react').ComponentType} [props.icon] Drawn on an IconTile of colour `tint`.
 * @param {import('react').ReactNode} [props.leading] Replaces the icon.
 * @param {import('react').ReactNode} [props.trailing] Replaces the chevron.
 * @param {boolean} [props.isDestructive]
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tint,
  leading,
  trailing,
  isDestructive = false,
  style,
  ...containerProps
}) {
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  const hasChevron = containerProps.onPress && trailing === undefined;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon ? <IconTile icon={icon} tint={isDestructive ? colors.cells.rival : tint} /> : leading}
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? <Text variant={isLargeText ? 'heading' : 'button'}>{value}</Text> : null}
      </View>
      {hasChevron ? <ChevronRight size={18} color={colors.textSecondary} /> : trailing}
    </Container>
  );
}

/**
 * A ListRow with a switch.
 * @param {{title: string, isOn: boolean, onChange: (isOn: boolean) => void}} props Other props go
 *   to ListRow.
 */
export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }) {
  const { colors } = useTheme();
  const trackColor = { false: colors.outline, true: colors.cells.mine };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native Switch ignores aria-label.
          accessibilityLabel={rowProps.title}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={trackColor}
          thumbColor={colors.onAccent}
        />
      }
    />
  );
}

const useStyles = createThemedStyles(({ isLargeText, spacing }) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  content: isLargeText
    ? { flex: 1 }
    : { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: isLargeText ? {} : { flex: 1 },
}));
