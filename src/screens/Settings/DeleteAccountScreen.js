import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { createSubmitHandler, FormError } from '../../components/formErrors';
import { Notice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { PasswordField } from '../../components/PasswordField';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import { TopBar } from '../../components/TopBar';
import { useDeleteAccountMutation } from '../../data/api/account';
import { signOut } from '../../data/authActions';
import { deletePreferences } from '../../data/preferencesSlice';
import { useCurrentUser } from '../../data/useCurrentUser';
import { useRecorder } from '../../data/useRecording';

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const recorder = useRecorder();
  const user = useCurrentUser();
  const form = useForm({ defaultValues: { password: '' } });
  const [deleteAccount] = useDeleteAccountMutation();

  async function deleteLocalData() {
    await recorder.deleteUserData();
    dispatch(deletePreferences(user.id));
    await dispatch(signOut());
    showToast(t('deletion.done'));
  }

  const handleSubmit = createSubmitHandler(
    form,
    accountDeletion => deleteAccount({ accountDeletion }),
    deleteLocalData,
  );

  return (
    <Screen
      header={<TopBar />}
      footer={
        <>
          <FormError form={form} />
          <Button
            variant="danger"
            title={t('deletion.action')}
            isLoading={form.formState.isSubmitting}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <PageTitle title={t('deletion.title')} subtitle={t('deletion.subtitle')} />
      <Notice tone="warning" title={t('deletion.warningTitle')} message={t('deletion.warning')} />
      {user.premiumExpiresAt ? <Notice message={t('deletion.subscription')} /> : null}
      <PasswordField control={form.control} name="password" label={t('deletion.password')} />
    </Screen>
  );
}
