const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Schedules `retry` with exponential backoff. */
export class RetryTimer {
  private delayMs = INITIAL_DELAY_MS;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly retry: () => void) {}

  /** Does nothing while a retry is already scheduled. */
  schedule(): void {
    if (this.timer !== undefined) return;
    this.timer = setTimeout(() => {
      this.timer = undefined;
      this.retry();
    }, this.delayMs);
    this.delayMs = Math.min(this.delayMs * 2, MAX_DELAY_MS);
  }

  /** Cancels the scheduled retry and returns to the initial delay. */
  reset(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.delayMs = INITIAL_DELAY_MS;
  }
}
