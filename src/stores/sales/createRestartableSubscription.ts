import type { Unsubscribe } from '../../services/sales/subscribeToDocuments';
import type { SalesContext } from './SalesContext';

/**
 * Returns a function that runs `subscribe` and then ends the previous subscription. In that order,
 * Firestore keeps a query that both share instead of reading its documents again.
 */
export function createRestartableSubscription(
  { onDispose }: SalesContext,
  subscribe: () => Unsubscribe,
): () => void {
  let unsubscribe: Unsubscribe | undefined;
  onDispose(() => unsubscribe?.());
  return () => {
    const unsubscribePrevious = unsubscribe;
    unsubscribe = subscribe();
    unsubscribePrevious?.();
  };
}
