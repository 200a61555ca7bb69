import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { createSubmitHandler } from '../../components/formErrors';
import { LegalLinks } from '../../components/LegalLinks';
import { PasswordField } from '../../components/PasswordField';
import { Text } from '../../components/Text';
import { useSignUpMutation } from '../../data/api/account';
import { AuthForm, EmailField } from './AuthForm';

export function SignUpScreen({ navigation }) {
  const { t } = useTranslation('account');
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const [signUp] = useSignUpMutation();

  const handleSubmit = createSubmitHandler(
    form,
    signUpRequest => signUp({ signUpRequest }),
    (_, credentials) => navigation.navigate('VerifyEmail', { credentials, isCodeJustSent: true }),
  );

  return (
    <AuthForm
      form={form}
      title={t('signUp.title')}
      subtitle={t('signUp.subtitle')}
      submitTitle={t('signUp.action')}
      onSubmit={handleSubmit}
    >
      <EmailField form={form} onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('password.label')}
        onSubmitEditing={handleSubmit}
      />
      <Button
        variant="link"
        isSmall
        title={t('signUp.hasAccount')}
        onPress={() => navigation.replace('SignIn')}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('signUp.consent')}
      </Text>
      <LegalLinks />
    </AuthForm>
  );
}
