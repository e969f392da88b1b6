export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;
export const radius = { card: 20, button: 16, field: 14, segment: 10, pill: 999 } as const;

export const SCREEN_MARGIN = spacing.lg;
export const TOUCH_TARGET_SIZE = 48;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.4;
