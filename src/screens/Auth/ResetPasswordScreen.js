import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { createSubmitHandler } from '../../components/formErrors';
import { PasswordField } from '../../components/PasswordField';
import {
  useConfirmPasswordResetMutation,
  useRequestPasswordResetMutation,
} from '../../data/api/account';
import { startSession } from '../../data/authActions';
import { AuthForm, CodeField, EmailField } from './AuthForm';
import { ResendButton } from './ResendButton';

function AddressForm({ initialEmail, onRequestCode, onCodeSent }) {
  const { t } = useTranslation('account');
  const form = useForm({ defaultValues: { email: initialEmail } });
  const handleSubmit = createSubmitHandler(
    form,
    ({ email }) => onRequestCode(email),
    (_, { email }) => onCodeSent(email),
  );

  return (
    <AuthForm
      form={form}
      title={t('reset.title')}
      subtitle={t('reset.subtitle')}
      submitTitle={t('reset.sendCode')}
      onSubmit={handleSubmit}
    >
      <EmailField form={form} onSubmitEditing={handleSubmit} />
    </AuthForm>
  );
}

function NewPasswordForm({ email, onRequestCode }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const form = useForm({ defaultValues: { code: '', newPassword: '' } });
  const [confirmReset] = useConfirmPasswordResetMutation();
  const handleSubmit = createSubmitHandler(
    form,
    values => confirmReset({ passwordResetConfirmation: { email, ...values } }),
    tokens => dispatch(startSession(tokens)),
  );

  return (
    <AuthForm
      form={form}
      title={t('reset.newTitle')}
      subtitle={t('reset.newSubtitle', { email: email.trim() })}
      submitTitle={t('reset.action')}
      onSubmit={handleSubmit}
    >
      <CodeField form={form} />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('password.newLabel')}
        onSubmitEditing={handleSubmit}
      />
      <ResendButton isCodeJustSent onResend={() => onRequestCode(email)} />
    </AuthForm>
  );
}

export function ResetPasswordScreen({ route }) {
  const [recipient, setRecipient] = useState(null);
  const [requestReset] = useRequestPasswordResetMutation();
  const handleRequestCode = email => requestReset({ passwordResetRequest: { email } });

  if (recipient) {
    return <NewPasswordForm email={recipient} onRequestCode={handleRequestCode} />;
  }
  return (
    <AddressForm
      initialEmail={route.params?.email ?? ''}
      onRequestCode={handleRequestCode}
      onCodeSent={setRecipient}
    />
  );
}
