import type { PushPayload, PushTokenRequest } from '@hirebell/contracts/notifications';
import type { PushService } from '@hirebell/server/adapters/push-service';

/** Records registrations and sends in memory. */
export class FakePush implements PushService {
  readonly registeredTokens: PushTokenRequest[] = [];
  readonly sentPushes: { userId: string; payload: PushPayload }[] = [];

  async register(token: PushTokenRequest): Promise<void> {
    this.registeredTokens.push(token);
  }

  async send(userId: string, payload: PushPayload): Promise<void> {
    this.sentPushes.push({ userId, payload });
  }
}
