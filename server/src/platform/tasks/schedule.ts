import { Cron } from 'croner';

import type { Context } from '../context';

/** Runs at start-up and on its cron pattern, on every instance, so it must be idempotent and safe to run concurrently. */
export interface ScheduledJob {
  name: string;
  cronPattern: string;
  run(context: Context): Promise<void>;
}

export class Scheduler {
  private cronJobs: Cron[] = [];
  private readonly activeRuns = new Set<Promise<void>>();

  constructor(
    private readonly context: Context,
    private readonly jobs: ScheduledJob[],
  ) {}

  start(): void {
    this.cronJobs = this.jobs.map(
      (job) => new Cron(job.cronPattern, { protect: true }, () => this.runInBackground(job)),
    );
    for (const job of this.jobs) void this.runInBackground(job);
  }

  async stop(): Promise<void> {
    for (const cronJob of this.cronJobs) cronJob.stop();
    await Promise.all(this.activeRuns);
  }

  /** Runs every job once, in order, and rejects on the first failure. */
  async runAllJobs(): Promise<void> {
    for (const job of this.jobs) await job.run(this.context);
  }

  private runInBackground(job: ScheduledJob): Promise<void> {
    const activeRun = job
      .run(this.context)
      .catch((error: unknown) => this.context.logger.error({ err: error, job: job.name }, 'Scheduled job failed'))
      .finally(() => this.activeRuns.delete(activeRun));
    this.activeRuns.add(activeRun);
    return activeRun;
  }
}
