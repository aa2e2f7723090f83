import { computeOrderTotals, type OrderTotals, type TransactionLine } from '@snaptill/domain';
import { useMemo } from 'react';

import { useMoney, type Money } from '../../../hooks/useMoney';
import { useSessionStore } from '../../../hooks/useSession';

export interface ReviewedOrder {
  lines: readonly TransactionLine[];
  totals: OrderTotals;
  money: Money;
}

/** Returns the order that was sent for payment, or the cart while there is none. */
export function useReviewedOrder(): ReviewedOrder {
  const paidOrder = useSessionStore('payment', (state) => state.paidSale?.order);
  const cardOrder = useSessionStore('cart', (state) => state.cardPayment?.order);
  const cartLines = useSessionStore('cart', (state) => state.lines);
  const order = paidOrder ?? cardOrder;
  const lines = order?.lines ?? cartLines;
  const totals = useMemo(() => computeOrderTotals(lines), [lines]);
  return { lines, totals, money: useMoney(order?.currency) };
}
