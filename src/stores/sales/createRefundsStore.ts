import {
  computeRefund,
  formatAmount,
  type Refund,
  type RefundSelection,
  type Transaction,
} from '@snaptill/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorCode } from '../../services/AppError';
import { getUtcOffsetMinutes } from '../../services/device/getUtcOffsetMinutes';
import type { Unsubscribe } from '../../services/sales/subscribeToDocuments';
import { buildRefundNotice } from './buildRefundNotice';
import { getRefundPhase, isRefundSettled, type RefundFlow } from './RefundFlow';
import type { SalesContext } from './SalesContext';

export interface RefundsState {
  /** By transaction id. An unsettled flow outlives its screen, so its `refundId` is not lost. */
  flows: Readonly<Record<string, RefundFlow | undefined>>;
  /** Does nothing while the sale has a flow. Rejects with `offline` if nothing was sent. */
  startRefund(sale: Transaction, selections: RefundSelection[], restock: boolean): Promise<void>;
  /** Sends an interrupted flow's request again, with the same `refundId`. */
  resendRefund(transactionId: string): Promise<void>;
  /** Removes an interrupted flow that the server has no record of, and else shows its refund. */
  discardRefund(transactionId: string): Promise<void>;
  /** Removes the sale's flow if it has settled. */
  dismissRefund(transactionId: string): void;
  /**
   * Marks the sale's flow as on screen until the returned function is called, which also dismisses
   * it. A flow that settles off screen is reported in a toast.
   */
  watchRefund(transactionId: string): () => void;
}

export function createRefundsStore(
  context: SalesContext,
  onSettled: (sale: Transaction, refund: Refund) => void,
): StoreApi<RefundsState> {
  const { api, cashSales, connection, device, queries } = context;
  const unsubscribersBySaleId = new Map<string, Unsubscribe>();
  const watchedSaleIds = new Set<string>();
  context.onDispose(() => unsubscribersBySaleId.forEach((unsubscribe) => unsubscribe()));

  const store = createStore<RefundsState>(() => ({
    flows: {},
    startRefund,
    resendRefund,
    discardRefund,
    dismissRefund,
    watchRefund(transactionId) {
      watchedSaleIds.add(transactionId);
      return () => {
        watchedSaleIds.delete(transactionId);
        dismissRefund(transactionId);
      };
    },
  }));

  function getFlow(transactionId: string): RefundFlow | undefined {
    return store.getState().flows[transactionId];
  }

  function setFlow(transactionId: string, flow: RefundFlow | undefined): void {
    store.setState(({ flows }) => ({ flows: { ...flows, [transactionId]: flow } }));
  }

  function dismissRefund(transactionId: string): void {
    const flow = getFlow(transactionId);
    if (flow && isRefundSettled(flow)) setFlow(transactionId, undefined);
  }

  function unsubscribeFromRefund(transactionId: string): void {
    unsubscribersBySaleId.get(transactionId)?.();
    unsubscribersBySaleId.delete(transactionId);
  }

  function notifyOutcome(flow: RefundFlow): void {
    const amount = formatAmount(flow.totalMinor, flow.sale.currency, device.locale);
    context.notify(buildRefundNotice(getRefundPhase(flow) === 'completed', amount));
  }

  /** The call and the listener race. Whichever settles the flow first decides its outcome. */
  function updateFlow(request: RefundFlow['request'], changes: Partial<RefundFlow>): void {
    const { transactionId, refundId } = request;
    const current = getFlow(transactionId);
    if (current?.request.refundId !== refundId || isRefundSettled(current)) return;
    const flow = { ...current, ...changes };
    setFlow(transactionId, flow);
    if (!isRefundSettled(flow)) return;

    unsubscribeFromRefund(transactionId);
    if (flow.refund) onSettled(flow.sale, flow.refund);
    if (watchedSaleIds.has(transactionId)) return;
    notifyOutcome(flow);
    dismissRefund(transactionId);
  }

  function subscribeToRefund(request: RefundFlow['request']): Unsubscribe {
    return queries.subscribeToRefundsOfSale(request.transactionId, {
      onChange(refunds) {
        const refund = refunds.find(({ id }) => id === request.refundId);
        if (refund) updateFlow(request, { refund });
      },
      // The response of the call, or of its retry, carries the same outcome.
      onError: () => undefined,
    });
  }

  async function sendRequest(request: RefundFlow['request']): Promise<void> {
    try {
      const { unsyncedSales } = cashSales.getState();
      const isUnsynced = unsyncedSales.some((sale) => sale.transactionId === request.transactionId);
      if (isUnsynced) await connection.getState().flushOutbox();
      updateFlow(request, { isSending: false, refund: await api.call('refundSale', request) });
    } catch (error) {
      updateFlow(request, { isSending: false, error });
    }
  }

  async function startRefund(
    sale: Transaction,
    selections: RefundSelection[],
    restock: boolean,
  ): Promise<void> {
    if (getFlow(sale.id)) return;
    connection.getState().assertOnline();
    const { totalMinor } = computeRefund(sale, selections);
    const request = {
      transactionId: sale.id,
      refundId: device.createId(),
      selections,
      restock,
      utcOffsetMinutes: getUtcOffsetMinutes(device.getTime()),
    };
    setFlow(sale.id, { sale, request, totalMinor, isSending: true });
    unsubscribersBySaleId.set(sale.id, subscribeToRefund(request));
    await sendRequest(request);
  }

  async function resendRefund(transactionId: string): Promise<void> {
    const flow = getFlow(transactionId);
    if (!flow || getRefundPhase(flow) !== 'interrupted') return;
    connection.getState().assertOnline();
    updateFlow(flow.request, { isSending: true, error: undefined });
    await sendRequest(flow.request);
  }

  async function discardRefund(transactionId: string): Promise<void> {
    const flow = getFlow(transactionId);
    if (!flow || getRefundPhase(flow) !== 'interrupted') return;
    connection.getState().assertOnline();
    const { request } = flow;
    try {
      updateFlow(request, {
        refund: await api.call('checkRefund', { refundId: request.refundId }),
      });
    } catch (error) {
      if (getErrorCode(error) !== 'not_found') throw error;
      // The request was sent again, or its refund appeared, during the check.
      if (getFlow(transactionId) !== flow) return;
      unsubscribeFromRefund(transactionId);
      setFlow(transactionId, undefined);
    }
  }

  return store;
}
