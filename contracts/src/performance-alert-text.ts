// The words of a PerformanceAlert, for the app, the push and the email. Every number in them is one of the alert's.

import { formatPayRange } from './money';
import type { PerformanceAlert } from './performance-alerts';
import { getShareAdvice } from './share-advice';
import { formatCount } from './text';

function describePay(alert: PerformanceAlert): string {
  const pay = formatPayRange(alert);
  const { nearbyPay } = alert;
  if (!pay || !nearbyPay) return 'Your ad’s pay field is empty, so boards list it without pay.';
  return `Your pay: ${pay}. Usual among ${nearbyPay.companyCount} businesses hiring nearby: ${formatPayRange(nearbyPay)}.`;
}

function describeReach({ liveBoardCount, pageViewCount }: PerformanceAlert): string {
  const views = pageViewCount === 0 ? 'no views yet' : formatCount(pageViewCount, 'view');
  return `Your ad is live on ${formatCount(liveBoardCount, 'board')}, and its Hirebell page has had ${views}.`;
}

export function describeAlert(alert: PerformanceAlert, jobTitle: string): { evidence: string; advice: string } {
  switch (alert.recommendation) {
    case 'retry_boards':
      return {
        evidence: `Your ad failed on ${formatCount(alert.failedBoardCount, 'board')}, and is live on ${alert.liveBoardCount}.`,
        advice: 'Sending it again is free.',
      };
    case 'improve_text':
      return {
        evidence: `Its page has had ${formatCount(alert.pageViewCount, 'view')}, so people are finding it.`,
        advice: 'Use the title they’d search for, and start with the hours and why it’s a good job. Editing is free.',
      };
    case 'add_pay':
      return { evidence: 'Your ad doesn’t say what the job pays.', advice: 'Adding it to the description is free.' };
    case 'add_benefits':
      return {
        evidence: describePay(alert),
        advice: 'Say what else you offer, such as tips, raises or steady hours. Editing the description is free.',
      };
    case 'replace_job':
      return {
        evidence: describePay(alert),
        advice: 'Pay is locked on a live ad. If editing isn’t enough, replace it with a copy that you can change.',
      };
    case 'share_job':
      return { evidence: describeReach(alert), advice: getShareAdvice(jobTitle) };
    case 'contact_support':
      return { evidence: describeReach(alert), advice: 'We can look it over with you, for free.' };
  }
}
