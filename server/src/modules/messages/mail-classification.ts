import type { ParsedMail } from 'mailparser';

export type MailClassification =
  | { type: 'reply' | 'auto_reply' | 'delivery_report' }
  /** A delay, or a hand-off to a server that sends no reports. */
  | { type: 'progress_report' }
  | { type: 'bounce'; diagnostic: string };

const MAX_REPORT_LENGTH = 10_000;

const DELIVERY_STATUS_TYPE = /^message\/(?:global-)?delivery-status$/;
const READ_RECEIPT_TYPE = /^message\/(?:global-)?disposition-notification$/;
const MAIL_SYSTEM_SENDER = /\bmailer[-_ ]?daemon\b|(?:^|<)postmaster@|\bmail delivery (?:sub)?system\b/i;
// Subjects are anchored, because they go on to repeat ours, which contains a job title.
const REPORT_SUBJECT =
  /^(?:undeliver(?:able|ed)|returned mail|failure notice|(?:mail |message )?delivery (?:status|fail|delay|notification)|warning: |delayed mail)/i;
const DELAY_SUBJECT = /^(?:warning: |delayed mail|(?:mail |message )?delivery (?:status notification.*)?delay)/i;
const DELAY_TEXT =
  /warning (?:message )?only|has not yet been delivered|only a temporary failure|(?:do not|no) need to resend/i;
const RETURNED_COPY_START = /^(?:-{2,}.{0,80}(?:copy of|original|returned)|Received: |Return-Path: )/im;
const AUTO_REPLY_SUBJECT =
  /^(?:auto(?:matic|mated)?[ -]?(?:reply|respons)|auto: |out of (?:the )?office|réponse automatique|respuesta automática|resposta automática|risposta automatica|automatische antwort)/i;

function getHeaderText({ headers }: ParsedMail, name: string): string {
  const [value] = [headers.get(name)].flat();
  return typeof value === 'string' ? value : '';
}

/** RFC 3464. Returns undefined when `report` has no standard Action field. */
function classifyDeliveryStatus(report: string): MailClassification | undefined {
  if (/^Action:\s*fail/im.test(report)) {
    const fields = report.match(/^(?:Status|Diagnostic-Code):.*(?:\r?\n[ \t].*)*/gim) ?? [];
    return { type: 'bounce', diagnostic: fields.join('\n') };
  }
  if (/^Action:\s*delivered/im.test(report)) return { type: 'delivery_report' };
  return /^Action:\s*(?:delayed|relayed|expanded|deliverable)/im.test(report) ? { type: 'progress_report' } : undefined;
}

/** RFC 3834, and the headers and subjects of responders that do not follow it. */
function isAutoReply(mail: ParsedMail): boolean {
  return (
    /^auto-/i.test(getHeaderText(mail, 'auto-submitted')) ||
    /^auto[_-]?reply/i.test(getHeaderText(mail, 'precedence')) ||
    mail.headers.has('x-autoreply') ||
    mail.headers.has('x-autorespond') ||
    AUTO_REPLY_SUBJECT.test(mail.subject ?? '')
  );
}

/** Reports are recognized first, because many of them also carry the headers of an auto-reply. */
export function classifyMail(mail: ParsedMail, text: string, hasNullSender: boolean): MailClassification {
  const statusPart = mail.attachments.find((part) => DELIVERY_STATUS_TYPE.test(part.contentType));
  const report = statusPart && classifyDeliveryStatus(statusPart.content.toString('utf8', 0, MAX_REPORT_LENGTH));
  if (report) return report;
  if (mail.attachments.some((part) => READ_RECEIPT_TYPE.test(part.contentType))) return { type: 'delivery_report' };

  const subject = mail.subject ?? '';
  const isFromMailSystem = MAIL_SYSTEM_SENDER.test(mail.from?.text ?? '');
  const hasReplySubject = /^re:/i.test(subject) || AUTO_REPLY_SUBJECT.test(subject);
  if (statusPart || (isFromMailSystem && !hasReplySubject) || (hasNullSender && REPORT_SUBJECT.test(subject))) {
    const [diagnostic = ''] = text.slice(0, MAX_REPORT_LENGTH).split(RETURNED_COPY_START);
    const isDelay = DELAY_SUBJECT.test(subject) || DELAY_TEXT.test(diagnostic);
    return isDelay ? { type: 'progress_report' } : { type: 'bounce', diagnostic };
  }
  return { type: hasNullSender || isAutoReply(mail) ? 'auto_reply' : 'reply' };
}
