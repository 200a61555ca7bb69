import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { formatDate } from '../format/time';
import { useServices } from '../services/ServicesContext';
import { createThemedStyles, useTheme } from '../theme';
import { Field } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A calendar date (`yyyy-MM-dd`) chosen with the system picker.
 * @param {object} props
 * @param {string} props.value Empty until a date is chosen.
 * @param {string} props.initialDate Where the picker opens while `value` is empty.
 * @param {(date: string) => void} props.onChange
 */
export function DateField({
  label,
  placeholder,
  hint,
  error,
  value,
  initialDate,
  minimumDate,
  maximumDate,
  onChange,
}) {
  const { DatePicker } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = value ? formatDate(value, 'full') : placeholder;

  function handleConfirm(date) {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.box, error && styles.invalidBox]}
      >
        <Text color={value ? 'text' : 'textSecondary'} style={styles.text}>
          {text}
        </Text>
        <Calendar size={19} color={colors.textSecondary} />
      </Touchable>
      {isPickerOpen ? (
        <DatePicker
          title={label}
          value={value || initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      ) : null}
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.row,
    borderWidth: 1.5,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  invalidBox: { borderColor: colors.danger },
  text: { flex: 1 },
}));
