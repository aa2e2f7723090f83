import { computeOrderTotals, formatAmount } from '@snaptill/domain';
import { useEffect, useRef } from 'react';

import { useConfirm } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSession, useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';
import { isLivePhase } from '../../stores/checkout/PaymentState';

/** Opens Review order whenever a payment is live without it, as after a restart. */
function useLivePaymentRedirect(): void {
  const navigation = useAppNavigation();
  const isLive = useSessionStore('payment', (state) => isLivePhase(state.phase));
  const { payment } = useSession();
  // The approval can arrive between the creation of the stores and the first render.
  const wasPaidAtLaunchRef = useRef(payment.getState().phase === 'paid');

  useEffect(() => {
    const isReviewNeeded = isLive || wasPaidAtLaunchRef.current;
    wasPaidAtLaunchRef.current = false;
    if (!isReviewNeeded) return;
    const { routes } = navigation.getState();
    if (routes.length === 1) navigation.navigate('Tabs', { screen: 'Checkout' });
    navigation.navigate('ReviewOrder', undefined, { pop: true });
  }, [isLive, navigation]);
}

/** Tells the seller of a card that paid although they had cancelled, and offers the refund. */
function usePaidAfterCancelDialog(): void {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { cancellations, services } = useSession();
  const order = useSessionStore('cancellations', (state) => state.paidOrders[0]);
  // The dialog waits until the current customer has paid.
  const isPaying = useSessionStore('payment', ({ phase }) => isLivePhase(phase));
  const askedIdRef = useRef<string>(undefined);

  useEffect(() => {
    if (!order || isPaying || askedIdRef.current === order.transactionId) return;
    const { transactionId, lines, currency } = order;
    const amount = formatAmount(
      computeOrderTotals(lines).totalMinor,
      currency,
      services.device.locale,
    );
    askedIdRef.current = transactionId;
    void confirm({
      title: t('checkout.payment.paidAfterCancel.title'),
      message: t('checkout.payment.paidAfterCancel.message', { amount }),
      confirmLabel: t('checkout.payment.paidAfterCancel.confirm'),
      cancelLabel: t('checkout.payment.paidAfterCancel.dismiss'),
    }).then((isConfirmed) => {
      cancellations.getState().dismissPaidOrder(transactionId);
      if (isConfirmed) navigation.push('Receipt', { transactionId });
    });
  }, [order, isPaying, cancellations, confirm, navigation, services]);
}

/** Mounted once above the tabs. Brings the seller back to card payments that need them. */
export function usePaymentRecovery(): void {
  useLivePaymentRedirect();
  usePaidAfterCancelDialog();
}
