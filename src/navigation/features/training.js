/** @type {import('./index').Feature} */
export const trainingFeature = { screens: {} };
