/** @typedef {'neutral' | 'accent' | 'success' | 'warning' | 'danger'} Tone */

const TONE_TOKENS = {
  neutral: { background: 'track', foreground: 'text' },
  accent: { background: 'accentTint', foreground: 'accentText' },
  success: { background: 'successTint', foreground: 'success' },
  warning: { background: 'warningTint', foreground: 'warning' },
  danger: { background: 'dangerTint', foreground: 'danger' },
};

/**
 * Returns a tone's tinted background and the foreground that is legible on it.
 * @param {import('../theme/ThemeProvider').Theme['colors']} colors
 * @param {Tone} tone
 */
export function getToneColors(colors, tone) {
  const { background, foreground } = TONE_TOKENS[tone];
  return { backgroundColor: colors[background], color: colors[foreground] };
}
