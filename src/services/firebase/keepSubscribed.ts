import { RetryTimer } from '../sync/RetryTimer';
import type { Unsubscribe } from '../sync/SyncServer';

export interface SubscriptionControls {
  /** Ends this subscription and starts the next at once. */
  restart(): void;
  /** The error callback for `onSnapshot`. */
  handleError(): void;
}

/** Firestore ends a listener at its first error. This subscribes again, with backoff. */
export function keepSubscribed(
  subscribe: (controls: SubscriptionControls) => Unsubscribe,
  onError?: () => void,
): Unsubscribe {
  const retryTimer = new RetryTimer(restart);
  let isStopped = false;
  let unsubscribe = subscribe({ restart, handleError });

  function restart(): void {
    if (isStopped) return;
    unsubscribe();
    unsubscribe = subscribe({ restart, handleError });
  }

  function handleError(): void {
    if (isStopped) return;
    retryTimer.schedule();
    onError?.();
  }

  return () => {
    isStopped = true;
    retryTimer.reset();
    unsubscribe();
  };
}
