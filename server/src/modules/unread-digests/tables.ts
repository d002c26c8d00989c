export {};

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    /** `sentAt` is the time of the user's latest digest. */
    unread_digests: { userId: string; sentAt: Date | null; unsubscribedAt: Date | null };
  }
}
