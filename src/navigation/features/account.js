/** @type {import('./index').Feature} */
export const accountFeature = { screens: {} };
