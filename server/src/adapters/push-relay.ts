import { hash } from 'node:crypto';

import { PUSH_CHANNEL_ID, type PushPayload, type PushTokenRequest } from '@hirebell/contracts/notifications';
import { truncateText } from '@hirebell/contracts/text';
import { Agent, request } from 'undici';
import { z } from 'zod';

import type { Database } from '../platform/database/connection';
import { clearPushToken, listPushTokens } from '../platform/sessions/push-tokens';
import type { PushService } from './push-service';

const RELAY_TIMEOUT_MS = 10_000;
// APNs and FCM refuse a payload over 4 KB.
const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 240;
const INVALID_TOKEN_ERRORS = { ios: ['Unregistered'], android: ['Requested entity was not found.', 'NotRegistered'] };

// The relay answers 200 even when a send fails, and lists the failure in `logs`.
const relayResponseSchema = z.object({
  /** The number of tokens that it accepted. It drops those of a disabled platform without a log entry. */
  counts: z.number().optional(),
  logs: z.array(z.object({ type: z.string(), error: z.string() })).nullish(),
});

interface PushRelayOptions {
  /** Origin of a relay that implements gorush's `POST /api/push`. */
  url: string;
  /** The app's iOS bundle identifier, which is its APNs topic. */
  iosBundleId: string;
  database: Database;
}

function createNotification({ token, platform }: PushTokenRequest, payload: PushPayload, iosBundleId: string) {
  const { title, body, ...data } = payload;
  // A retry repeats the send to every device. With the same id, it replaces a notification that has arrived.
  const collapseId = hash('sha256', JSON.stringify(payload), 'base64url');
  const alert = {
    tokens: [token],
    title: truncateText(title, MAX_TITLE_LENGTH),
    message: truncateText(body, MAX_BODY_LENGTH),
  };

  // expo-notifications reads custom data from `body`. FCM data values are strings.
  return platform === 'ios'
    ? { ...alert, platform: 1, topic: iosBundleId, sound: 'default', collapse_id: collapseId, data: { body: data } }
    : {
        ...alert,
        platform: 2,
        android: { priority: 'high', notification: { channel_id: PUSH_CHANNEL_ID, tag: collapseId } },
        data: { body: JSON.stringify(data) },
      };
}

export function createPushRelayService({ url, iosBundleId, database }: PushRelayOptions): PushService {
  const pushUrl = `${url.replace(/\/$/, '')}/api/push`;
  const dispatcher = new Agent();

  // One request per device, because the relay masks the token in a log entry by default.
  async function sendToDevice(device: PushTokenRequest, payload: PushPayload): Promise<void> {
    const response = await request(pushUrl, {
      dispatcher,
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ notifications: [createNotification(device, payload, iosBundleId)] }),
      signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
    });
    const responseText = await response.body.text();
    if (response.statusCode >= 300) throw new Error(`Push relay answered status ${response.statusCode}`);

    const { counts, logs } = relayResponseSchema.parse(JSON.parse(responseText));
    if (counts === 0)
      throw new Error(`Push relay accepted no token: set ${device.platform}.enabled in its configuration`);
    const failure = logs?.find(({ type }) => type === 'failed-push');
    if (!failure) return;
    if (!INVALID_TOKEN_ERRORS[device.platform].some((error) => failure.error.includes(error)))
      throw new Error(`Push relay failed for platform ${device.platform}: ${failure.error}`);
    await clearPushToken(database, device.token);
  }

  return {
    // The relay keeps no device list: each send names its token.
    register: () => Promise.resolve(),
    async send(userId, payload) {
      const devices = await listPushTokens(database, userId);
      const results = await Promise.allSettled(devices.map((device) => sendToDevice(device, payload)));
      const rejection = results.find((result) => result.status === 'rejected');
      if (rejection) throw rejection.reason;
    },
  };
}
