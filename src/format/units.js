import { i18n } from '../i18n';
import { formatNumber } from './number';
import { formatClock } from './time';

export const CENTIMETRES_PER_INCH = 2.54;

const UNIT_SIZES = {
  metric: { distanceUnitM: 1000, weightUnitKg: 1 },
  imperial: { distanceUnitM: 1609.344, weightUnitKg: 0.45359237 },
};

/**
 * Returns the formatters of a unit system. They take the API's metric values and, unless named
 * `WithUnit`, leave the unit out so that a layout can style it separately.
 * @param {'metric' | 'imperial'} system
 */
export function createUnits(system) {
  const { distanceUnitM, weightUnitKg } = UNIT_SIZES[system];
  const distanceUnitKm = distanceUnitM / 1000;

  const units = {
    system,
    distanceUnitM,
    weightUnitKg,
    distanceUnit: i18n.t(`units.${system}.distance`),
    paceUnit: i18n.t(`units.${system}.pace`),
    speedUnit: i18n.t(`units.${system}.speed`),
    weightUnit: i18n.t(`units.${system}.weight`),

    formatDistance: (distanceM, fractionDigits = 2) =>
      formatNumber(distanceM / distanceUnitM, fractionDigits),
    formatDistanceWithUnit: (distanceM, fractionDigits = 1) =>
      `${units.formatDistance(distanceM, fractionDigits)} ${units.distanceUnit}`,
    formatPace: paceSecPerKm => formatClock(paceSecPerKm > 0 ? paceSecPerKm * distanceUnitKm : NaN),
    formatAveragePace: (durationSec, distanceM) =>
      units.formatPace((durationSec / distanceM) * 1000),
    formatPaceWithUnit: paceSecPerKm => `${units.formatPace(paceSecPerKm)} ${units.paceUnit}`,
    formatPaceRange(slowSecPerKm, fastSecPerKm) {
      const [slowPace, fastPace] = [slowSecPerKm, fastSecPerKm].map(units.formatPace);
      return slowPace === fastPace ? slowPace : `${slowPace}–${fastPace}`;
    },
    formatSpeed: speedKmh => formatNumber(speedKmh / distanceUnitKm, 1),
    formatSpeedWithUnit: speedKmh => `${units.formatSpeed(speedKmh)} ${units.speedUnit}`,
    formatWeight: weightKg => formatNumber(weightKg / weightUnitKg, 1),
    formatWeightWithUnit: weightKg => `${units.formatWeight(weightKg)} ${units.weightUnit}`,
    formatHeightWithUnit(heightCm) {
      if (system === 'metric') {
        return i18n.t('units.centimetres', { centimetres: heightCm });
      }
      const inches = Math.round(heightCm / CENTIMETRES_PER_INCH);
      return i18n.t('units.feetAndInches', { feet: Math.floor(inches / 12), inches: inches % 12 });
    },
  };
  return units;
}

/** @typedef {ReturnType<typeof createUnits>} Units */
