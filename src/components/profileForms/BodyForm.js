import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateMeMutation } from '../../data/api/account';
import { useCurrentUser } from '../../data/useCurrentUser';
import { parseHeightCm, parseWeightKg } from '../../format/parse';
import { createUnits } from '../../format/units';
import { FormTextField } from '../TextField';
import { SegmentedField } from './ChoiceFields';
import { ProfileForm, useFormValue } from './ProfileForm';

const UNIT_SYSTEMS = ['metric', 'imperial'];

function formatMeasurements({ heightCm, weightKg }, system) {
  const units = createUnits(system);
  const heightText = system === 'metric' ? String(heightCm) : units.formatHeightWithUnit(heightCm);
  return {
    heightCm: heightCm ? heightText : '',
    weightKg: weightKg ? units.formatWeight(weightKg) : '',
  };
}

/** @param {{frame: import('./ProfileForm').FormFrame}} props */
export function BodyForm({ frame }) {
  const { t } = useTranslation('onboarding');
  const user = useCurrentUser();
  const [updateMe] = useUpdateMeMutation();
  const form = useForm({
    defaultValues: { units: user.units, ...formatMeasurements(user, user.units) },
  });
  const unitsField = useFormValue(form, 'units');
  const isMetric = unitsField.value === 'metric';

  // Text that still shows the stored value stands for it exactly, so conversion cannot round it.
  function parseMeasurements(values) {
    const storedText = formatMeasurements(user, values.units);
    return {
      heightCm:
        values.heightCm === storedText.heightCm ? user.heightCm : parseHeightCm(values.heightCm),
      weightKg:
        values.weightKg === storedText.weightKg
          ? user.weightKg
          : parseWeightKg(values.weightKg, values.units),
    };
  }

  function handleUnitsChange(system) {
    const convertedText = formatMeasurements(parseMeasurements(form.getValues()), system);
    for (const [name, text] of Object.entries(convertedText)) {
      form.setValue(name, text || form.getValues(name));
    }
    unitsField.onChange(system);
  }

  return (
    <ProfileForm
      frame={frame}
      form={form}
      title={t('body.title')}
      subtitle={t('body.subtitle')}
      onSave={values => updateMe({ meUpdate: { ...values, ...parseMeasurements(values) } })}
    >
      <SegmentedField
        label={t('body.units')}
        options={UNIT_SYSTEMS.map(value => ({ value, label: t(`body.systems.${value}`) }))}
        value={unitsField.value}
        onChange={handleUnitsChange}
      />
      <FormTextField
        control={form.control}
        name="heightCm"
        label={t('body.height')}
        unit={t(isMetric ? 'body.centimetres' : 'body.feetAndInches')}
        placeholder={isMetric ? undefined : t('body.heightExample')}
        inputMode={isMetric ? 'decimal' : 'text'}
        rules={{
          validate: text =>
            parseHeightCm(text) !== null || t(`body.heightInvalid.${unitsField.value}`),
        }}
      />
      <FormTextField
        control={form.control}
        name="weightKg"
        label={t('body.weight')}
        unit={createUnits(unitsField.value).weightUnit}
        inputMode="decimal"
        rules={{
          validate: (text, values) =>
            parseWeightKg(text, values.units) !== null || t('body.weightInvalid'),
        }}
      />
    </ProfileForm>
  );
}
