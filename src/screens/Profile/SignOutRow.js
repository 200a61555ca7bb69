import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/Sheet';
import { signOut } from '../../data/authActions';
import { useRecorder, useRecording } from '../../data/useRecording';
import { useUploads } from '../../data/useUploads';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const recorder = useRecorder();
  const isRecording = useRecording(recording => recording !== null);
  const unsentCount = useUploads().length + (isRecording ? 1 : 0);
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm() {
    await recorder.suspend();
    await dispatch(signOut());
  }

  return (
    <>
      <ListRow icon={LogOut} title={t('signOut.action')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmTitle={t('signOut.action')}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      >
        {unsentCount > 0 ? (
          <Notice tone="warning" message={t('signOut.unsent', { count: unsentCount })} />
        ) : null}
      </ConfirmSheet>
    </>
  );
}
