import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { Button, EmptyState, showToast } from '../../components/ui';
import { useSession, useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { isLivePhase } from '../../stores/checkout/PaymentState';
import { Screen } from '../shared/Screen';
import { LivePaymentControls } from './review/LivePaymentControls';
import { OrderReview } from './review/OrderReview';
import { PaymentButtons } from './review/PaymentButtons';
import { PaymentProgress } from './review/PaymentProgress';
import { useReviewedOrder } from './review/useReviewedOrder';
import { useReceiptRedirect } from './useReceiptRedirect';

function showCancelledToast(isQueued: boolean): void {
  if (!isQueued) return showToast({ tone: 'success', title: t('checkout.payment.cancelled') });
  showToast({
    tone: 'warning',
    title: t('checkout.payment.cancelQueued'),
    detail: t('checkout.payment.cancelQueuedDetail'),
  });
}

/** Approved on this screen replaces the notice of a late approval. Under Cash, it does not. */
function useApprovalAcknowledgement(): void {
  const { salesAttention } = useSession();
  const isFocused = useIsFocused();
  const paidSale = useSessionStore('payment', (state) => state.paidSale?.cardTransaction);

  useEffect(() => {
    if (isFocused && paidSale?.notice === 'paid_late')
      salesAttention.getState().markNoticeShown(paidSale);
  }, [isFocused, paidSale, salesAttention]);
}

export function ReviewOrderScreen({ navigation }: ScreenProps<'ReviewOrder'>): ReactNode {
  const { cart, payment, cancellations } = useSession();
  const order = useReviewedOrder();
  const phase = useSessionStore('payment', (state) => state.phase);
  const isPaidInCash = useSessionStore(
    'payment',
    ({ paidSale }) => paidSale && !paidSale.cardTransaction,
  );
  const { totalMinor } = order.totals;
  const title = t('checkout.order.title');
  useReceiptRedirect();
  useApprovalAcknowledgement();

  useEffect(() => {
    payment.getState().cancelOutdatedOrder();
    return payment.getState().dismissResult;
  }, [payment]);

  const cancelPayment = async (): Promise<void> => {
    const { transactionId } = cart.getState();
    await payment.getState().cancel();
    if (payment.getState().phase !== 'idle') return;
    showCancelledToast(cancellations.getState().transactionIds.includes(transactionId));
  };

  if (order.lines.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState illustration="cart" title={t('checkout.cart.emptyTitle')}>
          <Button label={t('checkout.order.back')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  if (phase === 'idle' || isPaidInCash) {
    return (
      <Screen
        title={title}
        footer={<PaymentButtons totalMinor={totalMinor} onCancel={undefined} />}
      >
        <OrderReview order={order} />
      </Screen>
    );
  }

  const footer = isLivePhase(phase) ? (
    <LivePaymentControls isCancelling={phase === 'cancelling'} onCancel={cancelPayment} />
  ) : (
    phase === 'declined' && <PaymentButtons totalMinor={totalMinor} onCancel={cancelPayment} />
  );
  return (
    <Screen title={title} footer={footer} onBack={phase === 'paid' ? null : undefined}>
      <PaymentProgress phase={phase} amount={order.money.format(totalMinor)} />
    </Screen>
  );
}
