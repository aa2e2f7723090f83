import { computeOrderTotals, formatAmount, type Order } from '@snaptill/domain';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useConfirm } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSession, useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';
import { matchesOrder } from '../../stores/checkout/draft';
import { isLivePhase } from '../../stores/checkout/PaymentState';

/** Tells the seller of a card that paid although they had cancelled, and offers the refund. */
export function usePaidAfterCancelDialog(): void {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { cart, cancellations, services } = useSession();
  const paidOrder = useSessionStore('cancellations', (state) => state.paidOrders[0]);
  const isPaying = useSessionStore('payment', ({ phase }) => isLivePhase(phase));
  const askedIdRef = useRef<string>(undefined);

  const askSeller = useEffectEvent(async (order: Order) => {
    const { transactionId, lines, currency } = order;
    const amount = formatAmount(
      computeOrderTotals(lines).totalMinor,
      currency,
      services.device.locale,
    );
    // A cancellation keeps the cart, which the seller could now charge a second time.
    const isStillInCart = (): boolean => matchesOrder(cart.getState(), currency, order);
    const variant = isStillInCart() ? 'stillInCart' : 'notInCart';

    const shouldOpenReceipt = await confirm({
      title: t('checkout.payment.paidAfterCancel.title'),
      message: t(`checkout.payment.paidAfterCancel.${variant}.message`, { amount }),
      confirmLabel: t('checkout.payment.paidAfterCancel.confirm'),
      cancelLabel: t(`checkout.payment.paidAfterCancel.${variant}.dismiss`),
    });
    cancellations.getState().dismissPaidOrder(transactionId);
    if (shouldOpenReceipt) navigation.push('Receipt', { transactionId });
    else if (isStillInCart()) cart.getState().clear();
  });

  useEffect(() => {
    if (!paidOrder || isPaying || askedIdRef.current === paidOrder.transactionId) return;
    askedIdRef.current = paidOrder.transactionId;
    void askSeller(paidOrder);
  }, [paidOrder, isPaying]);
}
