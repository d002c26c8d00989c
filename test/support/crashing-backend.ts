// A backend process that sends itself SIGKILL at the step that its parent names over IPC.

import { createHttpPaymentGateway } from '@hirebell/server/adapters/http-payment-gateway';
import { expireDueJobs } from '@hirebell/server/modules/live-window/expiry';
import { createDatabase } from '@hirebell/server/platform/database/connection';

import { AdjustableClock } from '../../dev/adjustable-clock';
import { startBackend } from '../../dev/backend';
import { FakePush } from '../../dev/FakePush';

const { databaseUrl, gatewayOptions, catalogEntries, smtpUrl, ...standInOptions } = JSON.parse(process.argv[2]);
let crashStep;

function recordStep(step) {
  if (step === crashStep) process.kill(process.pid, 'SIGKILL');
}

const httpGateway = createHttpPaymentGateway(gatewayOptions);

function instrumentGatewayMethod(methodName) {
  return async (...methodArguments) => {
    recordStep(`before ${methodName}`);
    const result = await httpGateway[methodName](...methodArguments);
    recordStep(`after ${methodName}`);
    return result;
  };
}

const database = createDatabase(databaseUrl, 10).withPlugin({
  transformQuery({ node }) {
    if (node.kind === 'InsertQueryNode') recordStep(`before the insert into ${node.into.table.identifier.name}`);
    return node;
  },
  transformResult: async ({ result }) => result,
});

const { context } = await startBackend(
  {
    ...standInOptions,
    clock: new AdjustableClock(standInOptions.stateDirectory),
    paymentGateway: Object.fromEntries(Object.keys(httpGateway).map((name) => [name, instrumentGatewayMethod(name)])),
    pushService: new FakePush(),
    boards: { catalog: new Map(catalogEntries) },
    smtpSink: { url: smtpUrl },
  },
  { databaseUrl, dependencies: { database } },
);

// The mail worker is notified of the receipt immediately after the settling transaction commits.
const { notifyWorker } = context;
context.notifyWorker = (queue) => {
  if (queue === 'mail') recordStep('after the settlement commits');
  notifyWorker(queue);
};

process.on('message', ({ step, clockAdvanceMs }) => {
  crashStep = step;
  process.send('configured', () => {
    if (!clockAdvanceMs) return;
    context.clock.advanceTime(clockAdvanceMs);
    void expireDueJobs(context);
  });
});
process.on('disconnect', () => process.exit());
process.send('listening');
