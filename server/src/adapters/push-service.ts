import type { PushPayload, PushTokenRequest } from '@hirebell/contracts/notifications';

export interface PushService {
  /** Called after the token is stored with its session, for a sender that enrolls devices. */
  register(token: PushTokenRequest): Promise<void>;
  /** Sends to every device of the user. A rejection makes the caller retry with the same payload. */
  send(userId: string, payload: PushPayload): Promise<void>;
}
