import { AppError, getErrorCode } from '../AppError';
import { createTaskQueue } from './createTaskQueue';
import type { OutboxEntry, ProductEdit, SaleEntry } from './outboxEntry';
import { RetryTimer } from './RetryTimer';
import { selectRequiredEntries } from './selectRequiredEntries';
import { sendCashSale, type SaleSenderDependencies } from './sendCashSale';
import type { EditOutcome } from './SyncServer';
import { takeIndependentEdits } from './takeIndependentEdits';

export interface ReplayerDependencies extends SaleSenderDependencies {
  isOnline(): boolean;
  onEditsRejected(outcomes: EditOutcome[]): void;
  /** Called once for each sale that the server refuses. The sale is kept and sent again. */
  onSaleRefused(): void;
}

/** Sends the outbox in order. A sale that fails is deferred, so that it blocks nothing behind it. */
export class OutboxReplayer {
  private readonly retryTimer = new RetryTimer(() => this.retryNow());
  /** Serializes the steps of a run and those of `flushProducts`. */
  private readonly enqueue = createTaskQueue();
  private readonly refusedSaleIds = new Set<string>();
  private readonly deferredSaleIds = new Set<string>();
  /** Set when a sale's request got no response: each further sale would wait for a timeout too. */
  private areSalesDeferred = false;
  private currentRun?: Promise<void>;
  private isStopped = false;

  constructor(private readonly dependencies: ReplayerDependencies) {}

  /** Sends what is not deferred. */
  start(): void {
    this.run().catch(() => undefined);
  }

  /** Sends everything, without waiting for the backoff. */
  retryNow(): void {
    this.deferredSaleIds.clear();
    this.areSalesDeferred = false;
    this.start();
  }

  /** Resolves once nothing is left but sales that the server refuses. */
  async flush(): Promise<void> {
    this.areSalesDeferred = false;
    do await this.run();
    while (this.getNextEntry());
    if (this.areSalesDeferred) throw new AppError('offline', 'a cash sale could not be sent');
  }

  /** Sends the edits of `productIds` ahead of unrelated entries. Resolves once none is left. */
  async flushProducts(productIds: readonly string[]): Promise<void> {
    const { mirror, outbox } = this.dependencies.catalog;
    const requestedIds = new Set(productIds);
    const hasPendingEdit = (productId: string): boolean =>
      outbox.getProductEntries(productId).some(({ kind }) => kind !== 'sale');
    if (!productIds.some(hasPendingEdit)) return;

    await this.enqueue(async () => {
      while (productIds.some(hasPendingEdit)) {
        await this.sendNext(selectRequiredEntries(this.getSendableEntries(), requestedIds, mirror));
      }
    });
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimer.reset();
  }

  private run(): Promise<void> {
    this.currentRun ??= this.sendAll().then(
      () => this.finishRun(true),
      (error: unknown) => {
        this.finishRun(false);
        throw error;
      },
    );
    return this.currentRun;
  }

  private finishRun(hasSucceeded: boolean): void {
    this.currentRun = undefined;
    const { catalog, isOnline } = this.dependencies;
    if (this.isStopped || !isOnline() || catalog.outbox.getPendingCount() === 0) {
      this.retryTimer.reset();
    } else if (hasSucceeded && this.getNextEntry()) {
      this.start();
    } else {
      this.retryTimer.schedule();
    }
  }

  private async sendAll(): Promise<void> {
    while (this.getNextEntry()) {
      await this.enqueue(() => this.sendNext([...this.getSendableEntries()]));
    }
  }

  /** Sends the first of `entries`: one sale, or an edit with the independent edits after it. */
  private async sendNext(entries: readonly OutboxEntry[]): Promise<void> {
    const { catalog, isOnline } = this.dependencies;
    if (this.isStopped || !isOnline()) {
      throw new AppError('offline', 'the outbox cannot be sent while offline');
    }
    const [firstEntry] = entries;
    if (firstEntry?.kind === 'sale') await this.sendSale(firstEntry);
    else if (firstEntry) await this.sendEdits(takeIndependentEdits(entries, catalog.mirror));
  }

  private *getSendableEntries(): Generator<OutboxEntry, undefined> {
    for (const entry of this.dependencies.catalog.outbox.getEntries()) {
      const isDeferred = this.areSalesDeferred || this.deferredSaleIds.has(entry.id);
      if (entry.kind !== 'sale' || !isDeferred) yield entry;
    }
  }

  private getNextEntry(): OutboxEntry | undefined {
    return this.getSendableEntries().next().value;
  }

  private async sendEdits(edits: readonly ProductEdit[]): Promise<void> {
    const { catalog, server, onEditsRejected } = this.dependencies;
    const outcomes = await server.replayEdits(edits);
    if (this.isStopped) return;

    // An edit that is replayed after a kill can find that a later edit of this outbox replaced it.
    const rejectedOutcomes = outcomes.filter(
      ({ rejection, winningEditId = '' }) => rejection && !catalog.outbox.isPending(winningEditId),
    );
    catalog.receive(
      outcomes.flatMap(({ record }) => record ?? []),
      edits,
    );
    if (rejectedOutcomes.length > 0) onEditsRejected(rejectedOutcomes);
  }

  private async sendSale(entry: SaleEntry): Promise<void> {
    try {
      await sendCashSale(this.dependencies, entry);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'offline') {
        this.areSalesDeferred = true;
        return;
      }
      this.deferredSaleIds.add(entry.id);
      if (this.isStopped || this.refusedSaleIds.has(entry.id)) return;
      this.refusedSaleIds.add(entry.id);
      this.dependencies.onSaleRefused();
    }
  }
}
