import type * as english from '../en';

export const site: typeof english.site = {
  languageName: 'Español',
  allJobs: 'Empleos',
  browseJobs: 'Ver todos los empleos',
  postJob: '¿Buscas personal? Publica un empleo',
  reportProblem: 'Reportar un problema',
  terms: 'Términos',
  privacy: 'Privacidad',
  tryAgain: 'Intentar de nuevo',
  notFound: {
    heading: 'No encontramos esa página',
    text: 'Puede que el enlace esté mal escrito o que el empleo se haya eliminado.',
  },
  tooLarge: {
    heading: 'El archivo es demasiado grande',
    text: 'No se envió nada. Regresa y elige un archivo de 10 MB o menos.',
  },
  badRequest: {
    heading: 'No se pudo completar',
    text: 'Faltó una parte del enlace o del formulario. Regresa e inténtalo de nuevo.',
  },
  serverError: {
    heading: 'Algo falló de nuestro lado',
    text: 'Espera un momento e inténtalo de nuevo.',
  },
  busyHeading: 'Tenemos muchas visitas en este momento',
};
