import type { Logger } from 'pino';

import { retryOnDeadlock } from './transaction';

const FLUSH_DELAY_MS = 200;

/** Collects items for FLUSH_DELAY_MS and writes them together. A crash or a failed write loses them. */
export class WriteBuffer<Item> {
  private readonly items: Item[] = [];
  private flushTimer: NodeJS.Timeout | undefined;
  private lastFlush = Promise.resolve();

  constructor(
    private readonly name: string,
    private readonly logger: Logger,
    private readonly writeItems: (items: Item[]) => Promise<unknown>,
  ) {}

  addItem(item: Item): void {
    this.items.push(item);
    this.flushTimer ??= setTimeout(() => void this.flushItems(), FLUSH_DELAY_MS);
  }

  /** Resolves when every item added so far has been written or lost. */
  flushItems(): Promise<void> {
    this.lastFlush = this.lastFlush
      .then(async () => {
        clearTimeout(this.flushTimer);
        this.flushTimer = undefined;
        const items = this.items.splice(0);
        if (items.length > 0) await retryOnDeadlock(() => this.writeItems(items));
      })
      .catch((error: unknown) => this.logger.warn({ err: error }, `Writing ${this.name} failed`));
    return this.lastFlush;
  }
}
