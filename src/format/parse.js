// Parsers of typed text. Each returns null for text that is malformed or ambiguous.
import { CENTIMETRES_PER_INCH, createUnits } from './units';

const DECIMAL_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
const FEET_AND_INCHES_PATTERN =
  /^([3-7]) ?(?:(?:'|ft|feet|foot|-| ) ?(\d{1,2})? ?(?:"|''|in|inches)?)?$/;
const SYSTEM_BY_WEIGHT_UNIT = { kg: 'metric', kgs: 'metric', lb: 'imperial', lbs: 'imperial' };
const MIN_RUN_SEC = 600;

function normalizeText(text) {
  return text
    .replace(/[’‘′´`]/g, "'")
    .replace(/[”“″]/g, '"')
    .normalize('NFKC')
    .trim()
    .replace(/\s+/g, ' ')
    .toLowerCase();
}

function splitUnit(text) {
  const [, numberText, unit] = normalizeText(text).match(/^(.*?) ?([a-z]*)$/);
  return { value: parseDecimal(numberText), unit };
}

/** Reads "72.5" or "72,5". "1,234" could be either 1.234 or 1234, so it is refused. */
export function parseDecimal(text) {
  const numberText = normalizeText(text).replace(/ ?([.,]) ?/, '$1');
  if (!DECIMAL_PATTERN.test(numberText) || THOUSANDS_PATTERN.test(numberText)) {
    return null;
  }
  return Number(numberText.replace(',', '.'));
}

/**
 * Reads a weight in the user's unit, or in the unit typed after it.
 * @param {string} text
 * @param {'metric' | 'imperial'} system
 */
export function parseWeightKg(text, system) {
  const { value, unit } = splitUnit(text);
  const typedSystem = unit ? SYSTEM_BY_WEIGHT_UNIT[unit] : system;
  if (value === null || !typedSystem) {
    return null;
  }
  return Math.round(value * createUnits(typedSystem).weightUnitKg * 100) / 100;
}

/** Reads "178", "178 cm", "1,78 m", "1m78", `5'10"`, "5 ft 10", "5 10" or "70 in". */
export function parseHeightCm(text) {
  const [, feet, inches = 0] = normalizeText(text).match(FEET_AND_INCHES_PATTERN) ?? [];
  if (feet) {
    return inches < 12 ? Math.round((feet * 12 + Number(inches)) * CENTIMETRES_PER_INCH) : null;
  }
  const { value, unit } = splitUnit(text.replace(/(\d) ?m ?(\d)/i, '$1.$2'));
  const impliedUnit = value < 3 ? 'm' : 'cm';
  const unitCm = { cm: 1, m: 100, in: CENTIMETRES_PER_INCH }[unit || impliedUnit];
  return value === null || !unitCm ? null : Math.round(value * unitCm);
}

/**
 * Returns every duration in seconds that the text can mean: "1:45:00" and "1h45" have one, while
 * "1:45" is either minutes and seconds or hours and minutes. Malformed text has none.
 */
export function parseDurationCandidatesSec(text) {
  const durationText = normalizeText(text);
  const [, hours, minutes, seconds] =
    durationText.match(/^(?:(\d+) ?h ?)?(?:(\d+) ?(?:m|min|mins|')? ?)?(?:(\d+) ?(?:s|"))?$/) ?? [];
  if (hours || minutes) {
    return [(hours ?? 0) * 3600 + (minutes ?? 0) * 60 + Number(seconds ?? 0)];
  }
  if (!/^\d+( ?[:.] ?[0-5]\d){1,2}$/.test(durationText)) {
    return [];
  }
  const parts = durationText.split(/[:.]/).map(Number);
  const durationSec = parts.reduce((total, part) => total * 60 + part);
  return parts.length === 3 ? [durationSec] : [durationSec, durationSec * 60];
}

/** Reads "58", "58 bpm" or "57,6" as 58. */
export function parseWholeNumber(text) {
  const { value, unit } = splitUnit(text);
  return value === null || !['', 'bpm'].includes(unit) ? null : Math.round(value);
}

/** Reads "90", "90 min", "1h30" or "1:30" as 90. */
export function parseMinutes(text) {
  const candidatesSec = parseDurationCandidatesSec(text);
  // "45:00" is minutes and seconds, while "1:30" is too short a run to be.
  const durationSec = candidatesSec.find(each => each >= MIN_RUN_SEC) ?? candidatesSec[0];
  return durationSec === undefined ? null : Math.round(durationSec / 60);
}
