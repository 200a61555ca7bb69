import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateMeMutation } from '../../data/api/account';
import { useCurrentUser } from '../../data/useCurrentUser';
import { parseMinutes } from '../../format/parse';
import { formatWeekday } from '../../format/time';
import { FormTextField } from '../TextField';
import { MultipleChoiceField, SingleChoiceField } from './ChoiceFields';
import { ProfileForm, useFormValue } from './ProfileForm';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const EQUIPMENT = ['band', 'weight'];
const SUGGESTED_WEEK = { trainingWeekdays: [2, 4, 6], longRunWeekday: 6, equipment: [] };

function toWeekdayOption(value) {
  return { value, label: formatWeekday(value, 'shortWeekday'), isCompact: true };
}

function MinutesField({ form, name }) {
  const { t } = useTranslation('onboarding');
  return (
    <FormTextField
      control={form.control}
      name={name}
      label={t(`week.${name}`)}
      unit={t('week.minutes')}
      inputMode="numeric"
      rules={{ validate: text => parseMinutes(text) !== null || t('week.minutesInvalid') }}
    />
  );
}

/** @param {{frame: import('./ProfileForm').FormFrame}} props */
export function TrainingWeekForm({ frame }) {
  const { t } = useTranslation('onboarding');
  const { trainingPreferences: preferences } = useCurrentUser();
  const [updateMe] = useUpdateMeMutation();
  const form = useForm({
    defaultValues: {
      ...(preferences ?? SUGGESTED_WEEK),
      weeklyRunMinutes: String(preferences?.weeklyRunMinutes ?? ''),
      longestRunMinutes: String(preferences?.longestRunMinutes ?? ''),
    },
  });
  const weekdaysField = useFormValue(form, 'trainingWeekdays');
  const longRunField = useFormValue(form, 'longRunWeekday');
  const equipmentField = useFormValue(form, 'equipment');

  function handleWeekdaysChange(weekdays) {
    weekdaysField.onChange(weekdays);
    if (weekdays.length > 0 && !weekdays.includes(longRunField.value)) {
      longRunField.onChange(Math.max(...weekdays));
    }
  }

  function handleSave(values) {
    const trainingPreferences = {
      ...values,
      weeklyRunMinutes: parseMinutes(values.weeklyRunMinutes),
      longestRunMinutes: parseMinutes(values.longestRunMinutes),
    };
    return updateMe({ meUpdate: { trainingPreferences } });
  }

  return (
    <ProfileForm
      frame={frame}
      form={form}
      title={t('week.title')}
      subtitle={t('week.subtitle')}
      onSave={handleSave}
    >
      <MinutesField form={form} name="weeklyRunMinutes" />
      <MinutesField form={form} name="longestRunMinutes" />
      <MultipleChoiceField
        label={t('week.days')}
        options={WEEKDAYS.map(toWeekdayOption)}
        {...weekdaysField}
        onChange={handleWeekdaysChange}
      />
      <SingleChoiceField
        label={t('week.longRunDay')}
        options={weekdaysField.value.map(toWeekdayOption)}
        {...longRunField}
      />
      <MultipleChoiceField
        label={t('week.equipment')}
        options={EQUIPMENT.map(value => ({ value, label: t(`week.equipmentNames.${value}`) }))}
        {...equipmentField}
      />
    </ProfileForm>
  );
}
