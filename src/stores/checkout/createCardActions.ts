import { getErrorCode, type ErrorCode } from '../../services/AppError';
import { applyTransaction } from './applyTransaction';
import { buildOrder, isLocked, type CardPayment } from './draft';
import { followCardPayment } from './followCardPayment';
import type { PaymentContext, PaymentState, SubscribeToTransaction } from './PaymentState';
import { waitWithTimeout } from './waitWithTimeout';

/** How long the seller waits for a cancellation before it is left to the queue. */
export const CANCEL_TIMEOUT_MS = 8_000;

/** After any other failure of `collectPayment`, the request may have reached the terminal. */
const REFUSAL_CODES: readonly ErrorCode[] = [
  'terminals_unconfigured',
  'terminal_not_paired',
  'terminal_not_assigned',
  'order_changed',
  'invalid_request',
  'unauthenticated',
  'profile_missing',
];

export function createCardActions(
  context: PaymentContext,
  subscribeToTransaction: SubscribeToTransaction,
): Pick<PaymentState, 'collect' | 'cancel'> {
  const { session, cart, cancellations, getStatus, setStatus } = context;
  const { api, connection } = session;
  const { device } = session.services;
  let inFlightAttemptId: string | undefined;

  const poller = followCardPayment(
    context,
    subscribeToTransaction,
    () => inFlightAttemptId !== undefined && isCurrentAttempt(inFlightAttemptId),
  );

  function isCurrentAttempt(attemptId: string): boolean {
    const isCancelling = getStatus().phase === 'cancelling';
    return cart.getState().cardPayment?.attemptId === attemptId && !isCancelling;
  }

  /** A sale whose cancellation is unconfirmed may have been paid, and for the same items. */
  async function waitForCancellations(): Promise<void> {
    const { pendingOrders, sendPendingOrders } = cancellations.getState();
    if (pendingOrders.length === 0) return;
    setStatus({ phase: 'checking' });
    await waitWithTimeout(CANCEL_TIMEOUT_MS, sendPendingOrders());
  }

  /** Resolves to false if the seller cancelled meanwhile. */
  async function prepareAttempt(cardPayment: CardPayment): Promise<boolean> {
    // The server resolves an unknown attempt before it sends another.
    const requestPhase = getStatus().transaction?.hasUnresolvedAttempt ? 'checking' : 'waiting';
    setStatus({ phase: connection.getState().pendingCount > 0 ? 'syncing' : requestPhase });
    await cart.getState().saveDraft({ cardPayment });
    const productIds = cardPayment.order.lines.flatMap((line) => line.productId ?? []);
    await connection.getState().flushProducts(productIds);
    if (isCurrentAttempt(cardPayment.attemptId)) await waitForCancellations();
    if (!isCurrentAttempt(cardPayment.attemptId)) return false;
    setStatus({ phase: requestPhase });
    return true;
  }

  /** Returns to the state before an attempt that certainly did not reach the terminal. */
  function revertAttempt(previousPayment: CardPayment | undefined, error?: unknown): void {
    const { lines, updateDraft, startTransaction } = cart.getState();
    if (previousPayment) updateDraft({ cardPayment: previousPayment });
    else startTransaction(lines);
    setStatus({ phase: previousPayment ? 'declined' : 'idle', error });
  }

  async function collect(): Promise<void> {
    const draft = cart.getState();
    const previousPayment = draft.cardPayment;
    if (isLocked(draft) || getStatus().phase === 'cancelling') return;
    if (!previousPayment && draft.lines.length === 0) return;

    const { currency } = session.profile.getState().profile;
    const order = previousPayment?.order ?? buildOrder(draft, currency, device.getTime());
    const attemptId = device.createId();
    let isSent = false;
    setStatus({ error: undefined });
    try {
      connection.getState().assertOnline();
    } catch (error) {
      return setStatus({ error });
    }

    inFlightAttemptId = attemptId;
    try {
      if (!(await prepareAttempt({ order, attemptId }))) return;
      // The seller decides about a cancelled sale that was paid before another card is charged.
      if (cancellations.getState().paidOrders.length > 0) return revertAttempt(previousPayment);
      isSent = true;
      applyTransaction(
        context,
        await api.call('collectPayment', { ...order, attemptId }),
        attemptId,
      );
    } catch (error) {
      if (!isCurrentAttempt(attemptId)) return;
      if (!isSent || REFUSAL_CODES.includes(getErrorCode(error)))
        revertAttempt(previousPayment, error);
      else if (getStatus().phase === 'waiting') setStatus({ phase: 'checking' });
    } finally {
      if (inFlightAttemptId === attemptId) inFlightAttemptId = undefined;
      poller.pollNow();
    }
  }

  async function cancel(): Promise<void> {
    const order = cart.getState().cardPayment?.order;
    if (!order || getStatus().phase === 'cancelling') return;
    setStatus({ phase: 'cancelling', error: undefined });

    const transaction = connection.getState().isOnline
      ? await waitWithTimeout(CANCEL_TIMEOUT_MS, api.call('cancelPayment', order)).catch(
          () => undefined,
        )
      : undefined;
    if (transaction) applyTransaction(context, transaction);
    if (cart.getState().transactionId === order.transactionId) cart.getState().abandonCardPayment();
  }

  return { collect, cancel };
}
