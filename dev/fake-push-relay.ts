import fastify from 'fastify';
import { z } from 'zod';

import { LOOPBACK_HOST } from './ports';

const notificationSchema = z.looseObject({
  tokens: z.array(z.string()).min(1),
  platform: z.literal([1, 2]),
  title: z.string(),
  message: z.string(),
  topic: z.string().optional(),
});
type RelayNotification = z.output<typeof notificationSchema>;

const pushRequestSchema = z.object({ notifications: z.array(notificationSchema).min(1) });

export interface FakePushRelay {
  url: string;
  /** The notifications that reached a device. */
  notifications: RelayNotification[];
  /** The error that APNs or FCM reports for a token. */
  errorsByToken: Map<string, string>;
  /** The `platform` values whose notifications the relay drops without a log entry. */
  disabledPlatforms: Set<number>;
  stop(): Promise<void>;
}

/** Serves gorush's `POST /api/push` as it behaves with `core.sync: true` and masked tokens. */
export async function startFakePushRelay(port = 0): Promise<FakePushRelay> {
  const notifications: RelayNotification[] = [];
  const errorsByToken = new Map<string, string>();
  const disabledPlatforms = new Set<number>();
  const app = fastify();

  app.post('/api/push', (request) => {
    const requestedNotifications = pushRequestSchema
      .parse(request.body)
      .notifications.filter(({ platform }) => !disabledPlatforms.has(platform));
    const logs = requestedNotifications.flatMap((notification) =>
      notification.tokens.flatMap((token) => {
        const error = notification.platform === 1 && !notification.topic ? 'MissingTopic' : errorsByToken.get(token);
        if (error) return [{ type: 'failed-push', token: '*'.repeat(token.length), error }];
        notifications.push({ ...notification, tokens: [token] });
        return [];
      }),
    );
    return { success: 'ok', counts: requestedNotifications.length, logs };
  });

  const url = await app.listen({ host: LOOPBACK_HOST, port });
  return { url, notifications, errorsByToken, disabledPlatforms, stop: () => app.close() };
}
