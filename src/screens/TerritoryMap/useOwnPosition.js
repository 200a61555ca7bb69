import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/toast';
import { useServices } from '../../services/ServicesContext';

const isAllowed = status => status === 'granted' || status === 'approximate';

/** Reads the position once if that needs no prompt, and again whenever the user asks. */
export function useOwnPosition() {
  const { t } = useTranslation('territory');
  const { location, permissions } = useServices();
  const [position, setPosition] = useState();
  const [isLocating, setIsLocating] = useState(false);
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    async function readSilently() {
      if (isAllowed(await permissions.getStatus('location'))) {
        setPosition(await location.getCurrentFix());
      }
    }
    // The user has not asked, so a failure only leaves the dot off the map.
    readSilently().catch(() => {});
  }, [location, permissions]);

  /** Resolves to the position, or to null after telling the user why there is none. */
  async function requestPosition() {
    setIsLocating(true);
    try {
      if (!isAllowed(await permissions.request('location'))) {
        setIsDenied(true);
        return null;
      }
      const fix = await location.getCurrentFix();
      setPosition(fix);
      return fix;
    } catch {
      showToast(t('locate.failed'), 'error');
      return null;
    } finally {
      setIsLocating(false);
    }
  }

  return {
    position,
    isLocating,
    isDenied,
    requestPosition,
    dismissDenial: () => setIsDenied(false),
  };
}
