export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, field: 12, card: 16, sheet: 20, full: 999 } as const;

export const durationMs = { tab: 150, sheet: 250 } as const;

export const shadows = {
  card: '0 1px 2px rgba(15, 23, 42, 0.05)',
  raised: '0 8px 24px rgba(15, 23, 42, 0.18)',
  brand: '0 4px 12px rgba(37, 99, 235, 0.28)',
} as const;

export const MIN_TOUCH_SIZE = 44;

/** Screens narrower than this get the compact layout. */
export const COMPACT_WIDTH = 360;
/** Screens shorter than this get smaller pictures. */
export const SHORT_SCREEN_HEIGHT = 700;
