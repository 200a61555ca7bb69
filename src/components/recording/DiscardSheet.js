import { useTranslation } from 'react-i18next';
import { useRecorder } from '../../data/useRecording';
import { ConfirmSheet } from '../Sheet';

export function DiscardSheet({ onCancel }) {
  const { t } = useTranslation('recording');
  const { discard } = useRecorder();
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('finish.discardTitle')}
      message={t('finish.discardMessage')}
      confirmTitle={t('finish.discard')}
      cancelTitle={t('finish.discardCancel')}
      onConfirm={discard}
      onClose={onCancel}
    />
  );
}
