import type { CashSale, Order } from '../api/saleEndpoints';
import type { Transaction } from '../schemas/transaction';
import { computeOrderTotals } from '../tax/computeOrderTotals';
import { getLocalDate } from './getLocalDate';

export type Seller = Pick<Transaction, 'ownerId' | 'businessName'>;

/** Returns the draft card sale for `order`, with totals computed from its lines. */
export function buildTransaction(order: Order, seller: Seller, createdAt: number): Transaction {
  const totals = computeOrderTotals(order.lines);
  return {
    id: order.transactionId,
    ownerId: seller.ownerId,
    status: 'draft',
    lines: order.lines,
    ...totals,
    currency: order.currency,
    paymentMethod: 'card',
    taxIds: totals.taxLines.map((taxLine) => taxLine.taxId),
    businessName: seller.businessName,
    createdAt,
    utcOffsetMinutes: order.utcOffsetMinutes,
    attempts: [],
    hasUnresolvedAttempt: false,
    refundedMinor: 0,
    refundedQtys: order.lines.map(() => 0),
  };
}

/** Returns `transaction` as paid at `paidAt`. The server adds the receipt number. */
export function toPaidTransaction(transaction: Transaction, paidAt: number): Transaction {
  const localDate = getLocalDate(paidAt, transaction.utcOffsetMinutes);
  return { ...transaction, status: 'paid', paidAt, localDate };
}

/** Returns the paid sale for `cashSale`, without a receipt number. */
export function buildCashTransaction(cashSale: CashSale, seller: Seller): Transaction {
  const draft = buildTransaction(cashSale, seller, cashSale.paidAt);
  return {
    ...toPaidTransaction(draft, cashSale.paidAt),
    paymentMethod: 'cash',
    tenderedMinor: Math.max(cashSale.tenderedMinor, draft.totalMinor),
  };
}
