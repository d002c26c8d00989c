import { serverModules } from './modules';
import { addTaskSignals, registerRequestSignals, RevisionWriter } from './modules/changes';
import type { Context, ServerDependencies } from './platform/context';
import { createHttpApp } from './platform/http/http-app';
import type { HttpApp } from './platform/server-module';
import type { QueueName } from './platform/tasks/queues';
import { Scheduler } from './platform/tasks/schedule';
import { QueueWorker } from './platform/tasks/worker';

export interface Server {
  app: HttpApp;
  context: Context;
  /** Starts the HTTP listener, the modules' services, the task workers and the schedule. */
  start(address: { host: string; port: number }): Promise<void>;
  /** Finishes the requests and tasks in progress. The caller closes the dependencies afterwards. */
  stop(): Promise<void>;
  runScheduledJobs(): Promise<void>;
}

export function createContext(dependencies: ServerDependencies, notifyWorker: Context['notifyWorker']): Context {
  return {
    ...dependencies,
    runAfterCommit: (callback) => callback(),
    notifyWorker,
    eventHandlers: serverModules.flatMap((module) => module.eventHandlers ?? []),
    revisionWriter: new RevisionWriter(dependencies),
  };
}

export async function buildServer(dependencies: ServerDependencies): Promise<Server> {
  const workers = new Map<QueueName, QueueWorker>();
  const context = createContext(dependencies, (queue) => workers.get(queue)?.requestPoll());

  const tasks = serverModules.flatMap((module) => module.tasks ?? []).map(addTaskSignals);
  const tasksByType = new Map(tasks.map((task) => [task.type, task]));
  for (const queue of new Set(tasks.map((task) => task.queue)))
    workers.set(queue, new QueueWorker(context, queue, tasksByType));

  const scheduler = new Scheduler(
    context,
    serverModules.flatMap((module) => module.scheduledJobs ?? []),
  );
  const app = await createHttpApp(context, serverModules);
  registerRequestSignals(app, context);
  const serviceStoppers: (() => Promise<void>)[] = [];

  return {
    app,
    context,
    async start(address) {
      for (const module of serverModules) await module.migrateFiles?.(context);
      for (const module of serverModules) {
        if (module.startService) serviceStoppers.push(await module.startService(context));
      }
      await app.listen(address);
      for (const worker of workers.values()) worker.start();
      scheduler.start();
    },
    async stop() {
      await app.close();
      await Promise.all(serviceStoppers.splice(0).map((stopService) => stopService()));
      await Promise.all([scheduler, ...workers.values()].map((runner) => runner.stop()));
      await context.revisionWriter.flushSubjects();
    },
    async runScheduledJobs() {
      await scheduler.runAllJobs();
      for (const worker of workers.values()) worker.requestPoll();
    },
  };
}
