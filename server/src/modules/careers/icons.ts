function renderIcon(path: string): string {
  return `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${path}"/></svg>`;
}

export const ICONS = {
  alert: renderIcon('M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18Zm0 4.5v5.25m0 3.25v.25'),
  briefcase: renderIcon('M3 7h18v13H3Zm5 0V4h8v3M3 11.5a19 19 0 0 0 18 0'),
  check: renderIcon('M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18Zm-4 9.5 2.5 2.5L16 9.5'),
  clock: renderIcon('M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18Zm0 4v5h5'),
  pin: renderIcon('M19.5 10c0 6.5-7.5 12-7.5 12s-7.5-5.5-7.5-12a7.5 7.5 0 0 1 15 0ZM12 7a3 3 0 1 0 0 6 3 3 0 0 0 0-6Z'),
  search: renderIcon('M10.5 3a7.5 7.5 0 1 0 0 15 7.5 7.5 0 0 0 0-15ZM16 16l5 5'),
};
