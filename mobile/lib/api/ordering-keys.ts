// The ordering keys that writes of several types share. Queued writes store them.

export function getJobOrderingKey({ jobId }: { jobId: string }): string {
  return `job:${jobId}`;
}

/** Of every write that can change a stage. */
export function getStageOrderingKey({ jobId }: { jobId: string }): string {
  return `applicant-stages:${jobId}`;
}

/** Of every write that emails the applicant, or that decides whether and where an email goes. */
export function getConversationOrderingKey({ applicantId }: { applicantId: string }): string {
  return `messages:${applicantId}`;
}
