import type * as english from '../en';

export const mail: typeof english.mail = {
  job: 'Puesto',
  location: 'Lugar',
  viewApplication: 'Ver tu solicitud',
  message: {
    subjectPrefix: 'Tu solicitud',
    footerPrefix: 'Para contestar, responde a este mismo correo.',
    footerSuffix: 'lo envió con Hirebell.',
    formatSender: (senderName, companyName) => `${senderName} de ${companyName}`,
  },
  confirmation: {
    formatSubject: (jobTitle, companyName) => `Tu solicitud para ${jobTitle} en ${companyName}`,
    heading: 'Solicitud recibida',
    formatText: (companyName) =>
      `${companyName} ya tiene tu solicitud. Si el equipo quiere hablar contigo, te escribirá o te llamará.`,
    footnote:
      'Si no enviaste esta solicitud o quieres que borremos tus datos, responde a este correo para comunicarte con el soporte de Hirebell.',
  },
};
