import type { PushData } from '@hirebell/contracts/notifications';
import type { Href } from 'expo-router';

/** Returns the screen that a tap on the notification opens. */
export function getPushHref({ type, jobId, applicantId }: PushData): Href {
  switch (type) {
    case 'new_applicant':
    case 'interview_changed':
    case 'applicant_withdrawn':
      return applicantId ? `/applicants/${applicantId}` : `/jobs/${jobId}/applicants`;
    case 'new_message':
      return applicantId ? `/applicants/${applicantId}/conversation` : '/inbox';
    case 'publish_request':
      return `/jobs/${jobId}/edit`;
    case 'payment_pending':
      return `/jobs/${jobId}/published`;
    case 'payment_failed':
      return `/jobs/${jobId}/checkout`;
    case 'refund':
      return '/billing';
    case 'payment_succeeded':
    case 'expiry_reminder':
    case 'job_expired':
    case 'repost_cancelled':
    case 'performance_alert':
      return `/jobs/${jobId}`;
  }
}
