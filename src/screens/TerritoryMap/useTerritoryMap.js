import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useMemo, useState } from 'react';

import { decodeRoute } from '../../components/map/geometry';
import {
  useGetKeepAliveQuery,
  useGetTerritoryQuery,
  useGetViewportCellsQuery,
} from '../../data/api/territory';
import { useServices } from '../../services/ServicesContext';
import { buildMapCells, isAggregated, snapBounds, updateTerritory } from './mapCells';

// Beyond this many hexagons in view the server answers with aggregates.
const MAX_VIEWPORT_CELLS = 3000;

function useViewport() {
  const [bounds, setBounds] = useState(null);
  const query = useGetViewportCellsQuery(
    { ...bounds, maxCells: MAX_VIEWPORT_CELLS },
    { skip: bounds === null },
  );
  const handleBoundsChange = useCallback(visible => setBounds(snapBounds(visible)), []);
  // The previous viewport stays while the next loads. After a failure its aggregates would hide
  // the user's own cells at any zoom.
  const isObsolete = query.isError && !query.currentData && isAggregated(query.data);
  return { viewport: isObsolete ? undefined : query.data, handleBoundsChange };
}

/** Loads what the map shows. */
export function useTerritoryMap({ isAtRiskOnly, hasRivals }) {
  const { clock } = useServices();
  const territoryQuery = useGetTerritoryQuery();
  const suggestion = useGetKeepAliveQuery({}).data;
  const { viewport, handleBoundsChange } = useViewport();

  const todayMs = startOfDay(clock.now()).getTime();
  const territory = useMemo(
    () => territoryQuery.data && updateTerritory(territoryQuery.data, todayMs),
    [territoryQuery.data, todayMs],
  );
  const cells = useMemo(
    () => buildMapCells({ territory, viewport, isAtRiskOnly, hasRivals }),
    [territory, viewport, isAtRiskOnly, hasRivals],
  );
  const keepAlive = suggestion?.kind === 'none' ? undefined : suggestion;
  const encodedRoute = keepAlive?.route?.route;
  const guideRoute = useMemo(() => encodedRoute && decodeRoute(encodedRoute), [encodedRoute]);

  return {
    territoryQuery,
    territory,
    keepAlive,
    cells,
    guideRoute,
    hasAggregates: isAggregated(viewport),
    handleBoundsChange,
  };
}
