/** @type {import('./index').Feature} */
export const communityFeature = { screens: {} };
