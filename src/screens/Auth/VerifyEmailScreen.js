import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { HexagonEmblem } from '../../components/EmptyState';
import { createSubmitHandler } from '../../components/formErrors';
import { useResendVerificationCodeMutation, useVerifyEmailMutation } from '../../data/api/account';
import { startSession } from '../../data/authActions';
import { useTheme } from '../../theme';
import { AuthForm, CodeField } from './AuthForm';
import { ResendButton } from './ResendButton';

/** A code verifies only with the password of its own sign-up, so the route carries both. */
export function VerifyEmailScreen({ route }) {
  const { credentials, isCodeJustSent } = route.params;
  const { t } = useTranslation('account');
  const { isNarrow } = useTheme();
  const dispatch = useDispatch();
  const form = useForm({ defaultValues: { code: '' } });
  const [verifyEmail] = useVerifyEmailMutation();
  const [resendCode] = useResendVerificationCodeMutation();

  const handleSubmit = createSubmitHandler(
    form,
    ({ code }) => verifyEmail({ verificationRequest: { ...credentials, code } }),
    tokens => dispatch(startSession(tokens)),
  );

  return (
    <AuthForm
      form={form}
      emblem={isNarrow ? null : <HexagonEmblem icon={Mail} />}
      title={t('verify.title')}
      subtitle={t('verify.subtitle', { email: credentials.email.trim() })}
      submitTitle={t('verify.action')}
      onSubmit={handleSubmit}
    >
      <CodeField form={form} onSubmitEditing={handleSubmit} />
      <ResendButton isCodeJustSent={isCodeJustSent} onResend={() => resendCode({ credentials })} />
    </AuthForm>
  );
}
