export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const RADII = { card: 10, sheet: 20, pill: 999 } as const;

export const ICON_SIZES = { small: 14, medium: 20, large: 24 } as const;

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
/** Keeps lines readable on tablets. */
export const MAX_CONTENT_WIDTH = 640;
