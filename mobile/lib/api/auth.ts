import {
  sessionSchema,
  userSchema,
  type ConfirmResetRequest,
  type SignInRequest,
  type SignUpRequest,
} from '@hirebell/contracts/accounts';

import { apiUrl } from '@/lib/config';

import { requestJson, sendRequest } from './http-client';

export function signUp(data: SignUpRequest) {
  return requestJson(sessionSchema, { method: 'POST', url: '/auth/signup', data });
}

export function signIn(data: SignInRequest) {
  return requestJson(sessionSchema, { method: 'POST', url: '/auth/login', data, skipOutcomeLookup: true });
}

export async function revokeToken(token: string): Promise<void> {
  await sendRequest({
    method: 'POST',
    url: `${apiUrl}/auth/logout`,
    headers: { Authorization: `Bearer ${token}` },
    skipOutcomeLookup: true,
  });
}

export async function requestPasswordReset(email: string): Promise<void> {
  await sendRequest({ method: 'POST', url: '/auth/reset', data: { email } });
}

export function confirmPasswordReset(data: ConfirmResetRequest) {
  return requestJson(sessionSchema, { method: 'POST', url: '/auth/reset/confirm', data });
}

export function fetchCurrentUser() {
  return requestJson(userSchema, { url: '/me' });
}
