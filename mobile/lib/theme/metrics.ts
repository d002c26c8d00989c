export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { input: 8, button: 12, card: 16, sheet: 24, full: 999 } as const;

export const CONTROL_HEIGHT = 48;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const POST_BUTTON_SIZE = 64;

/** Returns the padding that lets content scroll clear of both the raised Post button and the system's bottom bar. */
export function getScrollBottomPadding(bottomInset: number): number {
  return Math.max(POST_BUTTON_SIZE / 2, bottomInset) + spacing.lg;
}
