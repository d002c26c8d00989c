import { removeQuotedHistory } from '@hirebell/server/modules/messages/quoted-history';
import { expect, test } from 'vitest';

const SENDER = 'Maya at Larkspur <larkspur+a1b2c3d4e5f6g7h8j9k0m1n2@mail.example.com>';
const ATTRIBUTION = `On Mon, Jan 4, 2027 at 9:12 AM ${SENDER} wrote:`;
const QUOTE = '> Can you come in?\n>\n> Maya';

const HISTORIES = [
  `On January 4, 2027, Maya wrote:\n${QUOTE}`,
  `---- On Mon, 04 Jan 2027 09:12:03 -0700 ${SENDER} wrote ----\n\nCan you come in?`,
  `${ATTRIBUTION}\n\n${QUOTE}`,
  `${ATTRIBUTION} Can you come in?\n\nMaya`,
  `${ATTRIBUTION}Can you come in?Maya`,
  `${ATTRIBUTION} ${QUOTE}`,
  `${ATTRIBUTION.replace(' wrote', '\nwrote')} Can you come in?`,
  `> On Jan 4, 2027, at 09:12, ${SENDER} wrote: Can you come in?\n> Maya`,
  `On Jan 4, 2027, at 9:12 AM, Maya at Larkspur wrote: Can you come in?`,
  `On 1/4/27 9:12 AM, Maya wrote: ${QUOTE}`,
  `El lun, 4 ene 2027 a las 9:12, Maya (<larkspur@mail.example.com>) escribió: Can you come in?`,
  `${ATTRIBUTION.replace('<', '<\n')}\n\n${QUOTE}`,
  `${ATTRIBUTION.replace(' wrote', '\nwrote')}\n${QUOTE}`,
  `${ATTRIBUTION.replace('> wrote', '\n> wrote')}\n${QUOTE}`,
  `> On Jan 4, 2027, at 09:12, ${SENDER} wrote:\n>\n${QUOTE}`,
  `On 1/4/27 9:12 AM, Maya wrote:\n${QUOTE}`,
  `On Monday, January 4, 2027, ${SENDER} wrote:\n${QUOTE}`,
  `    On Monday, January 4, 2027 at 09:12:03 AM MST, ${SENDER} wrote:  \n\n Can you come in?`,
  `El lun, 4 ene 2027 a las 9:12, Maya (<\nlarkspur@mail.example.com>) escribió:\n\n${QUOTE}`,
  `Le lun. 4 janv. 2027 à 09:12, ${SENDER} a\nécrit :\n\n${QUOTE}`,
  `Am 04.01.2027 um 09:12 schrieb ${SENDER}:\n\n${QUOTE}`,
  `пн, 4 янв. 2027 г. в 09:12, ${SENDER}:\n\n${QUOTE}`,
  `Vào Th 2, 4 thg 1, 2027 vào lúc 09:12 ${SENDER} đã viết:\n\n${QUOTE}`,
  `${SENDER} 于2027年1月4日周一 09:12写道：\n\n${QUOTE}`,
  `${SENDER} schrieb am Mo., 4. Jan. 2027, 09:12:\n\n${QUOTE}`,
  `${SENDER} 於 2027年1月4日 週一 上午9:12寫道：\n\n${QUOTE}`,
  `пн, 4 січ. 2027 р. о 09:12 ${SENDER.replace('<', '<\n')} пише:\n\n${QUOTE}`,
  `${SENDER}, 4 Oca 2027 Pzt, 09:12\ntarihinde şunu yazdı:\n\n${QUOTE}`,
  `\u202bفي الاثنين، 4 يناير 2027 في 9:12 ص تمت كتابة ما يلي بواسطة \u202a${SENDER}\u202c:\u202c\n\n${QUOTE}`,
  `________________________________\nKimden: ${SENDER}\nGönderildi: 4 Ocak 2027 09:12\nKime: Sam\n\nCan you come in?`,
  `________________________________\nFrom: ${SENDER}\nSent: Monday\nTo: Sam\nSubject: Your application\n\nCan you come in?`,
  `-------- Original message --------\nFrom: ${SENDER}\n\nCan you come in?`,
  `${QUOTE}\n> Reply to this email to answer. Larkspur sent it\n> with Hirebell.`,
];

const OWN_TEXTS = [
  'On Tuesday I can come at 3.',
  'On Tuesday, I can come at 3:30.',
  'On Monday, I sent you my résumé.\nDid it arrive?',
  'On Jan 12, 2027 at 3:30 I am free.',
  'On Jan 12, 2027 I can do:\n9:00\n11:30',
  '1/12/2027 @ 3pm works for me.',
  'My hours:\nDate: Tuesday\nFrom: 9am\nTo: 5pm',
  'I taught at a school.\nFrom: 2019\nTo: 2023\nSubject: Math',
  'My experience:\n> 5 years behind a bar\n> 2 years as a shift lead',
  'I wrote to larkspur+a1b2c3d4e5f6g7h8j9k0m1n2@mail.example.com as you asked.',
  'My manager wrote:\n\nSam is always on time.',
  'On Jan 4, 2027 at 9:12 you wrote: come at 3. That works.',
  'My manager <lee@example.com> wrote: Sam is always on time.',
  'Thanks!\n\n-- \nSam\n303 555 0142',
];

test.each(HISTORIES)('hides the history %j and keeps every text above it', (history) => {
  for (const ownText of OWN_TEXTS) expect(removeQuotedHistory(`${ownText}\n\n${history}`)).toBe(ownText);
});

test.each(OWN_TEXTS)('keeps %j alone and directly above an attribution', (ownText) => {
  expect(removeQuotedHistory(ownText)).toBe(ownText);
  expect(removeQuotedHistory(`${ownText}\n${ATTRIBUTION}\n${QUOTE}`)).toBe(ownText);
});

test('keeps text below the quote', () => {
  expect(removeQuotedHistory(`Hi,\n\n${ATTRIBUTION}\n${QUOTE}\nYes, on Friday.`)).toBe('Hi,\n\nYes, on Friday.');
});

test('keeps answers between quotes with their questions', () => {
  const answers = '> Which days?\nWeekends.\n> From when?\nMarch.';
  expect(removeQuotedHistory(`${ATTRIBUTION}\n${answers}\n> Thanks, Maya`)).toBe(answers);
  expect(removeQuotedHistory(`${ATTRIBUTION}\n${answers}`)).toBe(answers);
});

test.each(['Yes.', 'On Tuesday I can.', 'On Jan 12, 2027 I can.', '3pm works.'])(
  'keeps %j on the line of an attribution',
  (ownText) => {
    expect(removeQuotedHistory(`${ownText} ${ATTRIBUTION}\n${QUOTE}`)).toBe(ownText);
  },
);

test('keeps a forwarded email', () => {
  const text =
    'My reference:\n\n---------- Forwarded message ---------\nFrom: a@example.com\nDate: Monday\nSubject: Sam\n\nHire Sam.';
  expect(removeQuotedHistory(text)).toBe(text);
});

test('hides the history of a reply that has lost all of its line breaks', () => {
  expect(removeQuotedHistory(`Yes.Sent from my iPhone${ATTRIBUTION}Can you come in?`)).toBe('Yes.Sent from my iPhone');
  expect(removeQuotedHistory(`Yes. ${ATTRIBUTION} Can you come in?`)).toBe('Yes.');
});

test('keeps text below a quote that starts on the line of its attribution', () => {
  expect(removeQuotedHistory(`Hi,\n\n${ATTRIBUTION} Hi Sam,\n${QUOTE}\nYes.`)).toBe('Hi,\n\nYes.');
});
