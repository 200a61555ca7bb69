import { subYears } from 'date-fns/subYears';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateMeMutation } from '../../data/api/account';
import { useCurrentUser } from '../../data/useCurrentUser';
import { formatDate } from '../../format/time';
import { useServices } from '../../services/ServicesContext';
import { DateField } from '../DateField';
import { FormTextField } from '../TextField';
import { SegmentedField } from './ChoiceFields';
import { ProfileForm, useFormValue } from './ProfileForm';

const SEXES = ['female', 'male', 'other'];
const TYPICAL_AGE_YEARS = 30;

/** @param {{frame: import('./ProfileForm').FormFrame}} props */
export function IdentityForm({ frame }) {
  const { t } = useTranslation('onboarding');
  const { clock } = useServices();
  const { displayName = '', birthDate = '', sex = null } = useCurrentUser();
  const [updateMe] = useUpdateMeMutation();
  const form = useForm({ defaultValues: { displayName, birthDate, sex } });
  const birthDateField = useFormValue(
    form,
    'birthDate',
    value => value !== '' || t('identity.birthDateMissing'),
  );
  const sexField = useFormValue(form, 'sex', value => value !== null || t('chooseOne'));

  return (
    <ProfileForm
      frame={frame}
      form={form}
      title={t('identity.title')}
      subtitle={t('identity.subtitle')}
      onSave={meUpdate => updateMe({ meUpdate })}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('identity.name')}
        hint={t('identity.nameHint')}
        rules={{ required: t('identity.nameMissing') }}
        autoComplete="nickname"
        autoCorrect={false}
      />
      <DateField
        label={t('identity.birthDate')}
        placeholder={t('chooseDate')}
        initialDate={formatDate(subYears(clock.now(), TYPICAL_AGE_YEARS), 'iso')}
        maximumDate={formatDate(clock.now(), 'iso')}
        {...birthDateField}
      />
      <SegmentedField
        label={t('identity.sex')}
        options={SEXES.map(value => ({ value, label: t(`identity.sexes.${value}`) }))}
        {...sexField}
      />
    </ProfileForm>
  );
}
