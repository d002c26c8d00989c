import type * as english from '../en';

export const interviews: typeof english.interviews = {
  formatInvitation: (firstName, jobTitle) =>
    `Hola, ${firstName}:\n\nNos gustaría entrevistarte para el puesto de ${jobTitle}. Elige un horario en el enlace de abajo. Si ninguno te sirve, responde a este correo.`,
  formatTextInvitation: (url) => `Nos gustaría entrevistarte. Elige un horario aquí: ${url}`,
  headings: {
    booked: 'Tu entrevista está confirmada',
    changed: 'Tu entrevista cambió',
    canceled: 'Tu entrevista se canceló',
    reminder: 'Recordatorio: se acerca tu entrevista',
  },
  formatEventTitle: (jobTitle, companyName) => `Entrevista para ${jobTitle} en ${companyName}`,
  calendarHint: 'Abre el archivo adjunto para actualizar tu calendario.',
  time: 'Cuándo',
  formatTime: (day, time) => `${day}, ${time}`,
  duration: 'Duración',
  formatDuration: (minuteCount) => `${minuteCount} minutos`,
  location: 'Dónde',
  changeOrCancel: 'Cambiar o cancelar',
  formatFootnote: (companyName) => `Responde a este correo para comunicarte con ${companyName}.`,
};
