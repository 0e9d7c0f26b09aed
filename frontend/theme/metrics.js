export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const radius = { control: 12, button: 14, card: 16, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const MOTION_DURATION_MS = 200;
