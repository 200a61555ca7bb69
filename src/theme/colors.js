/**
 * Adds an alpha channel to a six-digit hex colour.
 * @param {string} hexColor
 * @param {number} opacity From 0 to 1.
 */
export function withOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${hexColor}${alpha.padStart(2, '0')}`;
}

const blocks = {
  recovery: '#C9CED8',
  easy: '#8DB0F2',
  tempo: '#7CC9A2',
  threshold: '#EDC15C',
  intervals: '#F08C62',
  strength: '#A892EA',
  mobility: '#6CC8CF',
};

const commonColors = {
  accent: '#2B4FE0',
  onAccent: '#FFFFFF',
  /** Text and icons on a bright fill: an avatar, a medal, a block or an at-risk cell. */
  onBright: '#14161C',
  ink: '#14161C',
  scrim: '#05060A99',
  cells: { mine: '#5C7CFF', rival: '#FF6A55', atRisk: '#FFB52E', neutral: '#FFFFFF1F' },
  map: {
    ground: '#171A22',
    street: '#262B36',
    avenue: '#353B49',
    park: '#17352B',
    water: '#14294A',
  },
  medals: { gold: '#FFCE5C', silver: '#C9CED8', bronze: '#F0A57E' },
  avatars: ['#CFD9FF', '#CDEBDC', '#FFDAD3', '#E1D8FA', '#FFE9BC', '#CFEDF0'],
};

export const lightColors = {
  ...commonColors,
  blocks,
  page: '#F4F5F8',
  card: '#FFFFFF',
  hero: '#14161C',
  control: '#FFFFFF',
  track: '#E6E8EE',
  outline: '#878E9C',
  text: '#14161C',
  textSecondary: '#5C6371',
  accentText: '#2B4FE0',
  accentTint: '#E7ECFF',
  success: '#0A7550',
  successTint: '#E0F4EB',
  warning: '#704A00',
  warningTint: '#FFF2D6',
  danger: '#B92C19',
  dangerTint: '#FDE7E3',
};

/** The dark surfaces that look the same in both schemes: heroes, live screens and the map. */
export const inkColors = {
  ...commonColors,
  blocks: { ...blocks, recovery: '#4A5060' },
  page: '#14161C',
  card: '#1E222B',
  hero: '#1E222B',
  control: '#262B36',
  track: '#2D323F',
  outline: '#747C8E',
  text: '#FFFFFF',
  textSecondary: '#A9B0BF',
  accentText: '#8CA3FF',
  accentTint: '#1F2850',
  success: '#5FE0AE',
  successTint: '#15382D',
  warning: '#FFC65C',
  warningTint: '#3A2E12',
  danger: '#FF9384',
  dangerTint: '#43201C',
};

export const darkColors = { ...inkColors, page: '#0A0B0F', card: '#191C24', hero: '#1A2033' };
