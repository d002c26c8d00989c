import { z } from 'zod';

import { currentPasswordSchema, oneTimeCodeSchema } from './accounts';
import { createPageSchema, emailSchema, idSchema, timestampSchema } from './common';
import { roleSchema } from './companies';

export const INVITE_LIFETIME_DAYS = 7;

export const createInviteSchema = z.object({ email: emailSchema });

export const acceptInviteSchema = z.object({
  code: oneTimeCodeSchema,
  /** Lets a member of another company leave it in the same transaction. An owner cannot. */
  leaveCurrentCompany: z.boolean().optional(),
});
export type AcceptInviteRequest = z.output<typeof acceptInviteSchema>;

export const passwordConfirmationSchema = z.object({ password: currentPasswordSchema });
export type PasswordConfirmation = z.output<typeof passwordConfirmationSchema>;

export const transferOwnershipSchema = z.object({
  userId: z.string({ error: 'Choose the new owner.' }).min(1, 'Choose the new owner.').pipe(idSchema),
  password: currentPasswordSchema,
});
export type TransferOwnershipRequest = z.output<typeof transferOwnershipSchema>;

const memberSchema = z.object({
  id: z.string(),
  status: z.literal('active'),
  userId: z.string(),
  role: roleSchema,
  name: z.string(),
  email: z.string(),
  createdAt: timestampSchema,
});
export type Member = z.output<typeof memberSchema>;

export const inviteSchema = z.object({
  id: z.string(),
  status: z.literal('invited'),
  role: roleSchema,
  invitedEmail: z.string(),
  expiresAt: timestampSchema,
  /** The mail server refused the email on every attempt. */
  deliveryFailed: z.boolean(),
  createdAt: timestampSchema,
});
export type Invite = z.output<typeof inviteSchema>;

const membershipSchema = z.discriminatedUnion('status', [memberSchema, inviteSchema]);
export type Membership = z.output<typeof membershipSchema>;

export const membershipPageSchema = createPageSchema(membershipSchema);

export const formerCompanySchema = z.object({ name: z.string().nullable(), isClosed: z.boolean() });
export type FormerCompany = z.output<typeof formerCompanySchema>;

/** What a signed-out holder of an invite's link may see: no more than the company's public page shows. */
export const inviteLinkPreviewSchema = z.object({
  companyName: z.string(),
  location: z.string(),
  logoUrl: z.string().nullable(),
});
export type InviteLinkPreview = z.output<typeof inviteLinkPreviewSchema>;

export const invitePreviewSchema = inviteLinkPreviewSchema.extend({ ownerName: z.string() });
export type InvitePreview = z.output<typeof invitePreviewSchema>;
