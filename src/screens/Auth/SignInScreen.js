import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { applyApiError } from '../../components/formErrors';
import { PasswordField } from '../../components/PasswordField';
import { useLogInMutation } from '../../data/api/account';
import { startSession } from '../../data/authActions';
import { AuthForm, EmailField } from './AuthForm';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const [logIn] = useLogInMutation();

  const handleSubmit = form.handleSubmit(async credentials => {
    const { data: tokens, error } = await logIn({ credentials });
    if (tokens) {
      await dispatch(startSession(tokens));
    } else if (error.code === 'email_not_verified') {
      navigation.navigate('VerifyEmail', { credentials, isCodeJustSent: false });
    } else {
      applyApiError(form, error);
    }
  });

  return (
    <AuthForm
      form={form}
      title={t('signIn.title')}
      subtitle={t('signIn.subtitle')}
      submitTitle={t('signIn.action')}
      onSubmit={handleSubmit}
    >
      <EmailField form={form} onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password.label')}
        onSubmitEditing={handleSubmit}
      />
      <Button
        variant="link"
        isSmall
        title={t('signIn.forgotPassword')}
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
      />
    </AuthForm>
  );
}
