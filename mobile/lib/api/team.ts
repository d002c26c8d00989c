import { MAX_PAGE_SIZE } from '@hirebell/contracts/common';
import { companySchema } from '@hirebell/contracts/companies';
import {
  formerCompanySchema,
  inviteLinkPreviewSchema,
  invitePreviewSchema,
  inviteSchema,
  membershipPageSchema,
  type AcceptInviteRequest,
  type Invite,
  type Member,
  type TransferOwnershipRequest,
} from '@hirebell/contracts/team';
import { queryOptions } from '@tanstack/react-query';

import { cacheKeys } from './cache-keys';
import { invalidateCachedQueries } from './cache-updates';
import type { ErrorTexts } from './error-text';
import { requestJson, sendRequest } from './http-client';

export const INVITE_ERROR_TEXTS: ErrorTexts = {
  rate_limited: 'That’s too many invite emails for one day. Please try again tomorrow.',
  not_found: 'That invite was already accepted or revoked.',
};

/** Fetches every page, because the screens group the whole team. The owner is first in `members`. */
async function fetchTeam() {
  const members: Member[] = [];
  const invites: Invite[] = [];
  let cursor: string | null = null;
  do {
    const params: object = { cursor, limit: MAX_PAGE_SIZE };
    const { items, nextCursor } = await requestJson(membershipPageSchema, { url: '/members', params });
    for (const item of items) {
      if (item.status === 'invited') invites.push(item);
      else if (item.role === 'owner') members.unshift(item);
      else members.push(item);
    }
    cursor = nextCursor;
  } while (cursor);
  return { members, invites };
}

export const teamQuery = queryOptions({ queryKey: cacheKeys.members, queryFn: fetchTeam });

export const formerCompanyQuery = queryOptions({
  queryKey: [...cacheKeys.members, 'former-company'],
  queryFn: () => requestJson(formerCompanySchema, { url: '/me/former-company' }),
  meta: { isPersisted: false },
});

/** Never refetched in the background, because each request uses one of the limited code attempts. */
export function createInvitePreviewQuery(code: string) {
  return queryOptions({
    queryKey: [...cacheKeys.members, 'invite-preview', code],
    queryFn: () => requestJson(invitePreviewSchema, { method: 'POST', url: '/invites/preview', data: { code } }),
    enabled: code !== '',
    staleTime: Infinity,
    gcTime: 0,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    meta: { isPersisted: false },
  });
}

/** `inviteId` is empty for a link that holds only a code. */
export function createInviteLinkQuery(inviteId: string) {
  return queryOptions({
    queryKey: [...cacheKeys.members, 'invite-link', inviteId],
    queryFn: () => requestJson(inviteLinkPreviewSchema, { url: `/invites/${encodeURIComponent(inviteId)}/preview` }),
    enabled: inviteId !== '',
    meta: { isPersisted: false },
  });
}

function refreshTeam(): void {
  invalidateCachedQueries(cacheKeys.members);
}

export function createInvite(email: string): Promise<Invite> {
  return requestJson(inviteSchema, { method: 'POST', url: '/invites', data: { email } }).finally(refreshTeam);
}

export function resendInvite(inviteId: string): Promise<Invite> {
  return requestJson(inviteSchema, { method: 'POST', url: `/invites/${inviteId}/resend` }).finally(refreshTeam);
}

export async function revokeInvite(inviteId: string): Promise<void> {
  await sendRequest({ method: 'DELETE', url: `/invites/${inviteId}` }).finally(refreshTeam);
}

export function acceptInvite(data: AcceptInviteRequest) {
  return requestJson(companySchema, { method: 'POST', url: '/invites/accept', data });
}

export async function removeMember(userId: string): Promise<void> {
  await sendRequest({ method: 'DELETE', url: `/members/${userId}` }).finally(refreshTeam);
}

export async function leaveCompany(): Promise<void> {
  await sendRequest({ method: 'POST', url: '/company/leave' });
}

export async function transferOwnership(data: TransferOwnershipRequest): Promise<void> {
  await sendRequest({ method: 'POST', url: '/company/transfer', data }).finally(refreshTeam);
}
