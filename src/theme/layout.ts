export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const RADIUS = { tile: 14, card: 16, sheet: 24, pill: 999 } as const;

export const SCREEN_MARGIN = SPACING.lg;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const SIDE_RAIL_BREAKPOINT = 600;
export const TAB_BAR_HEIGHT = 64;

/** The bottom padding that keeps a list's last row clear of the FAB. */
export const FAB_CLEARANCE = 96;

export const PRESSED_OPACITY = 0.7;
export const ANIMATION_DURATION_MS = 220;

/** The font scale limit for text in a shape that cannot grow, such as a tab or a chart. */
export const COMPACT_MAX_FONT_SCALE = 1.2;
