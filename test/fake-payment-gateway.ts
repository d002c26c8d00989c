import { randomUUID } from 'node:crypto';

import { getCardExpiryStatus, inspectCardNumber, type CardDetails, type CardExpiry } from '@hirebell/contracts/cards';
import type { Clock } from '@hirebell/server/adapters/clock';
import type {
  ChargeOptions,
  ChargeResult,
  PaymentGateway,
  ProcessorReceipt,
  SaveCardResult,
} from '@hirebell/server/adapters/payment-gateway';
import { millisecondsInDay } from 'date-fns/constants';

import { StateFile } from '../dev/state-file';

/** Every other valid number behaves like `approved`. */
export const TEST_CARD_NUMBERS = {
  approved: '4242424242424242',
  /** Is saved, but every charge is declined. */
  declined: '4000000000000002',
  /** The first call of each charge times out although the charge succeeds. */
  timeout: '4000000000000119',
  /** Cannot be saved. */
  incorrectCvc: '4000000000000127',
};

const IDEMPOTENCY_KEY_TTL_MS = millisecondsInDay;

export type FakeCharge = ProcessorReceipt & Pick<ChargeOptions, 'customerId' | 'paymentMethodRef'>;

interface ProcessorState {
  cards: Record<string, CardExpiry & { customerId: string; isDeclining: boolean; isTimingOut: boolean }>;
  charges: FakeCharge[];
  idempotencyRecords: Record<string, { parameters: string; expiresAtMs: number; result: ChargeResult }>;
}

/** A card processor whose idempotency keys expire after 24 hours, so that a late replay charges again. */
export class FakePaymentGateway implements PaymentGateway {
  private readonly clock: Clock;
  private readonly stateFile: StateFile<ProcessorState>;
  private readonly state: ProcessorState;

  constructor({ stateDirectory, clock }: { stateDirectory: string; clock: Clock }) {
    this.clock = clock;
    this.stateFile = new StateFile(stateDirectory, 'payment-processor.json');
    this.state = this.stateFile.readState({ cards: {}, charges: [], idempotencyRecords: {} });
  }

  async saveCard(customerId: string, { number, expiryMonth, expiryYear }: CardDetails): Promise<SaveCardResult> {
    if (number === TEST_CARD_NUMBERS.incorrectCvc) return { status: 'declined', reason: 'incorrect_cvc' };
    const paymentMethodRef = `card_${randomUUID()}`;
    this.state.cards[paymentMethodRef] = {
      customerId,
      expiryMonth,
      expiryYear,
      isDeclining: number === TEST_CARD_NUMBERS.declined,
      isTimingOut: number === TEST_CARD_NUMBERS.timeout,
    };
    this.stateFile.writeState(this.state);
    return { status: 'saved', paymentMethodRef, brand: inspectCardNumber(number).brand ?? 'Card' };
  }

  async charge(amount: number, currency: string, options: ChargeOptions): Promise<ChargeResult> {
    const { customerId, paymentMethodRef, idempotencyKey } = options;
    const card = this.state.cards[paymentMethodRef];
    const { result, isReplay } = this.runOnce(idempotencyKey, [amount, currency, customerId, paymentMethodRef], () => {
      if (card?.customerId !== customerId || amount <= 0) return { status: 'declined', reason: 'other' };
      if (card.isDeclining) return { status: 'declined', reason: 'insufficient_funds' };
      if (getCardExpiryStatus(card, this.clock.now()) === 'expired')
        return { status: 'declined', reason: 'expired_card' };
      const paymentRef = `charge_${randomUUID()}`;
      this.state.charges.push({ ...options, paymentRef, amount, currency, refundedAmount: 0 });
      return { status: 'succeeded', paymentRef };
    });
    if (card?.isTimingOut && !isReplay) throw new Error(`Charge with idempotencyKey ${idempotencyKey} timed out`);
    return result;
  }

  async listReceipts(customerId: string): Promise<ProcessorReceipt[]> {
    return this.listCharges(customerId).map(({ customerId, paymentMethodRef, ...receipt }) => receipt);
  }

  async refundCharge(paymentRef: string, amount: number, { idempotencyKey }: { idempotencyKey: string }) {
    this.runOnce(idempotencyKey, [paymentRef, amount], () => {
      const charge = this.state.charges.find((candidate) => candidate.paymentRef === paymentRef);
      if (!charge || amount <= 0 || charge.refundedAmount + amount > charge.amount)
        throw new Error(`amount ${amount} is not refundable from paymentRef ${paymentRef}`);
      charge.refundedAmount += amount;
      return { status: 'succeeded', paymentRef };
    });
  }

  /** Returns the successful charges, oldest first, of one customer or of all. */
  listCharges(customerId?: string): FakeCharge[] {
    return structuredClone(this.state.charges.filter((charge) => !customerId || charge.customerId === customerId));
  }

  private runOnce(idempotencyKey: string, parameterValues: unknown[], operation: () => ChargeResult) {
    const parameters = JSON.stringify(parameterValues);
    const nowMs = this.clock.now().getTime();
    const record = this.state.idempotencyRecords[idempotencyKey];
    if (record && record.expiresAtMs > nowMs) {
      if (record.parameters !== parameters)
        throw new Error(`idempotencyKey ${idempotencyKey} was first used with different parameters`);
      return { result: record.result, isReplay: true };
    }

    const result = operation();
    this.state.idempotencyRecords[idempotencyKey] = { parameters, expiresAtMs: nowMs + IDEMPOTENCY_KEY_TTL_MS, result };
    this.stateFile.writeState(this.state);
    return { result, isReplay: false };
  }
}
