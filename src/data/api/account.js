import { generatedApi } from '../generated/endpoints';

const SEARCH_CACHE_LIFETIME_SEC = 60;

// These mutations answer with the whole profile, which replaces the cached one.
const profileMutation = {
  invalidatesTags: result => (result ? ['Plan', 'Tests', 'Ranking', 'Feed', 'Progress'] : []),
  async onQueryStarted(_, { dispatch, queryFulfilled }) {
    // The form that started the mutation shows its failure.
    const result = await queryFulfilled.catch(() => null);
    if (result) {
      dispatch(generatedApi.util.updateQueryData('getMe', undefined, () => result.data));
    }
  },
};

export const {
  useChangePasswordMutation,
  useConfirmPasswordResetMutation,
  useDeleteAccountMutation,
  useDeletePhotoMutation,
  useGetMeQuery,
  useLogInMutation,
  useRequestPasswordResetMutation,
  useResendVerificationCodeMutation,
  useSearchRegionsQuery,
  useSignUpMutation,
  useUpdateAnamnesisMutation,
  useUpdateMeMutation,
  useUploadPhotoMutation,
  useVerifyEmailMutation,
} = generatedApi.enhanceEndpoints({
  endpoints: {
    getMe: { providesTags: ['Me'] },
    updateMe: profileMutation,
    updateAnamnesis: profileMutation,
    uploadPhoto: profileMutation,
    deletePhoto: profileMutation,
    searchRegions: { keepUnusedDataFor: SEARCH_CACHE_LIFETIME_SEC },
  },
});
