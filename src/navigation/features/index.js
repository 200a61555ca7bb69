import { accountFeature } from './account';
import { communityFeature } from './community';
import { contentFeature } from './content';
import { planFeature } from './plan';
import { recordingFeature } from './recording';
import { territoryFeature } from './territory';
import { trainingFeature } from './training';
import { workoutFeature } from './workout';

/**
 * What a feature adds to the signed-in app.
 * @typedef {object} Feature
 * @property {Record<string, FeatureScreen>} screens By route name.
 * @property {import('react').ComponentType[]} [overlays] Mounted above the navigator for as long
 *   as the user is signed in: background work, and prompts that can appear on any screen.
 * @property {import('react').ComponentType} [TabBarAccessory] Drawn above the tab bar.
 *
 * @typedef {object} FeatureScreen
 * @property {import('react').ComponentType} component
 * @property {string} [path] The deep link's path, such as `sessions/:sessionId`.
 * @property {object} [options] React Navigation's screen options.
 */

/** @type {Feature[]} */
export const FEATURES = [
  accountFeature,
  planFeature,
  trainingFeature,
  contentFeature,
  recordingFeature,
  workoutFeature,
  territoryFeature,
  communityFeature,
];
