import type * as english from '../en';

export const jobReport: typeof english.jobReport = {
  heading: 'Reportar este empleo',
  text: 'Tu reporte llega al equipo de soporte de Hirebell. La empresa no lo ve.',
  reason: '¿Cuál es el problema?',
  reasons: {
    scam: 'Parece una estafa',
    impersonation: 'No es de esta empresa',
    discrimination: 'Es discriminatorio u ofensivo',
    inaccurate: 'Los datos son incorrectos',
    other: 'Otro motivo',
  },
  details: '¿Qué pasó?',
  email: 'Tu correo, por si tenemos preguntas',
  send: 'Enviar reporte',
  back: 'Volver al empleo',
  reasonRequired: 'Elige cuál es el problema.',
  formatDetailsTooLong: (maxLength) => `Usa como máximo ${maxLength} caracteres.`,
  emailInvalid: 'Revisa este correo o deja el campo vacío.',
  rateLimited: 'Hoy no podemos recibir más reportes aquí. Envía el tuyo a',
  sent: {
    heading: 'Gracias por avisarnos',
    text: 'Nuestro equipo revisará este empleo. Nunca envíes dinero, datos bancarios ni números de identificación para postularte.',
  },
};
