import type * as english from '../en';

export const applicationPage: typeof english.applicationPage = {
  title: 'Tu solicitud',
  privateLink: 'Esta página es solo para ti. Cualquiera que tenga el enlace puede usarla, así que no lo compartas.',
  invalidLink: {
    heading: 'Este enlace ya no funciona',
    text: 'Usa el enlace del correo más reciente de la empresa. Si tampoco funciona, puede que la solicitud se haya eliminado o que el empleo se haya retirado.',
  },
  received: 'Recibida',
  jobStatus: 'Vacante',
  jobOpen: 'Abierta',
  jobClosed: 'Ya no recibe solicitudes',
  viewJob: 'Ver el anuncio',
  save: 'Guardar',
  none: 'Sin agregar',
  rateLimited: 'Son demasiados cambios por ahora, así que este no se guardó. Inténtalo más tarde.',
  serverError: 'Algo falló de nuestro lado. Inténtalo de nuevo en un momento.',
  phone: {
    heading: 'Cambiar tu teléfono',
    saved: 'Guardamos tu teléfono.',
  },
  resume: {
    heading: 'Actualizar tu currículum',
    saved: 'El equipo ya tiene tu nuevo currículum.',
  },
  certificate: {
    heading: 'Agregar un certificado',
    label: 'Certificado o licencia',
    hint: 'Por ejemplo, de manejo de alimentos',
    saved: 'El equipo ya tiene tu certificado.',
    formatLimit: (maxCount) => `Puedes agregar hasta ${maxCount} certificados.`,
  },
  message: {
    heading: 'Escribirle a la empresa',
    hint: 'La respuesta te llega por correo',
    label: 'Mensaje',
    send: 'Enviar mensaje',
    saved: 'Enviamos tu mensaje.',
  },
  withdrawal: {
    heading: 'Retirar tu solicitud',
    hint: 'Si ya no te interesa este empleo',
    text: 'Le avisaremos al equipo y, si tienes una entrevista, la cancelaremos.',
    confirm: 'Sí, retirarla',
    status: 'Retiraste esta solicitud',
    formatStatus: (date) => `Le avisamos al equipo el ${date}. ¿Cambiaste de opinión?`,
  },
  person: {
    heading: 'Otra persona envió una solicitud con este correo',
    formatText: (name) =>
      `El equipo puede leer cada solicitud, pero esta página es para una sola persona a la vez. Ahora es para ${name}. Si es correcto, no tienes que hacer nada.`,
    interviewWarning: 'Si cambias de persona, se cancela la entrevista.',
    formatSwitch: (name) => `Cambiar a ${name}`,
    saved: 'Ahora esta página es tuya y tiene un enlace nuevo.',
  },
  reinstatement: {
    confirm: 'Todavía me interesa',
    saved: 'El equipo vuelve a tener tu solicitud.',
  },
};
