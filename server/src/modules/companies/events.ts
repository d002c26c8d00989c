export {};

declare module '../../platform/context' {
  /** Each is published with the company's row locked. */
  interface ServerEvents {
    /** The name, address or logo, which are part of each ad. */
    companyProfileChanged: { companyId: string };
    ownershipTransferred: { companyId: string };
    inviteAccepted: { userId: string };
    membershipEnded: { userId: string };
    /** Precedes the deletion of the company's row, which cascades to everything that references it. */
    companyClosing: { companyId: string };
  }
}
