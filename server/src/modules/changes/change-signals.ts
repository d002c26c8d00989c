import type { Context } from '../../platform/context';
import type { HttpApp } from '../../platform/server-module';
import type { TaskDefinition } from '../../platform/tasks/task';
import { changeSubjectSchema, type ChangeSubject } from './change-subjects';
import type { RevisionWriter } from './revision-writer';

declare module '../../platform/context' {
  interface Context {
    revisionWriter: RevisionWriter;
  }
}

const READ_METHODS = ['GET', 'HEAD', 'OPTIONS'];

/**
 * Makes the open apps of the subject's company refetch, once the current transaction has committed. Requests and
 * tasks do this by themselves (below). Call it from a scheduled job, a listener, or a public route that has no id.
 */
export function signalChange(context: Context, subject: ChangeSubject): void {
  context.runAfterCommit(() => context.revisionWriter.addSubject(subject));
}

function signalNamedSubject(context: Context, input: unknown): void {
  signalChange(context, changeSubjectSchema.safeParse(input).data ?? {});
}

/** Signals every write of a signed-in user, and every accepted public write whose path or body names a subject. */
export function registerRequestSignals(app: HttpApp, context: Context): void {
  // Unlike onResponse, this also runs when the client has disconnected.
  app.addHook('onSend', ({ method, actor, params, body }, reply, _payload, done) => {
    if (READ_METHODS.includes(method)) return done();
    // A refusal can leave a change too, such as a declined payment in the timeline.
    if (actor) signalChange(context, actor);
    else if (reply.statusCode < 400) for (const input of [params, body]) signalNamedSubject(context, input);
    done();
  });
}

/** Signals the subject that a task's payload names, after each attempt. */
export function addTaskSignals(task: TaskDefinition): TaskDefinition {
  const { handleExhaustion } = task;
  return {
    ...task,
    run: (context, payload, ...rest) =>
      task.run(context, payload, ...rest).finally(() => signalNamedSubject(context, payload)),
    handleExhaustion:
      handleExhaustion &&
      ((context, payload, error) =>
        handleExhaustion(context, payload, error).finally(() => signalNamedSubject(context, payload))),
  };
}
