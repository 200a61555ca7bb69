/** @type {import('./index').Feature} */
export const planFeature = { screens: {} };
