import { randomUUID } from 'node:crypto';

import type {
  CardDetails,
  ChargeOptions,
  PaymentGateway,
  ProcessorReceipt,
} from '@hirebell/server/adapters/payment-gateway';

import type { StandInOptions } from '../dev/stand-in-options';
import { StateFile } from '../dev/state-file';

interface ProcessorState {
  charges: (ProcessorReceipt & { customerId: string })[];
}

export class FakePaymentGateway implements PaymentGateway {
  private readonly stateFile: StateFile<ProcessorState>;
  private readonly state: ProcessorState;

  constructor({ stateDirectory }: Pick<StandInOptions, 'stateDirectory' | 'clock'>) {
    this.stateFile = new StateFile(stateDirectory, 'payments.json');
    this.state = this.stateFile.readState({ charges: [] });
  }

  async saveCard(_customerId: string, _card: CardDetails) {
    return { status: 'saved' as const, paymentMethodRef: randomUUID(), brand: 'Visa' };
  }

  async charge(amount: number, currency: string, { customerId, idempotencyKey }: ChargeOptions) {
    const paymentRef = randomUUID();
    this.state.charges.push({ paymentRef, customerId, idempotencyKey, amount, currency, refundedAmount: 0 });
    this.stateFile.writeState(this.state);
    return { status: 'succeeded' as const, paymentRef };
  }

  async listReceipts(customerId: string) {
    return this.state.charges.filter((charge) => charge.customerId === customerId);
  }

  async refundCharge(paymentRef: string, amount: number) {
    const charge = this.state.charges.find((candidate) => candidate.paymentRef === paymentRef);
    if (charge) charge.refundedAmount += amount;
  }
}
