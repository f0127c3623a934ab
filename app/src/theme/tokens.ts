import colorsByScheme from './colors.json';

export const COLORS = colorsByScheme;
export type ColorScheme = keyof typeof COLORS;
export type Colors = typeof COLORS.light;
export type ColorName = keyof Colors;

/** Backgrounds of dish artwork and initials, the same in both color schemes. */
export const TINTS = { peach: '#F8D6AE', green: '#D5E5CC', rose: '#F3CFC4', lilac: '#E6D8E6' } as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADII = { tag: 10, field: 14, photo: 16, card: 18, sheet: 24, pill: 999 } as const;
export const SIZES = {
  button: 52,
  field: 50,
  /** Space below the caret for the rest of the field and its error message. */
  fieldClearance: 56,
  touchTarget: 44,
} as const;
export const DURATIONS_MS = { press: 120, panel: 200, screen: 320 } as const;

/** Limits on the system's text size. Beyond its limit, text of each kind would break within a word. */
export const MAX_FONT_SCALES = { body: 2, heading: 1.6, title: 1.3, narrowCell: 1.3 } as const;
