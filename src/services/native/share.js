import { fromByteArray } from 'base64-js';
import Share from 'react-native-share';

import { ServiceError } from '../ServiceError';

async function openSheet(options) {
  try {
    const { success } = await Share.open({ ...options, failOnCancel: false });
    return success;
  } catch (error) {
    throw new ServiceError('failed', 'The share sheet failed to open', { cause: error });
  }
}

// With the singular `url` and `filename`, Android appends an extension guessed from the MIME
// type, which is "null" for GPX. The library's file provider serves only the internal cache.
function toFileOptions(name, mimeType, base64) {
  return {
    urls: [`data:${mimeType};base64,${base64}`],
    filenames: [name],
    type: mimeType,
    useInternalStorage: true,
  };
}

/** @returns {import('../interfaces/media').Share} */
export function createShare() {
  return {
    shareText: text => openSheet({ message: text }),
    shareFile: ({ name, mimeType, content }) =>
      openSheet(
        toFileOptions(name, mimeType, fromByteArray(new global.TextEncoder().encode(content))),
      ),
    // Svg.toDataURL breaks its output into lines on some platforms, which a URL cannot contain.
    shareImage: ({ name, pngBase64, text }) =>
      openSheet({
        ...toFileOptions(name, 'image/png', pngBase64.replace(/\s/g, '')),
        message: text,
      }),
  };
}
