import type * as english from '../en';

export const listing: typeof english.listing = {
  title: 'Empleos en negocios pequeños',
  subtitle: 'Postúlate en un minuto, sin crear una cuenta.',
  description:
    'Encuentra trabajo en cafeterías, tiendas y otros negocios pequeños. Postúlate en un minuto, sin crear una cuenta.',
  keyword: 'Palabra clave',
  keywordPlaceholder: 'Puesto o empresa',
  location: 'Lugar',
  locationPlaceholder: 'Ciudad o C. P.',
  anyType: 'Cualquiera',
  search: 'Buscar',
  clearSearch: 'Borrar búsqueda',
  didYouMean: 'Quizás quisiste decir',
  formatNearbyHeading: (location) => `Cerca de ${location}`,
  matchingJobs: 'Empleos encontrados',
  earlierJobs: 'Empleos anteriores',
  latestJobs: 'Empleos recientes',
  moreJobs: 'Más empleos',
  formatPosted: (date) => `Publicado el ${date}`,
  noMatches: 'No encontramos empleos',
  noMatchesHint: 'Prueba con menos palabras o con una ciudad cercana.',
  formatRadiusHint: (radiusMiles, location) =>
    `Buscamos a ${radiusMiles} millas a la redonda de ${location}. Prueba con menos palabras o con otro lugar.`,
  noJobs: 'No hay vacantes por ahora',
  noJobsHint: 'Los empleos nuevos aparecen aquí en cuanto se publican. Vuelve pronto.',
  placeCredit: 'Datos de lugares adaptados de',
  placeLicense: 'con licencia',
  company: {
    formatTitle: (companyName) => `Empleos en ${companyName}`,
    formatDescription: (companyName, location) =>
      `Mira las vacantes de ${companyName} en ${location} y postúlate en un minuto.`,
    openJobs: 'Vacantes',
    noJobsHint: 'Vuelve pronto o mira quién más está contratando.',
  },
};
