// Shared by the app, the public pages, the emails and the PDFs. LOOK.md describes their use.

export const lightColors = {
  background: '#f9f9fb',
  surface: '#ffffff',
  surfaceVariant: '#f2f2f7',
  surfaceSelected: '#ffffff',
  barBorder: '#ebebf2',
  outlineVariant: '#e0e0ea',
  outline: '#8a8a9e',
  onSurface: '#111122',
  onSurfaceVariant: '#5a5a70',
  placeholder: '#6b6b80',
  primary: '#5b3df5',
  onPrimary: '#ffffff',
  primaryContainer: '#f0edff',
  onPrimaryContainer: '#3d24b8',
  success: '#0d6639',
  successContainer: '#edfaf3',
  warning: '#b45309',
  warningContainer: '#fffbea',
  error: '#b01515',
  errorContainer: '#fff1f1',
  info: '#1d4ed8',
  infoContainer: '#eff6ff',
  star: '#d97706',
  badge: '#dc2626',
  onBadge: '#ffffff',
  brandDot: '#fbbf24',
  backdrop: 'rgba(17, 17, 34, 0.45)',
};

export type ColorTokens = typeof lightColors;
export type ColorName = keyof ColorTokens;

export const darkColors: ColorTokens = {
  background: '#101019',
  surface: '#1a1a26',
  surfaceVariant: '#252534',
  surfaceSelected: '#3b3b54',
  barBorder: '#2a2a3c',
  outlineVariant: '#33334a',
  outline: '#7a7a92',
  onSurface: '#f4f4f8',
  onSurfaceVariant: '#aeaec2',
  placeholder: '#9797ad',
  primary: '#a996ff',
  onPrimary: '#111122',
  primaryContainer: '#2a2352',
  onPrimaryContainer: '#d5ccff',
  success: '#6ee7a8',
  successContainer: '#12301f',
  warning: '#fcd07a',
  warningContainer: '#3a2a0c',
  error: '#ffa3a3',
  errorContainer: '#3d1618',
  info: '#9dc0ff',
  infoContainer: '#15264a',
  star: '#fbbf24',
  badge: '#dc2626',
  onBadge: '#ffffff',
  brandDot: '#fbbf24',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** The service-bell mark in a 64 x 64 view box. */
export const brandMark = {
  cornerRadius: 16,
  bellPath:
    'M27.5 16h9a2 2 0 0 1 0 4H34v3.1A18 18 0 0 1 50 41a1.5 1.5 0 0 1-1.5 1.5h-33A1.5 1.5 0 0 1 14 41a18 18 0 0 1 16-17.9V20h-2.5a2 2 0 0 1 0-4ZM12.5 45h39a2.5 2.5 0 0 1 0 5h-39a2.5 2.5 0 0 1 0-5Z',
  highlightPath: 'M20.5 37a12.5 12.5 0 0 1 7-8',
  dot: { cx: 49, cy: 17, r: 4 },
};

/** Returns the mark on its accent tile as an SVG document. */
export function renderBrandMarkSvg(): string {
  const { cornerRadius, bellPath, highlightPath, dot } = brandMark;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64" aria-hidden="true">` +
    `<rect width="64" height="64" rx="${cornerRadius}" fill="${lightColors.primary}"/>` +
    `<path d="${bellPath}" fill="${lightColors.onPrimary}"/>` +
    `<path d="${highlightPath}" fill="none" stroke="${lightColors.primary}" stroke-width="2.5" stroke-linecap="round"/>` +
    `<circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="${lightColors.brandDot}"/></svg>`
  );
}
