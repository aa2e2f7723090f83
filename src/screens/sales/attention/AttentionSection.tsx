import { useState, type ReactNode } from 'react';

import { Banner, Button, Section } from '../../../components/ui';
import { useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { PendingRefundCard } from './PendingRefundCard';
import { UnresolvedPaymentCard } from './UnresolvedPaymentCard';

const COLLAPSED_CARD_COUNT = 2;

interface AttentionSectionProps {
  onOpenSale: (transactionId: string) => void;
}

export function AttentionSection({ onOpenSale }: AttentionSectionProps): ReactNode {
  const { unresolvedSales, pendingRefunds, error, retryLoad } = useSessionStore(
    'salesAttention',
    (state) => state,
  );
  const [isExpanded, setIsExpanded] = useState(false);

  if (error) {
    const action = { label: t('common.retry'), onPress: retryLoad };
    return <Banner tone="warning" title={t('sales.attention.failed')} action={action} />;
  }

  const cards = [
    ...unresolvedSales.map((sale) => (
      <UnresolvedPaymentCard key={sale.id} sale={sale} onOpen={() => onOpenSale(sale.id)} />
    )),
    ...pendingRefunds.map((refund) => (
      <PendingRefundCard
        key={refund.id}
        refund={refund}
        onOpen={() => onOpenSale(refund.transactionId)}
      />
    )),
  ];
  if (cards.length === 0) return null;

  const visibleCards = isExpanded ? cards : cards.slice(0, COLLAPSED_CARD_COUNT);
  return (
    <Section title={t('sales.attention.title')}>
      {visibleCards}
      {visibleCards.length < cards.length && (
        <Button
          label={t('sales.attention.showAll', { count: cards.length })}
          variant="ghost"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
