// A backend instance in a process of its own, for a test to kill.

import { startBackend } from '../../dev/backend';
import { createFakeCatalog } from '../../dev/boards/fake-catalog';
import { startStandIns } from '../../dev/stand-ins';
import { reserveEnvironmentPorts } from './ports';

const { databaseUrl, stateDirectory, boardsOrigin, timeMs } = JSON.parse(process.env.WORKER_OPTIONS);
process.on('disconnect', () => process.exit(1));

const standIns = await startStandIns(await reserveEnvironmentPorts(), stateDirectory);
standIns.clock.advanceTime(timeMs - standIns.clock.now().getTime());
await startBackend(standIns, { databaseUrl, dependencies: { boardCatalog: createFakeCatalog(boardsOrigin) } });
process.send(standIns.backendUrl);
