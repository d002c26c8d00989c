export const formErrors = {
  nameRequired: 'Enter a name.',
  emailRequired: 'Enter an email address.',
  emailTooLong: 'That email address is too long.',
  emailInvalid: 'Enter an email address like name@example.com.',
  choiceRequired: 'Choose an answer.',
  choiceInvalid: 'Choose one of the answers.',
  answerRequired: 'Answer this question.',
  formatTooLong: (maxLength: string, excessLength: string) =>
    `Use at most ${maxLength} characters. That’s ${excessLength} too many.`,
  fileTooLarge: 'That file is over 10 MB. Choose a smaller one.',
  fileEmpty: 'That file is empty. Choose it again, or choose another.',
  fileUnreadable: 'We can’t read that file. Choose it again.',
  fileLost: 'Choose your file again.',
  fileExpired: 'We keep an unsent file for one day. Choose it again.',
  tooManyFiles: 'Too many files came from your network today. Use mobile data, or send without one.',
};
