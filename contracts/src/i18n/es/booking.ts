import type * as english from '../en';

export const booking: typeof english.booking = {
  title: 'Tu entrevista',
  pickTime: 'Elige un horario',
  invitation: 'Te invitaron a una entrevista.',
  rebook: 'Todavía puedes elegir otro horario.',
  formatTimeZone: (zoneName) => `Zona horaria: ${zoneName}`,
  confirm: 'Reservar este horario',
  addToCalendar: 'Agregar al calendario',
  change: 'Cambiar el horario',
  cancel: 'Cancelar la entrevista',
  cancelText: 'Le avisaremos al equipo y liberaremos tu horario. Tu solicitud se conserva.',
  confirmCancel: 'Sí, cancelarla',
  noTimes: 'No hay horarios disponibles. Puedes escribirle a la empresa para preguntar por otro.',
  noInterview: 'Por ahora no hay ninguna entrevista para reservar.',
  timeRequired: 'Primero elige un horario.',
  timeTaken: 'Alguien más acaba de reservar ese horario.',
  timeUnavailable: 'Ese horario ya no está disponible.',
};
