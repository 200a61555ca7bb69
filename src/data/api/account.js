import { generatedApi } from '../generated/endpoints';
import { dispatchOnSuccess, invalidateOnSuccess } from '../mutationOptions';

const SEARCH_CACHE_LIFETIME_SEC = 60;

// These mutations answer with the whole profile, which replaces the cached one.
const profileMutation = {
  invalidatesTags: invalidateOnSuccess(['Plan', 'Tests', 'Ranking', 'Feed', 'Progress']),
  onQueryStarted: dispatchOnSuccess(user =>
    generatedApi.util.updateQueryData('getMe', undefined, () => user),
  ),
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
