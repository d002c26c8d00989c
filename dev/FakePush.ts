import type { PushPayload, PushTokenRequest } from '@hirebell/contracts/notifications';
import type { PushService } from '@hirebell/server/adapters/push-service';

interface RecordedPush {
  userId: string;
  payload: PushPayload;
}

/** Records registrations and sends in memory. */
export class FakePush implements PushService {
  readonly registeredTokens: PushTokenRequest[] = [];
  readonly sentPushes: RecordedPush[] = [];
  readonly failedPushes: RecordedPush[] = [];
  private readonly failureCountsByUserId = new Map<string, number>();

  /** Makes the next `failureCount` sends to `userId` reject. */
  failNextSends(userId: string, failureCount: number): void {
    this.failureCountsByUserId.set(userId, failureCount);
  }

  async register(token: PushTokenRequest): Promise<void> {
    this.registeredTokens.push(token);
  }

  async send(userId: string, payload: PushPayload): Promise<void> {
    const failureCount = this.failureCountsByUserId.get(userId) ?? 0;
    if (failureCount > 0) {
      this.failureCountsByUserId.set(userId, failureCount - 1);
      this.failedPushes.push({ userId, payload });
      throw new Error(`Simulated push failure for userId ${userId}`);
    }
    this.sentPushes.push({ userId, payload });
  }
}
