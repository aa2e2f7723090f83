import type { Refund, Transaction } from '@snaptill/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { PendingRefundCard } from '../attention/PendingRefundCard';
import { UnresolvedPaymentCard } from '../attention/UnresolvedPaymentCard';
import { formatSaleDateTime } from '../formatSaleDates';

interface ReceiptAlertsProps {
  sale: Transaction;
  refunds: readonly Refund[];
}

/** What is unfinished about the sale, between its status and its paper. */
export function ReceiptAlerts({ sale, refunds }: ReceiptAlertsProps): ReactNode {
  const money = useMoney(sale.currency);
  const isWaitingToSync = useSessionStore(
    'connection',
    (state) => !state.isOnline && sale.status === 'paid' && sale.receiptNumber === undefined,
  );
  const [latestRefund] = [...refunds].sort((first, second) => second.createdAt - first.createdAt);

  return (
    <>
      {isWaitingToSync && (
        <Banner tone="warning" icon={CloudOff} title={t('sales.receipt.unsynced')} />
      )}
      {sale.hasUnresolvedAttempt && <UnresolvedPaymentCard sale={sale} />}
      {sale.attempts.some(({ status }) => status === 'not_reversed') && (
        <Banner
          tone="warning"
          title={t('sales.notices.notReversed.title')}
          message={t('sales.notices.notReversed.message', {
            amount: money.format(sale.totalMinor),
            time: formatSaleDateTime(sale, money.locale),
          })}
        />
      )}
      {latestRefund?.status === 'pending' && <PendingRefundCard refund={latestRefund} />}
      {latestRefund?.failureReason && (
        <Banner
          tone="warning"
          title={t('sales.refund.failedToast', { amount: money.format(latestRefund.totalMinor) })}
          message={t(`sales.refundFailures.${latestRefund.failureReason}`)}
        />
      )}
    </>
  );
}
