import { Chip, ChipGroup } from '../Chip';
import { Field } from '../Field';
import { SegmentedControl } from '../SegmentedControl';

/** @typedef {{value: unknown, label: string, isDisabled?: boolean, isCompact?: boolean}} Option */

/** @param {{label: string, options: Option[], value: unknown, onChange: Function}} props */
export function SegmentedField({ label, hint, error, ...controlProps }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <SegmentedControl label={label} {...controlProps} />
    </Field>
  );
}

/** @param {{label: string, options: Option[], value: unknown, onChange: Function}} props */
export function SingleChoiceField({ label, hint, error, options, value, onChange }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <ChipGroup label={label}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isCompact={option.isCompact}
            isSelected={option.value === value}
            isDisabled={option.isDisabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

/**
 * The selected values keep the order of the options.
 * @param {{label: string, options: Option[], value: unknown[], onChange: Function}} props
 */
export function MultipleChoiceField({ label, hint, error, options, value, onChange }) {
  function toggleValue(toggledValue) {
    const isSelected = each => (each === toggledValue) !== value.includes(each);
    onChange(options.map(option => option.value).filter(isSelected));
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <ChipGroup label={label}>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            isCompact={option.isCompact}
            isSelected={value.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
