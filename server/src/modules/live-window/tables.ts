export {};

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    /** The notices that were sent. `daysBefore` is 0 for the notice at expiry. */
    expiry_notices: { jobId: string; daysBefore: number };
  }
}
