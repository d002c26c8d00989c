import { exceededQuotaSchema, type ExceededQuota } from '@hirebell/contracts/quotas';

import { DeviceStorageError } from '@/lib/offline/device-storage';

import { HttpRequestError } from './http-error';

/** Maps an error `code` of the API to the user's words. */
export type ErrorTexts = Record<string, string>;

const COMMON_ERROR_TEXTS: ErrorTexts = {
  network_error: 'We can’t reach Hirebell. Check your connection and try again.',
  timeout: 'That took too long. Please try again.',
  not_applied: 'That didn’t go through. Please try again.',
  outcome_unknown: 'We couldn’t find out if that went through. Please check before you try again.',
  rate_limited: 'That’s too many in a short time. Please wait a while and try again.',
  not_found: 'This isn’t available any more. It may have been deleted.',
  owner_required: 'Only the owner of the company can do this.',
  membership_required: 'You’re no longer on this team.',
  unauthenticated: 'Please sign in again.',
  payload_too_large: 'That’s too large to send. Make it smaller and try again.',
  company_suspended: 'Support has suspended your company. Contact support to restore it.',
  job_removed: 'Support removed this ad, so you can’t change it, post it again or message its applicants.',
  ad_needs_review: 'Some of the wording isn’t allowed in an ad.',
  link_expired: 'This link has expired. Go back and open it again.',
};

const QUOTA_TEXTS: Record<ExceededQuota['quota'], string> = {
  trial_posts: 'free posts',
  trial_posts_per_address: 'free posts from this network',
  invites: 'invites',
  first_messages: 'new conversations with people who didn’t come from a job board',
};

export function findExceededQuota(error: unknown): ExceededQuota | undefined {
  return error instanceof HttpRequestError ? exceededQuotaSchema.safeParse(error.details).data : undefined;
}

function formatExceededQuota({ quota, maxCount, liftedBy }: ExceededQuota): string {
  // Only messages can be sent by someone other than the owner.
  const emailText = quota === 'first_messages' ? 'the owner’s email' : 'your email';
  const remedy = liftedBy === 'email_verification' ? `Confirm ${emailText} to raise it` : 'Ask support to lift it';
  return `The limit is ${maxCount} ${QUOTA_TEXTS[quota]} a day. ${remedy}, or try again tomorrow.`;
}

/** Returns the sentence to show for an error. A feature passes the texts of its own codes. */
export function getErrorText(error: unknown, featureTexts: ErrorTexts = {}): string {
  if (error instanceof DeviceStorageError) return 'We can’t save to this device. Free up some storage and try again.';
  const exceededQuota = findExceededQuota(error);
  if (exceededQuota) return formatExceededQuota(exceededQuota);
  const text =
    error instanceof HttpRequestError &&
    (featureTexts[error.code] ?? COMMON_ERROR_TEXTS[error.code] ?? Object.values(error.fields)[0]);
  return text || 'Something went wrong on our side. Please try again.';
}
