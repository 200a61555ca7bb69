import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { createThemedStyles, fonts, useTheme } from '../theme';
import { Field } from './Field';
import { Text } from './Text';

/**
 * A labelled text input.
 * @param {object} props Other props, `ref` included, go to TextInput.
 * @param {string} props.label
 * @param {boolean} [props.isLabelHidden] The label is for screen readers only.
 * @param {string} [props.hint]
 * @param {string} [props.error]
 * @param {string} [props.unit] Shown after the value.
 * @param {import('react').ComponentType} [props.icon] Shown before the value.
 * @param {import('react').ReactNode} [props.trailing]
 */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  unit,
  icon: Icon,
  trailing,
  style,
  inputStyle,
  onBlur,
  ...inputProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error} style={style}>
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        {Icon ? <Icon size={19} color={colors.textSecondary} /> : null}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          placeholderTextColor={colors.textSecondary}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multilineInput, inputStyle]}
          {...inputProps}
        />
        {unit ? <Text color="textSecondary">{unit}</Text> : null}
        {trailing}
      </View>
    </Field>
  );
}

/**
 * A TextField bound to a react-hook-form field. A validation rule returns the message to show.
 * @param {{control: object, name: string, rules?: object}} props Other props go to TextField.
 */
export function FormTextField({ control, name, rules, ...textFieldProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...textFieldProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing, typography }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.row,
    borderWidth: 1.5,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.accentText },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 4,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: typography.button.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 92, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
