export type Tone = 'brand' | 'green' | 'amber' | 'red' | 'blue' | 'grey';

export interface ToneColors {
  /** Markers, dots and bars. Its contrast is too low for text. */
  fill: string;
  /** Translucent background of pills and tiles. */
  tint: string;
  /** Text and icons on `tint` or on a surface. */
  text: string;
}

/** Appends an alpha channel to a `#RRGGBB` color. `opacity` is in [0, 1]. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

const TINT_OPACITY = 0.12;

function createTone(fill: string, text: string): ToneColors {
  return { fill, tint: applyOpacity(fill, TINT_OPACITY), text };
}

export const headerGradient = ['#022920', '#044134', '#065F4A'] as const;

export const logoColors = { background: '#10B981', arrow: '#FFFFFF', marking: '#044134' };

export const lightColors = {
  background: '#F8FAFB',
  surface: '#FFFFFF',
  divider: '#E9EDF0',
  /** Sheet handles and the track of a switch that is off. */
  control: '#D3D8DC',
  text: '#1A1D1F',
  textSecondary: '#626971',
  /** Chevrons and other decorative icons. */
  iconMuted: '#8A929B',
  /** Brand text and icons. */
  brand: '#044134',
  /** Opaque equivalent of the brand tint on `surface`, for layers that overlap. */
  brandContainer: '#E1E8E7',
  link: '#047857',
  error: '#C81E1E',
  /** Background of filled buttons and selected chips. */
  primary: '#044134',
  onPrimary: '#FFFFFF',
  /** Background of destructive buttons and count badges. */
  danger: '#DC2626',
  /** Toasts and hints over a map. */
  inverseSurface: '#24292B',
  onInverseSurface: '#FFFFFF',
  backdrop: '#02140F8C',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#FFFFFFE0',
  /** Text of a selected, white control on the header. */
  onHeaderSelected: '#044134',
  headerControl: '#FFFFFF1F',
  headerControlBorder: '#FFFFFF38',
  headerCircleLarge: '#10B9811F',
  headerCircleSmall: '#FFFFFF0A',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  background: '#0C1412',
  surface: '#16211E',
  divider: '#25332F',
  control: '#4A5955',
  text: '#EEF3F1',
  textSecondary: '#9BAAA5',
  iconMuted: '#7F8E89',
  brand: '#5EE0B0',
  brandContainer: '#1F3830',
  link: '#5EE0B0',
  error: '#F87171',
  primary: '#0B7A5C',
  inverseSurface: '#33423E',
  backdrop: '#000000A6',
};

export const lightTones: Record<Tone, ToneColors> = {
  brand: createTone(lightColors.brand, lightColors.brand),
  green: createTone('#10B981', '#047857'),
  amber: createTone('#F59E0B', '#A84B08'),
  red: createTone('#EF4444', lightColors.error),
  blue: createTone('#3B82F6', '#1D4ED8'),
  grey: createTone('#8A929B', lightColors.textSecondary),
};

export const darkTones: Record<Tone, ToneColors> = {
  brand: createTone(darkColors.brand, darkColors.brand),
  green: { ...lightTones.green, text: '#5EE0B0' },
  amber: { ...lightTones.amber, text: '#FBBF24' },
  red: { ...lightTones.red, text: darkColors.error },
  blue: { ...lightTones.blue, text: '#93C5FD' },
  grey: { ...lightTones.grey, text: darkColors.textSecondary },
};

export const lightMapColors = {
  land: '#EDF0EE',
  park: '#CFE8CF',
  water: '#B5DAEE',
  industrial: '#E4E5E8',
  road: '#FFFFFF',
  casing: '#D9DEE0',
  highway: '#FBE3A6',
};

export type MapColors = typeof lightMapColors;

export const darkMapColors: MapColors = {
  land: '#1B2523',
  park: '#1B3328',
  water: '#0E2230',
  industrial: '#202829',
  road: '#303D3A',
  casing: '#161E1C',
  highway: '#5A5236',
};
