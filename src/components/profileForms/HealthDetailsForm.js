import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateAnamnesisMutation } from '../../data/api/account';
import { useCurrentUser } from '../../data/useCurrentUser';
import { BODY_AREAS } from '../../format/exercise';
import { parseWholeNumber } from '../../format/parse';
import { Card } from '../Card';
import { SwitchRow } from '../ListRow';
import { FormTextField } from '../TextField';
import { MultipleChoiceField } from './ChoiceFields';
import { ClearanceNotice } from './ClearanceNotice';
import { ProfileForm, useFormValue } from './ProfileForm';
import { toAnamnesisInput } from './toAnamnesisInput';

function FlagRow({ form, name }) {
  const { t } = useTranslation('onboarding');
  const { value, onChange } = useFormValue(form, name);
  return (
    <SwitchRow
      title={t(`details.${name}.title`)}
      subtitle={t(`details.${name}.subtitle`)}
      isOn={value}
      onChange={onChange}
    />
  );
}

/** @param {{frame: import('./ProfileForm').FormFrame}} props */
export function HealthDetailsForm({ frame }) {
  const { t } = useTranslation('onboarding');
  const { anamnesis, sex } = useCurrentUser();
  const [updateAnamnesis] = useUpdateAnamnesisMutation();
  const form = useForm({
    defaultValues: toAnamnesisInput(anamnesis, { restingHr: String(anamnesis.restingHr ?? '') }),
  });
  const injuryAreasField = useFormValue(form, 'injuryAreas');
  const isPregnant = form.watch('isPregnant');

  function handleSave(values) {
    const restingHr = parseWholeNumber(values.restingHr) ?? undefined;
    return updateAnamnesis({
      anamnesisInput: { ...values, answers: anamnesis.answers, restingHr },
    });
  }

  return (
    <ProfileForm
      frame={frame}
      form={form}
      title={t('details.title')}
      subtitle={t('details.subtitle')}
      onSave={handleSave}
    >
      <ClearanceNotice />
      <MultipleChoiceField
        label={t('details.injuryAreas')}
        hint={t('details.injuryAreasHint')}
        options={BODY_AREAS.map(value => ({ value, label: t(`bodyAreas.${value}`) }))}
        {...injuryAreasField}
      />
      <Card isList>
        <FlagRow form={form} name="takesBetaBlockers" />
        {sex !== 'male' || anamnesis.isPregnant ? <FlagRow form={form} name="isPregnant" /> : null}
        {!anamnesis.clearedToExercise || isPregnant ? (
          <FlagRow form={form} name="hasMedicalApproval" />
        ) : null}
      </Card>
      <FormTextField
        control={form.control}
        name="restingHr"
        label={t('details.restingHr')}
        hint={t('details.restingHrHint')}
        unit={t('details.beatsPerMinute')}
        inputMode="numeric"
        rules={{
          validate: text =>
            text.trim() === '' ||
            parseWholeNumber(text) !== null ||
            t('fieldErrors.restingHr.default'),
        }}
      />
      <FormTextField control={form.control} name="injuries" label={t('details.injuries')} />
      <FormTextField control={form.control} name="medications" label={t('details.medications')} />
    </ProfileForm>
  );
}
