import { createPhoneUpdateSchema } from '@hirebell/contracts/applications';
import { MAX_CERTIFICATE_COUNT } from '@hirebell/contracts/candidate-changes';
import { startTimeSchema } from '@hirebell/contracts/interviews';
import { createMessageBodySchema } from '@hirebell/contracts/messages';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { runTransaction } from '../../platform/database/transaction';
import { createValidationError, HttpError, parseInput } from '../../platform/http/http-error';
import { enforceRateLimit, type RateLimit } from '../../platform/http/rate-limit';
import { addCertificate, changePhone, replaceResume, saveLanguage, setWithdrawal, switchPerson } from '../applicants';
import {
  consumeFileAllowance,
  createConfirmationMail,
  getPublicJob,
  SUBMISSION_LIMIT,
  type ApplicationRequest,
  type PageContext,
} from '../careers';
import { signalChange } from '../changes';
import type { NamedFile } from '../documents';
import { bookInterview, cancelBooking } from '../interviews';
import { receivePageMessage } from '../messages';
import type { LinkedApplication } from './application-rows';

/** Bookings have a limit of their own. */
export const CHANGE_LIMIT: RateLimit = {
  name: 'application_page.changes_per_applicant',
  maxCount: 30,
  windowMs: millisecondsInDay,
};

/** Also the last segment of each form's action. */
export const formNameSchema = z.enum([
  'interview',
  'cancellation',
  'phone',
  'resume',
  'certificate',
  'message',
  'withdrawal',
  'reinstatement',
  'person',
]);
export type FormName = z.output<typeof formNameSchema>;

type PostedForm = ApplicationRequest & { ipAddress: string };
type FormHandler = (context: PageContext, application: LinkedApplication, form: PostedForm) => Promise<void>;

export function isBookingForm(formName: FormName): boolean {
  return formName === 'interview' || formName === 'cancellation';
}

async function acceptUpload(
  context: PageContext,
  { upload, isUploadTooLarge, uploadFailure, ipAddress }: PostedForm,
): Promise<NamedFile> {
  const { formErrors } = context.texts;
  if (uploadFailure) throw uploadFailure.error;
  if (isUploadTooLarge) throw new HttpError(413, 'payload_too_large', 'file exceeds MAX_RESUME_BYTES');
  if (!upload?.content.length)
    throw createValidationError({ file: upload ? formErrors.fileEmpty : formErrors.fileRequired });
  if (!(await consumeFileAllowance(context, ipAddress, upload)))
    throw new HttpError(429, 'rate_limited', 'file exceeds the daily allowance of this IP address');
  return upload;
}

const FORM_HANDLERS: Record<FormName, FormHandler> = {
  interview(context, application, { values }) {
    const { data: startTime } = startTimeSchema.safeParse(values.startTime);
    if (!startTime) throw createValidationError({ startTime: context.texts.booking.timeRequired });
    return bookInterview(context, application, new Date(startTime));
  },
  cancellation: cancelBooking,
  phone(context, application, { values }) {
    const { phone } = parseInput(createPhoneUpdateSchema(context.texts.formErrors), values);
    return changePhone(context, application, phone);
  },
  resume: async (context, application, form) => replaceResume(context, application, await acceptUpload(context, form)),
  certificate: async (context, application, form) =>
    addCertificate(context, application, await acceptUpload(context, form)),
  message(context, application, { values }) {
    const { body } = parseInput(z.object({ body: createMessageBodySchema(context.texts.formErrors) }), values);
    return receivePageMessage(context, application, { body, formId: values.formId });
  },
  withdrawal: (context, application) =>
    runTransaction(context, async (transaction) => {
      await setWithdrawal(transaction, application, true);
      await cancelBooking(transaction, application);
    }),
  reinstatement: (context, application) => setWithdrawal(context, application, false),
  async person(context, application, { values, ipAddress }) {
    const { submissionId } = parseInput(z.object({ submissionId: z.coerce.number().int() }), values);
    const { email, jobId } = application;
    // The switch revokes this page's link, so the mail carries the new one.
    const mail = email && createConfirmationMail(context, await getPublicJob(context, jobId), email);
    const confirmation = mail ? { mail, ipAddress } : undefined;
    await switchPerson(context, application, submissionId, { language: context.language, confirmation });
  },
};

export async function submitForm(
  context: PageContext,
  application: LinkedApplication,
  formName: FormName,
  form: PostedForm,
): Promise<void> {
  const { applicantId, companyId, scope, language } = application;
  await enforceRateLimit(context, SUBMISSION_LIMIT, form.ipAddress);
  if (!isBookingForm(formName)) await enforceRateLimit(context, CHANGE_LIMIT, applicantId);
  // First, so that a mail about this form is in its language.
  if (scope === 'full' && language !== context.language) await saveLanguage(context, applicantId, context.language);
  await FORM_HANDLERS[formName](context, application, form);
  signalChange(context, { companyId });
}

export function describeFailure({ texts }: PageContext, { code, options }: HttpError): string {
  const { applicationPage, booking, formErrors } = texts;
  const textsByCode: Record<string, string> = {
    time_taken: booking.timeTaken,
    time_passed: booking.timeUnavailable,
    time_not_offered: booking.timeUnavailable,
    certificate_limit: applicationPage.certificate.formatLimit(MAX_CERTIFICATE_COUNT),
    payload_too_large: formErrors.fileTooLarge,
    rate_limited: applicationPage.rateLimited,
  };
  return Object.values(options.fields ?? {})[0] ?? textsByCode[code] ?? applicationPage.serverError;
}
