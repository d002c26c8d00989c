import type * as english from '../en';

export const applyForm: typeof english.applyForm = {
  heading: 'Postúlate a este empleo',
  subheading: 'Toma un minuto y no necesitas cuenta.',
  name: 'Nombre',
  email: 'Correo electrónico',
  phone: 'Teléfono',
  resume: 'Currículum',
  coverLetter: 'Carta de presentación',
  optional: '(opcional)',
  yes: 'Sí',
  no: 'No',
  honeypot: 'Deja este campo vacío',
  fileHint: 'PDF, Word o una foto, de hasta 10 MB.',
  formatAttachment: (fileName) => `Adjuntar ${fileName}`,
  pendingFileHint: 'Guardamos tu archivo. Elige otro solo si quieres reemplazarlo.',
  send: 'Enviar solicitud',
  sending: 'Enviando…',
  notSent: 'Aún no se envía',
  answersKept: 'Guardamos tus respuestas.',
  checkFields: 'Guardamos tus respuestas. Revisa lo siguiente:',
  rateLimited:
    'Llegaron demasiadas solicitudes desde tu red. Guardamos tus respuestas: inténtalo en una hora o con datos móviles.',
  serverError: 'Algo falló de nuestro lado. Guardamos tus respuestas: vuelve a enviarlas en un momento.',
  failure: {
    heading: 'No pudimos enviarla',
    text: 'Revisa tu conexión y vuelve a enviarla. Tus respuestas siguen aquí.',
  },
  timeout: {
    heading: 'No recibimos respuesta',
    text: 'Puede que no haya llegado. Vuelve a enviarla: no aparecerás dos veces.',
  },
  resumeQuestion: {
    heading: '¿Enviar sin tu currículum?',
    replace: 'Elegir un archivo',
    omit: 'Enviar sin currículum',
  },
  recipient: 'Tu solicitud solo llega al equipo de contratación de',
  privacy: {
    heading: 'Aviso de privacidad',
    text: 'Hirebell guarda lo que envías en nombre de esta empresa, que lo usa para evaluar tu solicitud y comunicarse contigo. Se conserva hasta que la empresa lo borre o cierre su cuenta. Estas páginas no usan cookies.',
    contact: 'Para pedir una copia de tus datos, corregirlos o borrarlos, comunícate con la empresa o con',
  },
};
