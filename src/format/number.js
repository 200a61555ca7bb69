import { i18n } from '../i18n';

/**
 * Formats 1320.5 as "1,320.5", and a missing or infinite value as a dash.
 * @param {number | undefined} value
 * @param {number} [fractionDigits]
 */
export function formatNumber(value, fractionDigits = 0) {
  if (!Number.isFinite(value)) {
    return i18n.t('noValue');
  }
  const [integerPart, fractionPart] = Math.abs(value).toFixed(fractionDigits).split('.');
  const sign = Number(value.toFixed(fractionDigits)) < 0 ? '−' : '';
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return `${sign}${groupedPart}${fractionPart ? `.${fractionPart}` : ''}`;
}

/** Formats a change with its sign, as "+0.4" or "−0.4". */
export function formatSignedNumber(value, fractionDigits = 0) {
  const isPositive = Number(value.toFixed(fractionDigits)) > 0;
  return `${isPositive ? '+' : ''}${formatNumber(value, fractionDigits)}`;
}
