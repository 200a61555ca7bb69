import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormError } from '../../components/formErrors';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { FormTextField } from '../../components/TextField';
import { TopBar } from '../../components/TopBar';

/** The frame of a signed-out form. */
export function AuthForm({ form, title, subtitle, emblem, submitTitle, onSubmit, children }) {
  return (
    <Screen
      header={<TopBar />}
      footer={
        <>
          <FormError form={form} />
          <Button title={submitTitle} isLoading={form.formState.isSubmitting} onPress={onSubmit} />
        </>
      }
    >
      {emblem}
      <PageTitle title={title} subtitle={subtitle} />
      {children}
    </Screen>
  );
}

export function EmailField({ form, ...fieldProps }) {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      control={form.control}
      name="email"
      label={t('email.label')}
      rules={{ required: t('email.enter') }}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function CodeField({ form, ...fieldProps }) {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      control={form.control}
      name="code"
      label={t('code.label')}
      hint={t('code.hint')}
      rules={{ required: t('code.enter') }}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...fieldProps}
    />
  );
}
