import { useIsFocused } from '@react-navigation/native';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { createGpsSignal } from '../recording/gpsSignal';
import { useServices } from '../services/ServicesContext';
import { Pill } from './Pill';

const CHECK_INTERVAL_MS = 1000;
const APPEARANCES = {
  searching: { icon: Locate, tone: 'neutral' },
  good: { icon: LocateFixed, tone: 'success' },
  weak: { icon: Locate, tone: 'warning' },
  lost: { icon: LocateOff, tone: 'danger' },
  off: { icon: LocateOff, tone: 'danger' },
};

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInBackground = () => AppState.currentState === 'background';

/**
 * Watches the location while the screen is visible, which also warms the receiver up for a start.
 * The location permission must be granted.
 * @returns {{quality: import('../recording/gpsSignal').GpsQuality, position: object | null}}
 */
export function useGpsSignal(isEnabled = true) {
  const { clock, location } = useServices();
  // On iOS a watch would keep the receiver on in the background, with nothing recording.
  const isBackgrounded = useSyncExternalStore(subscribeToAppState, isInBackground);
  const isWatching = useIsFocused() && isEnabled && !isBackgrounded;
  const [quality, setQuality] = useState('searching');
  const [position, setPosition] = useState(null);

  useEffect(() => {
    if (!isWatching) {
      return undefined;
    }
    const signal = createGpsSignal(clock);
    function publishSignal() {
      setQuality(signal.getQuality());
      setPosition(signal.getPosition());
    }
    const stopChecking = clock.startInterval(publishSignal, CHECK_INTERVAL_MS);
    const stopWatching = location.watch(fix => {
      signal.addFix(fix);
      publishSignal();
    }, signal.addError);
    return () => {
      stopChecking();
      stopWatching();
    };
  }, [clock, location, isWatching]);

  return { quality, position };
}

/** @param {{quality: import('../recording/gpsSignal').GpsQuality}} props Others go to Pill. */
export function GpsPill({ quality, ...pillProps }) {
  const { t } = useTranslation('recording');
  return <Pill label={t(`gps.${quality}`)} {...APPEARANCES[quality]} {...pillProps} />;
}
