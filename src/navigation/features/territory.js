/** @type {import('./index').Feature} */
export const territoryFeature = { screens: {} };
