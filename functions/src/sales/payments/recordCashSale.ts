import { createHash } from 'node:crypto';

import { buildCashTransaction, type CashSale, type Transaction } from '@snaptill/domain';

import type { SaleContext } from '../SaleContext';
import { loadSaleOrDraft } from '../storage/loadSale';
import { updateSale } from '../storage/updateSale';

/** Records money that is already taken, so it refuses no well-formed sale of an existing account. */
export async function recordCashSale(
  context: SaleContext,
  uid: string,
  cashSale: CashSale,
): Promise<Transaction> {
  // A device clock that runs ahead must not date a sale in the future.
  const paidAt = Math.min(cashSale.paidAt, context.getTime());
  const initial = await loadSaleOrDraft(context, uid, cashSale);
  const sale = await updateSale(context.db, initial, (current) =>
    current.status === 'draft' ? buildCashTransaction({ ...cashSale, paidAt }, current) : current,
  );
  if (sale.paymentMethod === 'cash') return sale;

  // A card sale has this id. The cash is recorded beside it, under an id that a replay repeats.
  const transactionId = createHash('sha256').update(`${cashSale.transactionId}/cash`).digest('hex');
  return recordCashSale(context, uid, { ...cashSale, transactionId });
}
