import type { Transaction } from '@snaptill/domain';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';

import { showToast } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { useSession } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { formatSaleDateTime } from '../formatSaleDates';
import { AttentionCard } from './AttentionCard';

interface UnresolvedPaymentCardProps {
  sale: Transaction;
  onOpen?: () => void;
}

function getSituation(sale: Transaction): 'reversing' | 'waiting' | 'unconfirmed' {
  if (sale.attempts.some(({ status }) => status === 'reversing')) return 'reversing';
  return sale.status === 'awaiting_payment' ? 'waiting' : 'unconfirmed';
}

/** Tells the seller a resolved outcome. One that came with a notice gets that notice's dialog. */
function showOutcome(sale: Transaction): void {
  if (sale.hasUnresolvedAttempt || sale.notice) return;
  const lastStatus = sale.attempts[sale.attempts.length - 1]?.status;
  if (lastStatus === 'approved') {
    showToast({ tone: 'success', title: t('sales.attention.payment.paid') });
  } else if (lastStatus === 'reversed') {
    showToast({ tone: 'info', title: t('sales.attention.payment.returned') });
  } else if (lastStatus === 'declined') {
    showToast({ tone: 'info', title: t('sales.attention.payment.notCharged') });
  }
}

export function UnresolvedPaymentCard({ sale, onOpen }: UnresolvedPaymentCardProps): ReactNode {
  const { salesAttention } = useSession();
  const money = useMoney(sale.currency);
  const situation = getSituation(sale);
  const needsManualResult = sale.notice === 'needs_manual_check';

  async function checkPayment(): Promise<boolean> {
    const checkedSale = await salesAttention.getState().checkPayment(sale.id);
    showOutcome(checkedSale);
    return !checkedSale.hasUnresolvedAttempt;
  }

  async function recordResult(wasCharged: boolean): Promise<void> {
    showOutcome(await salesAttention.getState().recordPaymentResult(sale.id, wasCharged));
  }

  return (
    <AttentionCard
      kind="payment"
      icon={CreditCard}
      title={t(`sales.attention.payment.${situation}Title`)}
      message={t(`sales.attention.payment.${needsManualResult ? 'manual' : situation}Message`)}
      amount={money.format(sale.totalMinor)}
      time={formatSaleDateTime(sale, money.locale)}
      needsManualResult={needsManualResult}
      onCheck={checkPayment}
      onRecordResult={recordResult}
      onOpen={onOpen}
    />
  );
}
