import { millisecondsInMinute } from 'date-fns/constants';
import { Counter, type Registry } from 'prom-client';

import type { BoardClient } from '../../adapters/board-client';
import { FileNotFoundError } from '../../adapters/file-store';
import { isRecipientRefusal } from '../../adapters/mail-transport';
import type { ServerDependencies } from '../../platform/context';
import { getErrorCode, getRedactedErrorMessage } from '../../platform/errors';

const ERROR_LOG_INTERVAL_MS = millisecondsInMinute;

/** Returns `service` with `observeCall` applied to the promise of each asynchronous call. */
function observeCalls<Service extends object>(
  service: Service,
  observeCall: (operation: string, result: Promise<unknown>) => void,
): Service {
  return new Proxy(service, {
    get(target, name) {
      const member: unknown = Reflect.get(target, name);
      if (typeof member !== 'function') return member;
      return (...callArguments: unknown[]) => {
        const result: unknown = member.apply(target, callArguments);
        if (result instanceof Promise) observeCall(String(name), result);
        return result;
      };
    },
  });
}

/** These errors are the answers of a working service. */
function isExpectedError(error: unknown): boolean {
  return error instanceof FileNotFoundError || isRecipientRefusal(error);
}

function monitorBoards({ boardClient }: ServerDependencies, registry: Registry): BoardClient {
  const requestCounter = new Counter({
    name: 'hirebell_board_requests_total',
    help: 'Requests to each board, by outcome: accepted, rejected or unreachable.',
    labelNames: ['board', 'outcome'],
    registers: [registry],
  });
  return {
    async sendBoardMessage(board, message) {
      const result = await boardClient.sendBoardMessage(board, message);
      requestCounter.inc({ board: board.id, outcome: result.outcome });
      return result;
    },
  };
}

/** Counts the calls to each outside service, and logs an error once a minute while one fails. */
export function monitorServices(dependencies: ServerDependencies, registry: Registry): ServerDependencies {
  const callCounter = new Counter({
    name: 'hirebell_service_calls_total',
    help: 'Calls to each outside service, by outcome: success or failure.',
    labelNames: ['service', 'outcome'],
    registers: [registry],
  });

  function monitorService<Service extends object>(service: string, adapter: Service): Service {
    const successCounter = callCounter.labels(service, 'success');
    const failureCounter = callCounter.labels(service, 'failure');
    // Prometheus sees no increase in a series that first appears with the value 1.
    for (const counter of [successCounter, failureCounter]) counter.inc(0);
    let nextLogTimeMs = 0;

    function recordError(operation: string, error: unknown): void {
      if (isExpectedError(error)) return successCounter.inc();
      failureCounter.inc();
      if (performance.now() < nextLogTimeMs) return;
      nextLogTimeMs = performance.now() + ERROR_LOG_INTERVAL_MS;
      // fetch() reports every network error as "fetch failed".
      const cause = (error instanceof Error && error.cause) || error;
      const details = { service, operation, errorCode: getErrorCode(cause), reason: getRedactedErrorMessage(cause) };
      dependencies.logger.error(details, 'Service call failed');
    }

    return observeCalls(adapter, (operation, result) => {
      result.then(
        () => successCounter.inc(),
        (error: unknown) => recordError(operation, error),
      );
    });
  }

  return {
    ...dependencies,
    mailTransport: monitorService('smtp', dependencies.mailTransport),
    pushService: monitorService('push_relay', dependencies.pushService),
    paymentGateway: monitorService('payment_gateway', dependencies.paymentGateway),
    fileStore: monitorService('file_store', dependencies.fileStore),
    boardClient: monitorBoards(dependencies, registry),
  };
}
