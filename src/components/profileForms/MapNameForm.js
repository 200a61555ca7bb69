import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateMeMutation } from '../../data/api/account';
import { useCurrentUser } from '../../data/useCurrentUser';
import { Field } from '../Field';
import { Notice } from '../Notice';
import { OptionCard } from '../OptionCard';
import { ProfileForm, useFormValue } from './ProfileForm';

const ADULT_AGE_YEARS = 18;

/** @param {{frame: import('./ProfileForm').FormFrame}} props */
export function MapNameForm({ frame }) {
  const { t } = useTranslation('onboarding');
  const { showName = null, displayName, ageYears } = useCurrentUser();
  const [updateMe] = useUpdateMeMutation();
  const form = useForm({ defaultValues: { showName } });
  const field = useFormValue(form, 'showName', value => value !== null || t('chooseOne'));

  return (
    <ProfileForm
      frame={frame}
      form={form}
      title={t('mapName.title')}
      subtitle={t('mapName.subtitle')}
      onSave={meUpdate => updateMe({ meUpdate })}
    >
      <Field error={field.error}>
        <OptionCard
          icon={EyeOff}
          title={t('mapName.hide')}
          subtitle={t('mapName.hideDescription')}
          isSelected={field.value === false}
          onPress={() => field.onChange(false)}
        />
        <OptionCard
          icon={Eye}
          title={t('mapName.show')}
          subtitle={t(
            ageYears < ADULT_AGE_YEARS ? 'mapName.minorDescription' : 'mapName.showDescription',
            { displayName },
          )}
          isSelected={field.value === true}
          onPress={() => field.onChange(true)}
        />
      </Field>
      <Notice icon={ShieldCheck} message={t('mapName.guarantee')} />
    </ProfileForm>
  );
}
