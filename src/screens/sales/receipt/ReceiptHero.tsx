import { getRefundStatus, type Transaction } from '@snaptill/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useMoney, type Money } from '../../../hooks/useMoney';
import { t } from '../../../i18n';
import { getSaleAppearance } from '../getSaleAppearance';
import { StatusHero, type StatusHeroProps } from '../StatusHero';

function describeCharge({ attempts, hasUnresolvedAttempt }: Transaction): string {
  if (attempts.some(({ status }) => status === 'reversing' || status === 'not_reversed')) {
    return t('sales.receipt.charged');
  }
  return t(hasUnresolvedAttempt ? 'sales.receipt.notConfirmed' : 'sales.receipt.notPaid');
}

function describeUnpaidSale(sale: Transaction): string {
  const outcome = describeCharge(sale);
  return sale.status === 'declined' && sale.declineReason
    ? `${t(`sales.declineReasons.${sale.declineReason}`)}\n${outcome}`
    : outcome;
}

function getHeroProps(sale: Transaction, isNewSale: boolean, money: Money): StatusHeroProps {
  const { label: title, tone, icon } = getSaleAppearance(sale);
  const amount = money.format(sale.totalMinor);
  if (sale.status !== 'paid') {
    return { icon, tone, title, amount, isAmountMuted: true, detail: describeUnpaidSale(sale) };
  }
  if (getRefundStatus(sale) !== 'none') {
    const detail = t('sales.receipt.refundedDetail', { amount: money.format(sale.refundedMinor) });
    return { icon, tone, title, amount, detail };
  }

  const { tenderedMinor = sale.totalMinor } = sale;
  if (isNewSale && tenderedMinor > sale.totalMinor) {
    return {
      icon: Check,
      tone: 'success',
      title: t('sales.receipt.changeDue'),
      amount: money.format(tenderedMinor - sale.totalMinor),
      detail: t('sales.receipt.changeDetail', {
        tendered: money.format(tenderedMinor),
        total: amount,
      }),
    };
  }
  const paidTitle = t(`sales.receipt.paidBy.${sale.paymentMethod}`);
  return { icon: Check, tone: 'success', title: paidTitle, amount };
}

interface ReceiptHeroProps {
  sale: Transaction;
  isNewSale: boolean;
}

export function ReceiptHero({ sale, isNewSale }: ReceiptHeroProps): ReactNode {
  const heroProps = getHeroProps(sale, isNewSale, useMoney(sale.currency));
  useAnnouncement(isNewSale ? `${heroProps.title} ${heroProps.amount}` : undefined, 'high');
  return <StatusHero {...heroProps} />;
}
