import { useEffect, useMemo, useRef } from 'react';

import { getCellCenter } from '../../components/map/geometry';
import { useCurrentUser } from '../../data/useCurrentUser';
import { listHomeCoordinates } from './mapCells';

function listAtRiskCoordinates(territory) {
  const atRiskDays = territory.expiryDays.filter(day => day.isAtRisk);
  return atRiskDays.flatMap(day => day.h3Indexes.map(getCellCenter));
}

/**
 * Returns the map's ref and what it shows until the user moves it: the at-risk cells under that
 * filter, else the territory, else the user's position, else their region.
 */
export function useMapCamera({ territory, guideRoute, position, h3Index, isAtRiskOnly }) {
  const map = useRef(null);
  const { region } = useCurrentUser();

  const focus = useMemo(() => {
    const candidates = territory
      ? [isAtRiskOnly ? listAtRiskCoordinates(territory) : [], listHomeCoordinates(territory)]
      : [];
    const coordinates = candidates.find(candidate => candidate.length > 0);
    return coordinates ? [...coordinates, ...(guideRoute ?? [])] : [position ?? region];
  }, [territory, guideRoute, position, region, isAtRiskOnly]);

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
