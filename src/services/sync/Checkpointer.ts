import { createTaskQueue } from './createTaskQueue';
import type { LocalCatalog } from './LocalCatalog';
import { RetryTimer } from './RetryTimer';

/** A bulk change dirties every chunk at each step. This rate keeps the rewriting in proportion. */
const MAX_RECORDS_PER_SECOND = 2_500;

/** Decides when the local catalogue is stored. What a kill loses is downloaded or replayed again. */
export class Checkpointer {
  private readonly enqueue = createTaskQueue();
  private readonly retryTimer = new RetryTimer(() => this.requestSave());
  private cooldownTimer?: ReturnType<typeof setTimeout>;
  private isBusy = false;
  private isSaveRequested = false;
  private isFailing = false;
  private isStopped = false;

  /** `onFailure` is called once for each run of consecutive failures. */
  constructor(
    private readonly catalog: LocalCatalog,
    private readonly onFailure: () => void,
  ) {}

  /** Saves now, or once the cooldown after the previous save has passed. */
  requestSave(): void {
    this.isSaveRequested = true;
    if (!this.isBusy) void this.saveNow();
  }

  /** Never rejects: a failed save is reported and retried. */
  saveNow(): Promise<void> {
    this.isBusy = true;
    return this.enqueue(async () => {
      clearTimeout(this.cooldownTimer);
      this.isSaveRequested = false;
      const recordCount = await this.save();
      if (this.isStopped) return;
      this.cooldownTimer = setTimeout(
        () => {
          this.isBusy = false;
          if (this.isSaveRequested) this.requestSave();
        },
        (recordCount * 1000) / MAX_RECORDS_PER_SECOND,
      );
    });
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.cooldownTimer);
    this.retryTimer.reset();
  }

  private async save(): Promise<number> {
    try {
      const recordCount = await this.catalog.save();
      this.isFailing = false;
      this.retryTimer.reset();
      return recordCount;
    } catch {
      if (this.isStopped) return 0;
      if (!this.isFailing) this.onFailure();
      this.isFailing = true;
      this.retryTimer.schedule();
      return 0;
    }
  }
}
