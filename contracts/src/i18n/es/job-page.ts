import type * as english from '../en';

export const jobPage: typeof english.jobPage = {
  formatTitle: (jobTitle, companyName) => `${jobTitle} en ${companyName}`,
  applyNow: 'Postularme',
  posted: 'Publicado',
  applyBy: 'Fecha límite',
  about: 'Sobre el empleo',
  allCompanyJobs: 'Más empleos de esta empresa',
  noOtherJobs: 'no tiene otras vacantes por ahora. Las nuevas aparecerán en',
  companyPage: 'su página de empleos',
  applied: {
    heading: 'Solicitud enviada',
    text: 'Gracias. Si el equipo quiere hablar contigo, te escribirá o te llamará, así que revisa tu correo.',
    otherJobs: 'Otras vacantes',
  },
  ended: {
    title: 'Cerrado',
    formatHeading: (date) => `Esta vacante cerró el ${date}`,
    text: 'Ya no acepta solicitudes.',
    unsentText: 'Ya no acepta solicitudes, así que la tuya no se envió.',
    unsentLetter: 'Tu carta, para que la guardes',
    otherJobs: 'Vacantes que siguen abiertas',
  },
  removed: {
    heading: 'Tu solicitud no se envió',
    text: 'Este empleo ya no está en Hirebell, así que nadie recibió tus datos y no los guardamos.',
  },
  reposted: {
    heading: 'Aún no se envía: este empleo se volvió a publicar',
    formatChange: (label) => `${label}: ahora`,
    formatPrevious: (value) => `(antes: ${value})`,
    notStated: 'sin especificar',
    text: 'Guardamos tus respuestas. Lee el anuncio nuevo y, si aún te interesa, vuelve a enviarlas.',
  },
};
