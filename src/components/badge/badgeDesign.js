// Badge artwork is drawn in a square of 100 units around the origin.
const OUTER_RADIUS = 48;
export const FACE_RADIUS = 38;

function getPoint(radius, turns) {
  const angle = turns * 2 * Math.PI;
  return `${(radius * Math.sin(angle)).toFixed(2)},${(-radius * Math.cos(angle)).toFixed(2)}`;
}

/** The SVG `points` of the frame's six facets, clockwise from the top. */
export const FACETS = Array.from({ length: 6 }, (_, index) =>
  ['0,0', getPoint(OUTER_RADIUS, index / 6), getPoint(OUTER_RADIUS, (index + 1) / 6)].join(' '),
);

// A motif is a polyline of [radius, fraction of its sector] pairs, repeated around the emblem.
const MOTIFS = {
  rays: [
    [24, 0],
    [30, 0],
  ],
  dashes: [
    [28, -0.25],
    [28, 0],
    [28, 0.25],
  ],
  star: [
    [31, 0],
    [24, 0.5],
    [31, 1],
  ],
  chevrons: [
    [25, -0.22],
    [31, 0],
    [25, 0.22],
  ],
  dots: [
    [28, 0],
    [28.6, 0],
  ],
  whirl: [
    [24, 0],
    [28, 0.3],
    [30, 0.8],
  ],
  diamonds: [
    [24, 0],
    [27.5, 0.16],
    [31, 0],
    [27.5, -0.16],
    [24, 0],
  ],
};
const MOTIF_NAMES = Object.keys(MOTIFS);

const CATEGORY_PATTERNS = {
  training: { motif: 'dashes', sectorCount: 12 },
  territory: { motif: 'chevrons', sectorCount: 6 },
  strength: { motif: 'star', sectorCount: 6 },
  learning: { motif: 'dots', sectorCount: 18 },
};

function buildPatternPath({ motif, sectorCount }) {
  return Array.from({ length: sectorCount }, (_, sector) => {
    const points = MOTIFS[motif].map(([radius, offset]) =>
      getPoint(radius, (sector + offset) / sectorCount),
    );
    return `M${points.join('L')}`;
  }).join('');
}

/**
 * Returns the pattern and hue spread of a badge. Those of a dated badge derive from its month, so
 * that every month and every year has a design of its own.
 * @param {import('../../data/generated/schema').Badge} badge
 * @returns {{patternPath: string, hueSpread: number}}
 */
export function getBadgeDesign({ category, month }) {
  if (!month) {
    const pattern = CATEGORY_PATTERNS[category] ?? CATEGORY_PATTERNS.training;
    return { patternPath: buildPatternPath(pattern), hueSpread: 0 };
  }
  const [year, monthOfYear] = month.split('-').map(Number);
  const monthIndex = year * 12 + monthOfYear;
  const pattern = {
    motif: MOTIF_NAMES[monthIndex % MOTIF_NAMES.length],
    sectorCount: 10 + 2 * (monthIndex % 5),
  };
  const hueSpread = [12, -18, -8][monthIndex % 3];
  return { patternPath: buildPatternPath(pattern), hueSpread };
}
