import { randomUUID } from 'node:crypto';

import { formatDate } from '@hirebell/contracts/dates';

import { parseJsonColumn } from '../../platform/database/columns';
import { listCertificates, listOtherPeople } from '../applicants';
import {
  createCompanyCard,
  findLiveJobPath,
  localizeUrl,
  renderPage,
  type FormValues,
  type PageContext,
} from '../careers';
import type { LinkedApplication } from './application-rows';
import { createBookingView } from './booking-view';
import { isBookingForm, type FormName } from './page-forms';

interface FormOutcome {
  savedFormName?: FormName;
  rejection?: { formName: FormName; text: string; values: FormValues };
}

/** What a booking-only link does not show. */
async function createDetailsView(context: PageContext, application: LinkedApplication) {
  const { applicantId, jobId, name, formattedPhone, resume, appliedAt, withdrawnAt, timeZone } = application;
  const [liveJobPath, certificates, otherPeople] = await Promise.all([
    findLiveJobPath(context, jobId),
    listCertificates(context, applicantId),
    listOtherPeople(context, { id: applicantId, name }),
  ]);
  return {
    name,
    otherPeople,
    liveJobPath,
    phone: formattedPhone,
    resumeName: resume && parseJsonColumn(resume).fileName,
    certificateNames: certificates.map(({ fileName }) => fileName),
    appliedDate: formatDate(appliedAt, timeZone, 'date', context.language),
    withdrawnDate: withdrawnAt && formatDate(withdrawnAt, timeZone, 'date', context.language),
    formId: randomUUID(),
  };
}

export async function renderApplicationPage(
  context: PageContext,
  application: LinkedApplication,
  outcome: FormOutcome,
): Promise<string> {
  const { settings, texts } = context;
  const { token, scope, jobTitle, withdrawnAt } = application;
  const [booking, details] = await Promise.all([
    createBookingView(context, application),
    scope === 'full' ? createDetailsView(context, application) : undefined,
  ]);
  const rejectedFormName = outcome.rejection?.formName;
  return renderPage(
    context,
    'application',
    { title: details ? texts.applicationPage.title : texts.booking.title },
    {
      ...outcome,
      // The form of any other error is no longer on the page, or is at its top.
      isErrorInForm:
        rejectedFormName &&
        !isBookingForm(rejectedFormName) &&
        rejectedFormName !== 'person' &&
        (withdrawnAt ? rejectedFormName === 'message' : rejectedFormName !== 'reinstatement'),
      jobTitle,
      company: createCompanyCard(settings, application),
      booking,
      details,
      getActionUrl: (segment: string) => localizeUrl(context, `/applications/${token}/${segment}`),
    },
  );
}
