/** @type {import('./index').Feature} */
export const workoutFeature = { screens: {} };
