import {
  toPaidTransaction,
  transactionLinesSchema,
  type EndpointRequest,
  type Order,
  type PaymentAttempt,
  type Transaction,
} from '@snaptill/domain';

import { ApiError } from '../../shared/ApiError';
import { requireTerminal, type SaleContext } from '../SaleContext';
import { loadSale, loadSaleOrDraft } from '../storage/loadSale';
import { updateSale } from '../storage/updateSale';
import { requirePairedTerminalId } from '../terminals/pairing';
import { sendRequest } from '../terminals/terminalRequests';
import { canStartAttempt, startAttempt } from './attemptTransitions';
import { buildPaymentRequest, resolveSale, settleAttempt } from './resolveSale';

function assertSameOrder(sale: Transaction, order: Pick<Order, 'currency' | 'lines'>): void {
  // Parsing puts the keys in the schema's order.
  const [saleText, orderText] = [sale, order].map(({ currency, lines }) =>
    JSON.stringify([currency, transactionLinesSchema.parse(lines)]),
  );
  if (saleText !== orderText) {
    throw new ApiError('order_changed', `lines or currency differ from those of sale ${sale.id}`);
  }
}

async function chargeCard(
  context: SaleContext,
  sale: Transaction,
  attemptId: string,
): Promise<Transaction> {
  requireTerminal(context);
  const terminalId = await requirePairedTerminalId(context.db, sale.ownerId);

  let attempt: PaymentAttempt | undefined;
  const storedSale = await updateSale(context.db, sale, (current) => {
    assertSameOrder(current, sale);
    attempt = undefined;
    // Of concurrent calls, only the first stores an attempt, and only that one sends a request.
    if (!canStartAttempt(current) || current.attempts.length > sale.attempts.length) return current;
    attempt = { id: attemptId, terminalId, status: 'open', startedAt: context.getTime() };
    return startAttempt(current, attempt);
  });
  if (!attempt) return storedSale;

  const request = buildPaymentRequest(storedSale, attempt);
  const observation = await sendRequest(context, request, attempt.startedAt, {
    isWithdrawn: async () =>
      (await loadSale(context, sale.ownerId, sale.id)).status === 'cancelled',
  });
  return settleAttempt(context, storedSale, attempt, observation);
}

export async function collectPayment(
  context: SaleContext,
  uid: string,
  request: EndpointRequest<'collectPayment'>,
): Promise<Transaction> {
  const sale = await loadSaleOrDraft(context, uid, request);
  assertSameOrder(sale, request);
  if (sale.attempts.some(({ id }) => id === request.attemptId)) return sale;

  if (sale.totalMinor === 0) {
    return updateSale(context.db, sale, (current) => {
      assertSameOrder(current, request);
      return current.status === 'draft' ? toPaidTransaction(current, context.getTime()) : current;
    });
  }

  const resolvedSale = await resolveSale(context, sale);
  // A call that arrives while the sale awaits payment is a second tap, never a Retry.
  return sale.status !== 'awaiting_payment' && canStartAttempt(resolvedSale)
    ? chargeCard(context, resolvedSale, request.attemptId)
    : resolvedSale;
}
