import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { showErrorToast, showToast } from '../../components/toast';
import { useServices } from '../../services/ServicesContext';

const COOLDOWN_SEC = 60;

/**
 * Sends another code, at most once a minute.
 * @param {{isCodeJustSent: boolean, onResend: () => Promise<{error?: object}>}} props
 */
export function ResendButton({ isCodeJustSent, onResend }) {
  const { t } = useTranslation('account');
  const { clock } = useServices();
  // The wall clock keeps counting while the runner is in their mail app.
  const [sentAtMs, setSentAtMs] = useState(() => (isCodeJustSent ? clock.now() : 0));
  const [nowMs, setNowMs] = useState(clock.now);
  const [isSending, setIsSending] = useState(false);
  const remainingSec = COOLDOWN_SEC - Math.floor(Math.abs(nowMs - sentAtMs) / 1000);

  useEffect(() => clock.startInterval(() => setNowMs(clock.now()), 1000), [clock]);

  async function handlePress() {
    setIsSending(true);
    const { error } = await onResend();
    setIsSending(false);
    if (error) {
      showErrorToast(error);
      return;
    }
    setSentAtMs(clock.now());
    setNowMs(clock.now());
    showToast(t('code.sent'));
  }

  return (
    <Button
      variant="secondary"
      title={remainingSec > 0 ? t('code.resendIn', { seconds: remainingSec }) : t('code.resend')}
      isDisabled={remainingSec > 0}
      isLoading={isSending}
      onPress={handlePress}
    />
  );
}
