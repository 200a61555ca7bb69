import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/Sheet';
import { showErrorToast, showToast } from '../../components/toast';
import { useDeleteHealthSamplesMutation, useListHealthDaysQuery } from '../../data/api/health';
import { usePreferences } from '../../data/usePreferences';
import { useHealthProvider } from './useHealthProvider';

/** Offered once this phone has synced, or while another has recent samples on the server. */
export function DeleteSamplesButton() {
  const { t } = useTranslation('health');
  const { provider } = useHealthProvider();
  const [isConfirming, setIsConfirming] = useState(false);
  const [{ healthSyncCheckpoint }, setPreferences] = usePreferences();
  const { data: days } = useListHealthDaysQuery();
  const [deleteSamples] = useDeleteHealthSamplesMutation();

  async function handleConfirm() {
    setIsConfirming(false);
    // Turning the sync off first keeps it from importing the same samples again.
    setPreferences({ isHealthSyncEnabled: false });
    const { error } = await deleteSamples();
    if (error) {
      showErrorToast(error);
      return;
    }
    setPreferences({ healthSyncCheckpoint: {} });
    showToast(t('deletion.done'));
  }

  if (!healthSyncCheckpoint.syncedAtMs && !days?.items.length) {
    return null;
  }
  return (
    <>
      <Button variant="link" title={t('deletion.action')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('deletion.title')}
        message={t('deletion.message', { provider })}
        confirmTitle={t('deletion.confirm')}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
