import type { PushPayload, PushTokenRequest } from '@hirebell/contracts/notifications';

export interface PushService {
  register(token: PushTokenRequest): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
}
