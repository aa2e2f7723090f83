import type { SyncSession } from '../sync/SyncSession';

const FIRST_DELAY_MS = 3_000;
const MAX_DELAY_MS = 60_000;
const BACKOFF_FACTOR = 1.3;

export interface Poller {
  /** Polls at once if a poll is needed, and restarts the backoff. */
  pollNow(): void;
  /** Polls after the current delay if a poll is needed. */
  pollLater(): void;
}

/**
 * Repeats `poll` with backoff while the app is online and `isNeeded` returns true. Polls never
 * overlap. A poll that rejects is repeated like any other. Reconnecting polls at once.
 */
export function createPoller(
  { connection, onDispose }: SyncSession,
  isNeeded: () => boolean,
  poll: () => Promise<void>,
): Poller {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = FIRST_DELAY_MS;
  let isPolling = false;
  let isDisposed = false;

  function canPoll(): boolean {
    return !isDisposed && !isPolling && connection.getState().isOnline && isNeeded();
  }

  async function runPoll(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    if (!canPoll()) return;
    isPolling = true;
    await poll().catch(() => undefined);
    isPolling = false;
    pollLater();
  }

  function pollLater(): void {
    if (timer !== undefined || !canPoll()) return;
    timer = setTimeout(runPoll, delayMs);
    delayMs = Math.min(delayMs * BACKOFF_FACTOR, MAX_DELAY_MS);
  }

  function pollNow(): void {
    delayMs = FIRST_DELAY_MS;
    void runPoll();
  }

  const unsubscribe = connection.subscribe((state, previous) => {
    if (state.isOnline && !previous.isOnline) pollNow();
  });
  onDispose(() => {
    isDisposed = true;
    clearTimeout(timer);
    unsubscribe();
  });
  return { pollNow, pollLater };
}
