import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { GridMap } from './GridMap';

// The map library has no event for failed tiles.
const TILE_TIMEOUT_MS = 10_000;

/**
 * Chooses between the MapView service and the SVG grid. Without a key the native map crashes;
 * without tiles it is tried again when the network or the app comes back.
 */
export function useMapRenderer() {
  const { MapView, clock, config, network } = useServices();
  const [tileStatus, setTileStatus] = useState('loading');
  const hasKey = config.googleMapsApiKey !== '';
  const handleLoad = useCallback(() => setTileStatus('loaded'), []);

  useEffect(() => {
    if (hasKey && tileStatus === 'loading') {
      return clock.startTimeout(() => setTileStatus('failed'), TILE_TIMEOUT_MS);
    }
  }, [clock, hasKey, tileStatus]);

  useEffect(() => {
    const retry = () => setTileStatus(status => (status === 'failed' ? 'loading' : status));
    const unsubscribe = network.subscribe(isOnline => isOnline && retry());
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && retry(),
    );
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [network]);

  return { Renderer: hasKey && tileStatus !== 'failed' ? MapView : GridMap, handleLoad };
}
