import type * as english from '../en';

export const replies: typeof english.replies = {
  formatGreeting: (name) => `Hola, ${name}:`,
  formatThanks: (jobTitle, companyName) => `Gracias por postularte al puesto de ${jobTitle} en ${companyName}.`,
  availabilityQuestion: '¿Qué días y horarios puedes trabajar, y cuándo podrías empezar?',
  declineSentence: 'En esta ocasión decidimos continuar con otra persona.',
  declineWishes: 'Te agradecemos tu tiempo y te deseamos lo mejor en tu búsqueda.',
  formatNewRound: (jobTitle, companyName) =>
    `Hace un tiempo te postulaste en ${companyName} y nos gustó tu solicitud. Ahora tenemos una vacante de ${jobTitle}. ¿Todavía te interesa? Solo responde a este correo.`,
  closing: 'Gracias',
  declineClosing: 'Saludos cordiales',
  formatText: (name, senderName, jobTitle, companyName) =>
    `Hola, ${name}. Soy ${senderName}, de ${companyName}. Gracias por postularte${jobTitle && ` al puesto de ${jobTitle}`}.`,
  textQuestion: '¿Cuándo podemos hablar?',
};
