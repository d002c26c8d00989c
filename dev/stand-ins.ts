import { startFakeBank } from '../test/fake-payment-bank';
import { FakePaymentGateway } from '../test/fake-payment-gateway';
import { AdjustableClock } from './adjustable-clock';
import { startFakeBoards, type FakeBoards } from './boards/fake-boards';
import { FakePush } from './FakePush';
import { LOOPBACK_HOST, type Ports } from './ports';
import { SmtpSink } from './smtp-sink';
import type { StandInOptions } from './stand-in-options';

/** The outside services of one environment. Several backend instances may share them. */
export interface StandIns extends StandInOptions {
  paymentGateway: FakePaymentGateway;
  pushService: FakePush;
  boards: FakeBoards;
  smtpSink: SmtpSink;
  stop(): Promise<void>;
}

export async function startStandIns(ports: Ports, stateDirectory: string): Promise<StandIns> {
  const options: StandInOptions = {
    ports,
    stateDirectory,
    clock: new AdjustableClock(stateDirectory),
    backendUrl: `http://${LOOPBACK_HOST}:${ports.backend}`,
  };
  const smtpSink = new SmtpSink(ports.smtpSink);
  await smtpSink.start();
  const boards = await startFakeBoards(options);
  const paymentGateway = new FakePaymentGateway(options);
  const bank = await startFakeBank(paymentGateway, ports.bank);

  return {
    ...options,
    paymentGateway,
    pushService: new FakePush(),
    boards,
    smtpSink,
    async stop() {
      await Promise.all([boards.stop(), bank.stop(), smtpSink.stop()]);
    },
  };
}
