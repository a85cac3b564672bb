export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = {
  small: 8,
  tile: 12,
  control: 16,
  card: 20,
  content: 24,
  sheet: 28,
  round: 999,
} as const;

export const sizes = {
  pill: 24,
  chip: 36,
  menuTile: 36,
  tile: 40,
  touchTarget: 44,
  control: 52,
} as const;

/** Separates a dark surface from the dark map, where a shadow does not show. */
const OUTLINE = '0 0 0 1px rgba(255, 255, 255, 0.14)';

/** Values for the `boxShadow` style, which renders the same on iOS and Android. */
export const shadows = {
  card: '0 2px 8px rgba(16, 24, 32, 0.07)',
  floating: `0 3px 12px rgba(16, 24, 32, 0.16), ${OUTLINE}`,
  floatingChip: `0 2px 8px rgba(16, 24, 32, 0.07), ${OUTLINE}`,
  sheet: `0 -4px 20px rgba(16, 24, 32, 0.14), ${OUTLINE}`,
} as const;

export const DISABLED_OPACITY = 0.4;

export const springConfig = { damping: 20, stiffness: 320, mass: 0.6 } as const;

export const TRANSITION_DURATION_MS = 200;
