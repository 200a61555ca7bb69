export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

// maxScale caps the system text size: large type is already legible and would otherwise not fit.
const VARIANTS = {
  display: { font: fonts.extraBold, size: 84, lineHeight: 90, tracking: -3.5, maxScale: 1 },
  headline: { font: fonts.extraBold, size: 34, lineHeight: 39, tracking: -1.2, maxScale: 1.2 },
  stat: { font: fonts.extraBold, size: 30, lineHeight: 36, tracking: -1, maxScale: 1.2 },
  title: { font: fonts.extraBold, size: 29, lineHeight: 34, tracking: -1, maxScale: 1.3 },
  subtitle: { font: fonts.extraBold, size: 24, lineHeight: 29, tracking: -0.7, maxScale: 1.3 },
  heading: { font: fonts.bold, size: 19, lineHeight: 24, tracking: -0.4, maxScale: 1.5 },
  button: { font: fonts.bold, size: 16, lineHeight: 21, tracking: -0.1, maxScale: 1.5 },
  body: { font: fonts.regular, size: 15, lineHeight: 21, tracking: 0, maxScale: 2 },
  bodyStrong: { font: fonts.semiBold, size: 15, lineHeight: 21, tracking: -0.1, maxScale: 2 },
  caption: { font: fonts.medium, size: 13, lineHeight: 18, tracking: 0, maxScale: 2 },
  captionStrong: { font: fonts.bold, size: 13, lineHeight: 18, tracking: 0, maxScale: 2 },
  // Captions that share a line with other parts: stats, pills, segments and headers.
  label: { font: fonts.medium, size: 13, lineHeight: 18, tracking: 0, maxScale: 1.5 },
  labelStrong: { font: fonts.bold, size: 13, lineHeight: 18, tracking: 0, maxScale: 1.5 },
  overline: { font: fonts.bold, size: 12, lineHeight: 16, tracking: 0.8, maxScale: 1.6 },
  micro: { font: fonts.semiBold, size: 11, lineHeight: 14, tracking: 0, maxScale: 1.15 },
};

/**
 * Returns the text style of each variant at the system text size.
 * @param {number} fontScale
 * @returns {Record<keyof typeof VARIANTS, import('react-native').TextStyle>}
 */
export function createTypography(fontScale) {
  const entries = Object.entries(VARIANTS).map(([name, variant]) => {
    const scale = Math.min(fontScale, variant.maxScale);
    const style = {
      fontFamily: variant.font,
      fontSize: variant.size * scale,
      lineHeight: variant.lineHeight * scale,
      letterSpacing: variant.tracking,
      textTransform: name === 'overline' ? 'uppercase' : 'none',
    };
    return [name, style];
  });
  return Object.fromEntries(entries);
}
