import { generatedApi } from '../generated/endpoints';

const VIEWPORT_LIFETIME_SEC = 600;

const territoryApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getTerritory: { providesTags: ['Territory'] },
    // The suggestion depends on the next session too.
    getKeepAlive: { providesTags: ['Territory', 'Plan'] },
    getViewportCells: { providesTags: ['Territory'], keepUnusedDataFor: VIEWPORT_LIFETIME_SEC },
    getCell: { providesTags: ['Territory'], keepUnusedDataFor: VIEWPORT_LIFETIME_SEC },
  },
});

export const {
  useGetCellQuery,
  useGetKeepAliveQuery,
  useGetTerritoryQuery,
  useGetViewportCellsQuery,
} = territoryApi;
