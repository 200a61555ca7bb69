import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecorder } from '../../data/useRecording';
import { Button } from '../Button';
import { Confirmation } from '../Confirmation';
import { Sheet } from '../Sheet';

/**
 * A Sheet about the current recording. It ends with Discard, which asks before it acts.
 * @param {{isVisible: boolean, title: string, onClose: () => void}} props
 */
export function RecordingSheet({ isVisible, title, onClose, children }) {
  const { t } = useTranslation('recording');
  const { discard } = useRecorder();
  const [isDiscarding, setIsDiscarding] = useState(false);

  function handleClose() {
    setIsDiscarding(false);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={isDiscarding ? t('finish.discardTitle') : title}
      onClose={handleClose}
    >
      {isDiscarding ? (
        <Confirmation
          isDestructive
          message={t('finish.discardMessage')}
          confirmTitle={t('finish.discard')}
          cancelTitle={t('finish.discardCancel')}
          onConfirm={discard}
          onCancel={() => setIsDiscarding(false)}
        />
      ) : (
        <>
          {children}
          <Button
            isSmall
            title={t('finish.discard')}
            variant="link"
            onPress={() => setIsDiscarding(true)}
          />
        </>
      )}
    </Sheet>
  );
}
