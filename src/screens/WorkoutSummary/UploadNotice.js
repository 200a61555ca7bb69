import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/Sheet';
import { useUploadQueue } from '../../data/useUploads';
import { formatError } from '../../format/error';

const APPEARANCES = {
  uploading: { icon: CloudUpload, tone: 'accent' },
  pending: { icon: CloudOff, tone: 'warning' },
  refused: { icon: CloudAlert, tone: 'danger' },
};

/** @param {{upload: import('../../recording/upload').Upload}} props An upload still on the phone. */
export function UploadNotice({ upload }) {
  const { t } = useTranslation('workout');
  const navigation = useNavigation();
  const queue = useUploadQueue();
  const [isConfirming, setConfirming] = useState(false);
  const { id, status, error } = upload;

  // The common wording of this code asks to correct a form.
  const reason = error?.code === 'validation_failed' ? t('upload.damaged') : formatError(error);

  function handleDelete() {
    setConfirming(false);
    navigation.goBack();
    queue.discard(id);
  }

  const actions = (
    <>
      <Button
        isSmall
        variant="secondary"
        title={t(status === 'refused' ? 'retry' : 'upload.uploadNow')}
        onPress={() => queue.retry(id)}
      />
      {status === 'refused' ? (
        <Button
          isSmall
          variant="secondary"
          title={t('upload.delete')}
          onPress={() => setConfirming(true)}
        />
      ) : null}
    </>
  );

  return (
    <>
      <Notice
        {...APPEARANCES[status]}
        title={t(`upload.${status}.title`)}
        message={t(`upload.${status}.message`, { reason })}
      >
        {status === 'uploading' ? null : actions}
      </Notice>
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('upload.deleteTitle')}
        message={t('upload.deleteMessage')}
        confirmTitle={t('upload.delete')}
        onConfirm={handleDelete}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
