import type * as english from '../en';

export const flyer: typeof english.flyer = {
  heading: 'Estamos contratando',
  scanHint: 'Escanea y postúlate en un minuto',
  linkHint: 'o visita',
};
