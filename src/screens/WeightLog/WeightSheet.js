import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { createSubmitHandler, FormError } from '../../components/formErrors';
import { Sheet } from '../../components/Sheet';
import { FormTextField } from '../../components/TextField';
import { showErrorToast, showToast } from '../../components/toast';
import { useDeleteWeightMutation, useSaveWeightMutation } from '../../data/api/training';
import { useUnits } from '../../data/useCurrentUser';
import { parseWeightKg } from '../../format/parse';
import { addCalendarDays } from '../../format/plan';
import { formatDate } from '../../format/time';

const LOG_DAYS = 365;

/**
 * Adds a weight, or edits `entry`. It is open while it is mounted.
 * @param {{today: string, entry?: import('../../data/generated/schema').WeightEntry}} props
 */
export function WeightSheet({ today, entry, onClose }) {
  const { t } = useTranslation('training');
  const units = useUnits();
  const form = useForm({
    defaultValues: { weightKg: entry ? units.formatWeight(entry.weightKg) : '' },
  });
  const [date, setDate] = useState(entry?.date ?? today);
  const [saveWeight] = useSaveWeightMutation();
  const [deleteWeight, { isLoading: isDeleting }] = useDeleteWeightMutation();
  const parseWeight = text => parseWeightKg(text, units.system);

  function closeWithToast(message) {
    onClose();
    showToast(message);
  }

  const handleSubmit = createSubmitHandler(
    form,
    ({ weightKg }) => saveWeight({ date, weightRequest: { weightKg: parseWeight(weightKg) } }),
    () => closeWithToast(t('weight.saved')),
  );

  async function handleDelete() {
    const { error } = await deleteWeight({ date });
    if (error) {
      showErrorToast(error);
      return;
    }
    closeWithToast(t('weight.deleted'));
  }

  return (
    <Sheet
      isVisible
      title={entry ? formatDate(date, 'weekdayDayMonth') : t('weight.add')}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="weightKg"
        rules={{ validate: text => parseWeight(text) !== null || t('weight.invalid') }}
        label={t('weight.title')}
        unit={units.weightUnit}
        inputMode="decimal"
        onSubmitEditing={handleSubmit}
      />
      {entry ? null : (
        <DateField
          label={t('weight.date')}
          value={date}
          minimumDate={addCalendarDays(today, -LOG_DAYS)}
          maximumDate={today}
          onChange={setDate}
        />
      )}
      <FormError form={form} />
      <Button title={t('save')} isLoading={form.formState.isSubmitting} onPress={handleSubmit} />
      {entry ? (
        <Button
          title={t('weight.delete')}
          variant="danger"
          isLoading={isDeleting}
          onPress={handleDelete}
        />
      ) : null}
    </Sheet>
  );
}
