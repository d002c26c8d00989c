import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { jobSchema } from './jobs';
import { nearbyPaySchema } from './nearby-pay';
import { formatCount } from './text';

/** In ascending order. A job is healthy with `minApplicantCount` applicants once `day` days have passed. */
export const PERFORMANCE_CHECKPOINTS = [
  { day: 3, minApplicantCount: 1 },
  { day: 7, minApplicantCount: 3 },
  { day: 14, minApplicantCount: 5 },
];
/** With this many page views for each application, the missing one included, the ad is seen but does not convince. */
const MAX_VIEWS_PER_APPLICANT = 20;
const PAY_TEXT_PATTERN = /\p{Sc} ?\d|\d ?\p{Sc}|^pay:/imu;

const recommendationSchema = z.enum([
  'retry_boards',
  'improve_text',
  'add_pay',
  'add_benefits',
  'replace_job',
  'share_job',
  'contact_support',
]);
export type Recommendation = z.output<typeof recommendationSchema>;

const performanceAlertSchema = jobSchema.pick({ payMin: true, payMax: true, payPeriod: true, currency: true }).extend({
  checkpointDay: z.number(),
  elapsedDays: z.number(),
  recommendation: recommendationSchema,
  applicantCount: z.number(),
  pageViewCount: z.number(),
  liveBoardCount: z.number(),
  failedBoardCount: z.number(),
  nearbyPay: nearbyPaySchema.nullable(),
});
export type PerformanceAlert = z.output<typeof performanceAlertSchema>;

/** `alert` is null for a job that is healthy or not live, and from a dismissal until the next checkpoint. */
export const performanceAlertResponseSchema = z.object({ alert: performanceAlertSchema.nullable() });

/** With `checkpointDay`, a dismissal that was queued offline leaves a later alert alone. */
export const alertDismissalQuerySchema = z.object({ checkpointDay: z.coerce.number().optional() });

export interface JobProgress {
  postedAt: Date;
  applicantCount: number;
  /** Whether the job has as many hires as openings. */
  isFilled: boolean;
  /** The latest edit of the title or description since the job was posted. */
  editedAt: Date | null;
}

export interface JobPerformance
  extends JobProgress, Omit<PerformanceAlert, 'checkpointDay' | 'elapsedDays' | 'recommendation'> {
  description: string;
  /** Those of the job's earlier checkpoints. */
  earlierRecommendations: Recommendation[];
}

/** Returns the latest checkpoint that a live job has reached, or null if the job meets it. */
export function findMissedCheckpoint({ postedAt, applicantCount, isFilled, editedAt }: JobProgress, now: Date) {
  const countDaysUntil = (time: Date) => Math.floor((time.getTime() - postedAt.getTime()) / millisecondsInDay);
  const elapsedDays = countDaysUntil(now);
  const checkpoint = PERFORMANCE_CHECKPOINTS.findLast(({ day }) => day <= elapsedDays);
  if (!checkpoint || isFilled || applicantCount >= checkpoint.minApplicantCount) return null;
  const isEditedSince = editedAt !== null && countDaysUntil(editedAt) >= checkpoint.day;
  return { checkpointDay: checkpoint.day, elapsedDays, isEditedSince };
}

/** Lists what the evidence supports, in order of preference: free steps precede the one that costs money. */
function listRecommendations(job: JobPerformance): Recommendation[] {
  const highestPay = job.payMax ?? job.payMin;
  const isPayLow = highestPay !== null && job.nearbyPay !== null && highestPay < job.nearbyPay.payMin;
  const conditions: Record<Recommendation, boolean> = {
    retry_boards: job.failedBoardCount > 0,
    improve_text: job.pageViewCount >= MAX_VIEWS_PER_APPLICANT * (job.applicantCount + 1),
    add_pay: highestPay === null && !PAY_TEXT_PATTERN.test(job.description),
    add_benefits: isPayLow,
    replace_job: highestPay === null || isPayLow,
    share_job: true,
    contact_support: true,
  };
  return recommendationSchema.options.filter((recommendation) => conditions[recommendation]);
}

/** Returns the alert for a live job, with the first recommendation that it has not already been given or followed. */
export function evaluateJobPerformance(job: JobPerformance, now: Date): PerformanceAlert | null {
  const checkpoint = findMissedCheckpoint(job, now);
  if (!checkpoint) return null;

  const untried = listRecommendations(job).filter((candidate) => !job.earlierRecommendations.includes(candidate));
  const followed =
    checkpoint.isEditedSince && untried.find((candidate) => ['improve_text', 'add_benefits'].includes(candidate));
  const recommendation = untried.find((candidate) => candidate !== followed) ?? 'contact_support';
  return performanceAlertSchema.parse({ ...job, ...checkpoint, recommendation });
}

/** Formats as "No applicants after 3 days". */
export function formatAlertHeading({
  applicantCount,
  elapsedDays,
}: Pick<PerformanceAlert, 'applicantCount' | 'elapsedDays'>): string {
  const applicants = applicantCount === 0 ? 'No applicants' : `Only ${formatCount(applicantCount, 'applicant')}`;
  return `${applicants} after ${formatCount(elapsedDays, 'day')}`;
}
