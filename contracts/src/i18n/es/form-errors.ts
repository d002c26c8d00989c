import type * as english from '../en';

export const formErrors: typeof english.formErrors = {
  nameRequired: 'Escribe tu nombre.',
  emailRequired: 'Escribe tu correo electrónico.',
  emailTooLong: 'Ese correo es demasiado largo.',
  emailInvalid: 'Escribe un correo como nombre@example.com.',
  choiceRequired: 'Elige una respuesta.',
  choiceInvalid: 'Elige una de las respuestas.',
  answerRequired: 'Responde esta pregunta.',
  formatTooLong: (maxLength, excessLength) => `Usa ${maxLength} caracteres como máximo. Tienes ${excessLength} de más.`,
  phoneInvalid: 'Escribe un teléfono con su código de área.',
  messageRequired: 'Escribe un mensaje.',
  fileRequired: 'Primero elige un archivo.',
  fileTooLarge: 'Ese archivo pesa más de 10 MB. Elige uno más pequeño.',
  fileEmpty: 'Ese archivo está vacío. Elígelo de nuevo o elige otro.',
  fileUnreadable: 'No podemos leer ese archivo. Elígelo de nuevo.',
  fileLost: 'Vuelve a elegir tu archivo.',
  fileExpired: 'Guardamos un archivo sin enviar solo por un día. Elígelo de nuevo.',
  tooManyFiles: 'Hoy llegaron demasiados archivos desde tu red. Usa datos móviles o envía la solicitud sin archivo.',
};
