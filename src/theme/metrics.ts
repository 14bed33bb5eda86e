export const GUTTER = 20;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 56;

export const WIDE_BREAKPOINT = 900;
export const CONTENT_WIDTH = 640;
export const CONSOLE_WIDTH = 1120;

export const CORNERS = { field: 16, card: 24, sheet: 32, round: 999 } as const;

export const SHADOWS = {
  floating: '0 10px 28px rgba(16, 12, 36, 0.16)',
  gradient: '0 8px 20px rgba(81, 52, 224, 0.28)',
} as const;
