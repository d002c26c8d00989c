import { randomUUID } from 'node:crypto';

import { getCardExpiryStatus, inspectCardNumber, type CardDetails, type CardExpiry } from '@hirebell/contracts/cards';
import type { RefundStatus } from '@hirebell/contracts/refunds';
import type { Clock } from '@hirebell/server/adapters/clock';
import type {
  Challenge,
  ChargeOptions,
  ChargeResult,
  Decline,
  OperationOptions,
  PaymentGateway,
  ProcessorReceipt,
  SaveCardResult,
} from '@hirebell/server/adapters/payment-gateway';
import { millisecondsInDay } from 'date-fns/constants';

import { LOOPBACK_HOST, type Ports } from '../dev/ports';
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
  /** The bank challenges every charge. */
  chargeChallenge: '4000000000003220',
  /** The bank challenges saving it. */
  setupChallenge: '4000002500003155',
};

const IDEMPOTENCY_KEY_TTL_MS = millisecondsInDay;
const UNCONFIRMED: Decline = { status: 'declined', reason: 'authentication_required' };

export type FakeCharge = ProcessorReceipt & Pick<ChargeOptions, 'customerId' | 'paymentMethodRef'>;
type FakeCard = CardExpiry & {
  customerId: string;
  brand: string;
  isDeclining: boolean;
  isTimingOut: boolean;
  isChallenging: boolean;
};
/** An open challenge, with what its approval creates. */
type FakeChallenge = Challenge & OperationOptions & ({ card: FakeCard } | { charge: FakeCharge });

interface ProcessorState {
  cards: Record<string, FakeCard>;
  cardSetups: Record<string, SaveCardResult>;
  charges: FakeCharge[];
  challenges: Record<string, FakeChallenge>;
  idempotencyRecords: Record<string, { parameters: string; expiresAtMs: number; result: ChargeResult }>;
}

/** A card processor whose idempotency keys expire after 24 hours, so that a late replay charges again. */
export class FakePaymentGateway implements PaymentGateway {
  /** The answer to each refund that has not yet succeeded. */
  refundStatus: RefundStatus = 'succeeded';
  private readonly clock: Clock;
  private readonly bankUrl: string;
  private readonly stateFile: StateFile<ProcessorState>;
  private readonly state: ProcessorState;

  constructor({ stateDirectory, clock, ports }: { stateDirectory: string; clock: Clock; ports: Pick<Ports, 'bank'> }) {
    this.clock = clock;
    this.bankUrl = `http://${LOOPBACK_HOST}:${ports.bank}`;
    this.stateFile = new StateFile(stateDirectory, 'payment-processor.json');
    const initialState = { cards: {}, cardSetups: {}, charges: [], challenges: {}, idempotencyRecords: {} };
    this.state = { ...initialState, ...this.stateFile.readState(initialState) };
  }

  async saveCard(customerId: string, details: CardDetails, options: OperationOptions): Promise<SaveCardResult> {
    const { number, expiryMonth, expiryYear } = details;
    if (number === TEST_CARD_NUMBERS.incorrectCvc) return { status: 'declined', reason: 'incorrect_cvc' };
    const card = {
      customerId,
      expiryMonth,
      expiryYear,
      brand: inspectCardNumber(number).brand ?? 'Card',
      isDeclining: number === TEST_CARD_NUMBERS.declined,
      isTimingOut: number === TEST_CARD_NUMBERS.timeout,
      isChallenging: number === TEST_CARD_NUMBERS.chargeChallenge,
    };
    const result =
      number === TEST_CARD_NUMBERS.setupChallenge ? this.openChallenge(options, { card }) : this.storeCard(card);
    this.state.cardSetups[options.idempotencyKey] = result;
    this.stateFile.writeState(this.state);
    return result;
  }

  async getCardSetup(idempotencyKey: string): Promise<SaveCardResult> {
    return this.state.cardSetups[idempotencyKey] ?? { status: 'declined', reason: 'other' };
  }

  async deleteCard(paymentMethodRef: string): Promise<void> {
    delete this.state.cards[paymentMethodRef];
    this.stateFile.writeState(this.state);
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
      const charge = { customerId, paymentMethodRef, idempotencyKey, paymentRef, amount, currency, refundedAmount: 0 };
      return card.isChallenging ? this.openChallenge(options, { charge }) : this.storeCharge(charge);
    });
    if (card?.isTimingOut && !isReplay) throw new Error(`Charge with idempotencyKey ${idempotencyKey} timed out`);
    return result;
  }

  async getCharge(idempotencyKey: string): Promise<ChargeResult> {
    return this.getIdempotencyRecord(idempotencyKey).result;
  }

  async cancelChallenge(idempotencyKey: string): Promise<void> {
    this.answerChallenge(idempotencyKey, false);
  }

  async listReceipts(customerId: string): Promise<ProcessorReceipt[]> {
    return this.listCharges(customerId).map(({ customerId, paymentMethodRef, ...receipt }) => receipt);
  }

  async refundCharge(paymentRef: string, amount: number, { idempotencyKey }: OperationOptions) {
    const status = idempotencyKey in this.state.idempotencyRecords ? 'succeeded' : this.refundStatus;
    if (status !== 'succeeded') return { status };
    const { result } = this.runOnce(idempotencyKey, [paymentRef, amount], () => {
      const charge = this.state.charges.find((candidate) => candidate.paymentRef === paymentRef);
      if (!charge || amount <= 0 || charge.refundedAmount + (charge.chargebackAmount ?? 0) + amount > charge.amount)
        return { status: 'declined', reason: 'other' };
      charge.refundedAmount += amount;
      return { status: 'succeeded', paymentRef };
    });
    return { status: result.status === 'succeeded' ? status : ('failed' as const) };
  }

  /** Acts as the cardholder on the bank's page. A challenge that has ended stays as it is. */
  answerChallenge(idempotencyKey: string, isApproved: boolean): void {
    const challenge = this.state.challenges[idempotencyKey];
    if (!challenge) return;
    delete this.state.challenges[idempotencyKey];
    if ('card' in challenge)
      this.state.cardSetups[idempotencyKey] = isApproved ? this.storeCard(challenge.card) : UNCONFIRMED;
    else
      this.getIdempotencyRecord(idempotencyKey).result = isApproved ? this.storeCharge(challenge.charge) : UNCONFIRMED;
    this.stateFile.writeState(this.state);
  }

  /** Acts as the cardholder's bank. An amount of 0 reverses the chargeback. */
  setChargebackAmount(paymentRef: string, chargebackAmount: number): void {
    for (const charge of this.state.charges)
      if (charge.paymentRef === paymentRef) charge.chargebackAmount = chargebackAmount;
    this.stateFile.writeState(this.state);
  }

  listChallenges(): FakeChallenge[] {
    return Object.values(this.state.challenges);
  }

  listCards(customerId: string): FakeCard[] {
    return Object.values(this.state.cards).filter((card) => card.customerId === customerId);
  }

  /** Returns the successful charges, oldest first, of one customer or of all. */
  listCharges(customerId?: string): FakeCharge[] {
    return structuredClone(this.state.charges.filter((charge) => !customerId || charge.customerId === customerId));
  }

  private storeCard(card: FakeCard): SaveCardResult {
    const paymentMethodRef = `card_${randomUUID()}`;
    this.state.cards[paymentMethodRef] = card;
    return { status: 'saved', paymentMethodRef, brand: card.brand };
  }

  private storeCharge(charge: FakeCharge): ChargeResult {
    this.state.charges.push(charge);
    return { status: 'succeeded', paymentRef: charge.paymentRef };
  }

  private openChallenge(
    { idempotencyKey, returnUrl }: OperationOptions,
    subject: { card: FakeCard } | { charge: FakeCharge },
  ): Challenge {
    const challenge = {
      status: 'requires_action',
      challengeUrl: `${this.bankUrl}/challenges/${idempotencyKey}`,
    } as const;
    this.state.challenges[idempotencyKey] = { ...challenge, ...subject, idempotencyKey, returnUrl };
    return challenge;
  }

  private getIdempotencyRecord(idempotencyKey: string) {
    const record = this.state.idempotencyRecords[idempotencyKey];
    if (!record) throw new Error(`idempotencyKey ${idempotencyKey} is unknown`);
    return record;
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
