/** @type {import('./index').Feature} */
export const recordingFeature = { screens: {} };
