import { getRefundableQtys, type Transaction } from '@snaptill/domain';
import { useEffect, type ReactNode } from 'react';

import { EmptyState } from '../../components/ui';
import { useSession, useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../shared/Screen';
import { RefundForm } from './refund/RefundForm';
import { RefundProgress } from './refund/RefundProgress';
import { useRefundDraft } from './refund/useRefundDraft';
import { SaleFallback } from './SaleFallback';
import { useSale } from './useSale';

function SaleRefund({ sale }: { sale: Transaction }): ReactNode {
  const { refunds } = useSession();
  const flow = useSessionStore('refunds', (state) => state.flows[sale.id]);
  // The draft lives here, so that Try again returns to the same choice.
  const draft = useRefundDraft(sale);
  useEffect(() => refunds.getState().watchRefund(sale.id), [refunds, sale.id]);

  if (flow) return <RefundProgress sale={sale} flow={flow} />;
  if (getRefundableQtys(sale).some((qty) => qty > 0))
    return <RefundForm sale={sale} draft={draft} />;
  return (
    <Screen title={t('sales.refund.title')}>
      <EmptyState
        illustration="receipt"
        title={t('sales.refund.nothingLeftTitle')}
        message={t('sales.refund.nothingLeftMessage')}
      />
    </Screen>
  );
}

export function RefundScreen({ route }: ScreenProps<'Refund'>): ReactNode {
  const details = useSale(route.params.transactionId);
  if (details.sale) return <SaleRefund sale={details.sale} />;
  return (
    <Screen title={t('sales.refund.title')}>
      <SaleFallback details={details} />
    </Screen>
  );
}
