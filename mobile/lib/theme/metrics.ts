export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { input: 8, button: 12, card: 16, sheet: 24, full: 999 } as const;

export const CONTROL_HEIGHT = 48;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const POST_BUTTON_SIZE = 64;

/** Bottom padding that lets a tab's content scroll clear of the raised Post button. */
export const TAB_CONTENT_INSET = POST_BUTTON_SIZE / 2 + spacing.lg;
