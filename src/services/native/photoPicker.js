import { launchImageLibrary } from 'react-native-image-picker';

import { ServiceError } from '../ServiceError';

const OPTIONS = {
  mediaType: 'photo',
  selectionLimit: 1,
  maxWidth: 1024,
  maxHeight: 1024,
  quality: 0.9,
  // Converts HEIC, which the server does not decode, to JPEG.
  assetRepresentationMode: 'compatible',
};

/** @returns {import('../interfaces/media').PhotoPicker} */
export function createPhotoPicker() {
  return {
    async pickPhoto() {
      const { didCancel, errorCode, assets } = await launchImageLibrary(OPTIONS);
      if (errorCode) {
        const code = errorCode === 'permission' ? 'permissionDenied' : 'failed';
        throw new ServiceError(code, `The photo picker failed with error code ${errorCode}`);
      }
      if (didCancel) {
        return null;
      }
      const [{ uri, type, fileName }] = assets;
      return { uri, file: { uri, type, name: fileName } };
    },
  };
}
