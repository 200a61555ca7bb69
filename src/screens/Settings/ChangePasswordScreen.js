import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../components/PasswordField';
import { ProfileForm } from '../../components/profileForms/ProfileForm';
import { useChangePasswordMutation } from '../../data/api/account';
import { useSettingsFrame } from './useSettingsFrame';

export function ChangePasswordScreen() {
  const { t } = useTranslation('settings');
  const frame = useSettingsFrame();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const [changePassword] = useChangePasswordMutation();

  return (
    <ProfileForm
      frame={frame}
      form={form}
      title={t('password.title')}
      subtitle={t('password.subtitle')}
      onSave={passwordChange => changePassword({ passwordChange })}
    >
      <PasswordField control={form.control} name="currentPassword" label={t('password.current')} />
      <PasswordField isNew control={form.control} name="newPassword" label={t('password.new')} />
    </ProfileForm>
  );
}
