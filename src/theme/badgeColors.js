const FACET_LIGHTNESS = [80, 70, 60, 55, 65, 75];

const toHsl = (hue, saturation, lightness) =>
  `hsl(${Math.round(hue + 360) % 360}, ${saturation}%, ${lightness}%)`;

/**
 * Returns the colours of an earned badge, which are the same in both schemes.
 * @param {number} hue
 * @param {number} hueSpread How far the frame's hue turns from its lightest facet to its darkest.
 */
export function createBadgeColors(hue, hueSpread) {
  return {
    facets: FACET_LIGHTNESS.map(lightness =>
      toHsl(hue + (hueSpread * (80 - lightness)) / 25, 74, lightness),
    ),
    face: toHsl(hue, 42, 13),
    pattern: toHsl(hue + hueSpread, 52, 36),
    emblem: toHsl(hue, 92, 82),
  };
}

/** Returns the colours of a locked badge in the current scheme. */
export function createLockedBadgeColors(colors) {
  return {
    facets: FACET_LIGHTNESS.map(() => colors.track),
    face: colors.page,
    pattern: colors.track,
    emblem: colors.outline,
  };
}
