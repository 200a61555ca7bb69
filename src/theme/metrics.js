export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { hero: 36, card: 24, row: 18, tile: 12, pill: 999 };

export const sizes = { button: 56, touchTarget: 44 };
