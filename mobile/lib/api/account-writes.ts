import { profileChangesSchema, type ProfileChanges } from '@hirebell/contracts/accounts';
import { newSupportRequestSchema, supportRequestSchema, type NewSupportRequest } from '@hirebell/contracts/support';

import { defineWrite, type WriteDefinition } from '@/lib/offline/write-definition';
import { refreshSessionUser } from '@/lib/session/session';

import { supportRequestsQuery } from './account';
import { invalidateCachedQueries } from './cache-updates';
import { requestJson, sendRequest } from './http-client';
import { hasErrorCode } from './http-error';
import { getJobOrderingKey } from './ordering-keys';
import { queryClient } from './query-client';

export const profileWrite = defineWrite<ProfileChanges>({
  type: 'account.update_profile',
  payloadSchema: profileChangesSchema,
  getOrderingKey: () => 'profile',
  mergePayloads: (previous, next) => ({ ...previous, ...next }),
  async send(data) {
    await sendRequest({ method: 'PATCH', url: '/me', data });
    // A refresh runs after any that is in progress, whose older response would undo the change on screen.
    await refreshSessionUser();
  },
  describeFailure: ({ name, phone }) =>
    name || phone
      ? { title: 'Your profile', text: [name, phone].filter(Boolean).join('\n') }
      : { title: 'Your account settings' },
});

function postSupportRequest(data: NewSupportRequest) {
  return requestJson(supportRequestSchema, { method: 'POST', url: '/support-requests', data });
}

export const supportRequestWrite = defineWrite<NewSupportRequest>({
  type: 'support.create_request',
  payloadSchema: newSupportRequestSchema,
  // The key of the job's own edits, so support receives the text that the user saw.
  getOrderingKey: ({ jobId }) => (jobId ? getJobOrderingKey({ jobId }) : 'support'),
  async send(data) {
    const request = await postSupportRequest(data).catch((error: unknown) => {
      // The draft was deleted while the request was queued.
      if (data.jobId && hasErrorCode(error, 'not_found')) return postSupportRequest({ ...data, jobId: null });
      throw error;
    });
    const { queryKey } = supportRequestsQuery;
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (requests = []) => [request, ...requests.filter(({ id }) => id !== request.id)]);
    invalidateCachedQueries(queryKey);
  },
  describeFailure: ({ body }) => ({ title: 'Your request for help', text: body }),
});

export const accountWrites: WriteDefinition[] = [profileWrite, supportRequestWrite];
