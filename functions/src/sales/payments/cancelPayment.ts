import { canTransition, type Order, type Transaction } from '@snaptill/domain';

import type { SaleContext } from '../SaleContext';
import { loadSaleOrDraft } from '../storage/loadSale';
import { updateSale } from '../storage/updateSale';
import { resolveSale } from './resolveSale';

/** Cancels the sale unless it is paid. An attempt that stays open is reversed if it is approved. */
export async function cancelPayment(
  context: SaleContext,
  uid: string,
  order: Order,
): Promise<Transaction> {
  const sale = await loadSaleOrDraft(context, uid, order);
  const resolvedSale = await resolveSale(context, sale, { isCancelling: true });
  const finalSale = await updateSale(context.db, resolvedSale, (current) =>
    canTransition(current.status, 'cancelled')
      ? { ...current, status: 'cancelled', declineReason: undefined }
      : current,
  );
  // A concurrent `collectPayment` started an attempt, which would keep the terminal asking for a card.
  return finalSale.attempts.length > sale.attempts.length
    ? resolveSale(context, finalSale)
    : finalSale;
}
