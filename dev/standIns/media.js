export function createStandInShare() {
  const sharedItems = [];
  async function recordItem(item) {
    sharedItems.push(item);
    return true;
  }
  return {
    shareText: text => recordItem({ kind: 'text', text }),
    shareFile: file => recordItem({ kind: 'file', ...file }),
    shareImage: image => recordItem({ kind: 'image', ...image }),

    sharedItems,
  };
}

/** The user cancels until `setPhoto` chooses a photo. */
export function createStandInPhotoPicker() {
  let photo = null;
  return {
    pickPhoto: async () => photo,

    /** @param {{uri: string, file: object} | null} value */
    setPhoto(value) {
      photo = value;
    },
  };
}
