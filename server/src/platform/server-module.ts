import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Context, EventHandlers } from './context';
import type { MigrationStep } from './database/migrations';
import type { ScheduledJob } from './tasks/schedule';
import type { TaskDefinition } from './tasks/task';

export type HttpApp = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** What a directory of modules/ contributes to the server. */
export interface ServerModule {
  /** Runs in an encapsulated Fastify scope, so hooks, parsers and error handlers stay within the module. */
  registerRoutes?(app: HttpApp, context: Context): void | Promise<void>;
  /** One idempotent statement per name, because MySQL cannot roll DDL back. A released migration never changes. */
  migrations?: Record<string, MigrationStep>;
  /** Runs at every start, before any request or task. It must be resumable, and safe on several instances at once. */
  migrateFiles?(context: Context): Promise<void>;
  eventHandlers?: EventHandlers;
  tasks?: TaskDefinition[];
  scheduledJobs?: ScheduledJob[];
  /** Starts a background service, such as a listener, and returns the function that stops it. */
  startService?(context: Context): Promise<() => Promise<void>>;
}
