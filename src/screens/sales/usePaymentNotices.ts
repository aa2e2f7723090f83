import { useNavigationState } from '@react-navigation/native';
import { formatAmount, type Transaction } from '@snaptill/domain';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useConfirm } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSession, useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';
import { checkoutScreens } from '../checkout/routes';
import { formatSaleDateTime } from './formatSaleDates';

type NoticeName = 'paidLate' | 'reversed' | 'reversing' | 'notReversed' | 'manualCheck';

function getNoticeName({ notice, hasUnresolvedAttempt }: Transaction): NoticeName {
  if (notice === 'paid_late') return 'paidLate';
  if (notice === 'reversed_after_cancel') return 'reversed';
  if (notice === 'needs_manual_check') return 'manualCheck';
  return hasUnresolvedAttempt ? 'reversing' : 'notReversed';
}

/**
 * Mounted once above the tabs. Tells the seller about payment outcomes that arrived late, one
 * dialog at a time, and not while a payment screen is open.
 */
export function usePaymentNotices(): void {
  const session = useSession();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isDialogOpenRef = useRef(false);
  const newNotices = useSessionStore('salesAttention', (state) => state.salesWithNewNotice);
  const pendingOrders = useSessionStore('cancellations', (state) => state.pendingOrders);
  const isPaying = useNavigationState(
    ({ routes, index }) => (routes[index]?.name ?? '') in checkoutScreens,
  );

  const showNotice = useEffectEvent(async (sale: Transaction) => {
    const { markNoticeShown } = session.salesAttention.getState();
    // Checkout reports a cancelled sale that was paid, with its offer of a refund.
    const isReportedByCheckout =
      sale.notice === 'paid_late' &&
      session.cancellations.getState().transactionIds.includes(sale.id);
    if (isReportedByCheckout) return markNoticeShown(sale);

    const { locale } = session.services.device;
    const name = getNoticeName(sale);
    isDialogOpenRef.current = true;
    const shouldOpenSale = await confirm({
      title: t(`sales.notices.${name}.title`),
      message: t(`sales.notices.${name}.message`, {
        amount: formatAmount(sale.totalMinor, sale.currency, locale),
        time: formatSaleDateTime(sale, locale),
      }),
      confirmLabel: t('sales.notices.viewSale'),
      cancelLabel: t('sales.notices.dismiss'),
    });
    isDialogOpenRef.current = false;
    markNoticeShown(sale);
    if (shouldOpenSale) navigation.navigate('Receipt', { transactionId: sale.id });
  });

  useEffect(() => {
    // The outcome of a pending cancellation decides which dialog reports its sale.
    const sale = newNotices.find(
      ({ id }) => !pendingOrders.some((order) => order.transactionId === id),
    );
    if (sale && !isPaying && !isDialogOpenRef.current) void showNotice(sale);
  }, [newNotices, pendingOrders, isPaying]);
}
