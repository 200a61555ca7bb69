import { generatedApi } from '../generated/endpoints';

export const { useExportAccountFileMutation } = generatedApi.injectEndpoints({
  endpoints: build => ({
    // A mutation that returns nothing keeps the export, which can be large, out of the cache.
    exportAccountFile: build.mutation({
      async queryFn(_, { extra: { services } }, extraOptions, sendQuery) {
        const { data, error } = await sendQuery({ url: '/me/export' });
        if (error) {
          return { error };
        }
        const content = JSON.stringify(data);
        return services.share
          .shareFile({ name: 'stridehold-export.json', mimeType: 'application/json', content })
          .then(() => ({ data: null }))
          .catch(() => ({ error: { code: 'export_not_shared' } }));
      },
    }),
  }),
});
