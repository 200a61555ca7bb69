/** @type {import('./index').Feature} */
export const contentFeature = { screens: {} };
