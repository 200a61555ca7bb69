import { useEffect, useMemo, useRef } from 'react';

import { getCellCenter } from '../../components/map/geometry';
import { useCurrentUser } from '../../data/useCurrentUser';
import { listHomeCoordinates } from './mapCells';

function listFocusCoordinates(territory, keepAlive, isAtRiskOnly) {
  if (isAtRiskOnly && territory.atRiskCount > 0) {
    const atRiskDays = territory.expiryDays.filter(day => day.isAtRisk);
    return atRiskDays.flatMap(day => day.h3Indexes.map(getCellCenter));
  }
  if (keepAlive?.kind === 'nearestCells') {
    return keepAlive.targets.map(target => getCellCenter(target.h3Index));
  }
  return listHomeCoordinates(territory);
}

/**
 * Returns the map's ref and what it shows until the user moves it: their cells with the suggested
 * route, else their position, else their region.
 */
export function useMapCamera({ data, position, h3Index, isAtRiskOnly }) {
  const map = useRef(null);
  const { region } = useCurrentUser();
  const { territory, keepAlive, guideRoute } = data;

  const focus = useMemo(() => {
    const coordinates = territory ? listFocusCoordinates(territory, keepAlive, isAtRiskOnly) : [];
    return coordinates.length > 0 ? [...coordinates, ...(guideRoute ?? [])] : [position ?? region];
  }, [territory, keepAlive, guideRoute, position, region, isAtRiskOnly]);

  useEffect(() => {
    if (isAtRiskOnly) {
      map.current.showFocus();
    }
  }, [isAtRiskOnly]);

  useEffect(() => {
    if (h3Index) {
      map.current.centerOn(getCellCenter(h3Index));
    }
  }, [h3Index]);

  return { map, focus };
}
