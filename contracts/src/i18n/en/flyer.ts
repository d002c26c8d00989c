export const flyer = {
  heading: 'We’re hiring',
  scanHint: 'Scan to apply in a minute',
  linkHint: 'or go to',
};
