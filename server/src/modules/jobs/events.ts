export {};

declare module '../../platform/context' {
  interface ServerEvents {
    /** A live job was closed early or replaced. Its row is locked. */
    jobClosed: { companyId: string; jobId: string };
  }
}
