import type { CashSale } from '@snaptill/domain';

import { getErrorMessage, t } from '../../i18n';
import { buildOrder, isLocked } from './draft';
import type { PaymentContext } from './PaymentState';

/** Stores the sale in the draft first, so that `resumeCashSale` can finish after a kill. */
async function recordCashSale(context: PaymentContext, cashSale: CashSale): Promise<void> {
  const { saveDraft, updateDraft } = context.cart.getState();
  try {
    await saveDraft({ cashSale });
    await context.session.cashSales.getState().recordCashSale(cashSale);
  } catch (error) {
    updateDraft({ cashSale: undefined });
    throw error;
  }
}

export async function payCash(context: PaymentContext, tenderedMinor: number): Promise<void> {
  const { session, cart } = context;
  const { lines, totals, abandonCardPayment } = cart.getState();
  if (isLocked(cart.getState()) || lines.length === 0) return;
  if (tenderedMinor < totals.totalMinor) {
    throw new RangeError(
      `tenderedMinor must be at least ${totals.totalMinor}, got ${tenderedMinor}`,
    );
  }

  abandonCardPayment();
  const paidAt = session.services.device.getTime();
  const order = buildOrder(cart.getState(), session.profile.getState().profile.currency, paidAt);
  await recordCashSale(context, { ...order, tenderedMinor, paidAt });
  context.completeSale({ order });
}

/** Completes a cash sale that the app was recording when it stopped. Recording is idempotent. */
export async function resumeCashSale(context: PaymentContext): Promise<void> {
  const { session, cart } = context;
  const { cashSale, lines, startTransaction } = cart.getState();
  if (!cashSale) return;
  try {
    await session.cashSales.getState().recordCashSale(cashSale);
    startTransaction([]);
    session.notify({ tone: 'info', title: t('checkout.cash.resumed') });
  } catch (error) {
    // The server may have this `transactionId`, and would drop the next sale under it as a replay.
    startTransaction(lines);
    session.notify({ tone: 'error', title: getErrorMessage(error) });
  }
}
