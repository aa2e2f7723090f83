import { buildReceipt } from '@snaptill/domain';
import type { ReactNode } from 'react';

import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../shared/Screen';
import { ReceiptActions } from './receipt/ReceiptActions';
import { ReceiptAlerts } from './receipt/ReceiptAlerts';
import { ReceiptHero } from './receipt/ReceiptHero';
import { ReceiptPaper } from './receipt/ReceiptPaper';
import type { SalesRoutes } from './routes';
import { SaleFallback } from './SaleFallback';
import { useSale } from './useSale';

function SaleReceipt({ transactionId, isNewSale = false }: SalesRoutes['Receipt']): ReactNode {
  const { locale } = useSession().services.device;
  const details = useSale(transactionId);
  const { sale, refunds } = details;

  if (!sale) {
    return (
      <Screen title={t('sales.receipt.title')}>
        <SaleFallback details={details} />
      </Screen>
    );
  }

  const receipt = buildReceipt(sale, refunds, locale);
  const isPaid = sale.status === 'paid';
  return (
    <Screen
      title={t(isPaid ? 'sales.receipt.title' : 'sales.receipt.unpaidTitle')}
      footer={isPaid && <ReceiptActions sale={sale} receipt={receipt} isNewSale={isNewSale} />}
    >
      <ReceiptHero sale={sale} isNewSale={isNewSale} />
      <ReceiptAlerts sale={sale} refunds={refunds} />
      <ReceiptPaper receipt={receipt} isPaid={isPaid} />
    </Screen>
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  // Navigating to another receipt reuses this screen, and must not reuse the first sale's state.
  return <SaleReceipt key={route.params.transactionId} {...route.params} />;
}
