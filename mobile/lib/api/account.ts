import type { ChangeEmailRequest, ChangePasswordRequest } from '@hirebell/contracts/accounts';
import { legalUrlsSchema } from '@hirebell/contracts/legal';
import type { PushTokenRequest } from '@hirebell/contracts/notifications';
import { supportRequestPageSchema } from '@hirebell/contracts/support';
import type { PasswordConfirmation } from '@hirebell/contracts/team';
import { queryOptions } from '@tanstack/react-query';

import { requestJson, sendRequest } from './http-client';

const RECENT_SUPPORT_REQUEST_COUNT = 10;

export async function replacePassword(data: ChangePasswordRequest): Promise<void> {
  await sendRequest({ method: 'PUT', url: '/me/password', data });
}

export async function requestEmailChange(data: ChangeEmailRequest): Promise<void> {
  await sendRequest({ method: 'POST', url: '/me/email', data });
}

export async function requestVerificationCode(): Promise<void> {
  await sendRequest({ method: 'POST', url: '/me/email/resend' });
}

export async function confirmEmailCode(code: string): Promise<void> {
  await sendRequest({ method: 'POST', url: '/me/email/confirm', data: { code } });
}

export async function deleteUserAccount(data: PasswordConfirmation): Promise<void> {
  await sendRequest({ method: 'DELETE', url: '/me', data });
}

export async function savePushToken(data: PushTokenRequest): Promise<void> {
  await sendRequest({ method: 'PUT', url: '/me/push-token', data });
}

export const supportRequestsQuery = queryOptions({
  queryKey: ['support-requests'],
  async queryFn() {
    const params = { limit: RECENT_SUPPORT_REQUEST_COUNT };
    return (await requestJson(supportRequestPageSchema, { url: '/support-requests', params })).items;
  },
});

export const legalUrlsQuery = queryOptions({
  queryKey: ['legal-urls'],
  queryFn: () => requestJson(legalUrlsSchema, { url: '/legal' }),
});
