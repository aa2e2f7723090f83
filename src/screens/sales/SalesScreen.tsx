import type { ReactNode } from 'react';

import { Button, EmptyState, ErrorState, SkeletonList } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline, useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';
import { Screen } from '../shared/Screen';
import { SalesList } from './list/SalesList';
import { useSalesList } from './list/useSalesList';

/** Rendered while the list is loading, empty or failed to load. */
function SalesFallback(): ReactNode {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { status, error, retryLoad } = useSessionStore('salesHistory', (state) => state);

  if (status === 'loading' && isOnline) return <SkeletonList rowCount={8} />;
  if (status !== 'ready') {
    return <ErrorState isOffline={!isOnline} error={error} onRetry={retryLoad} />;
  }
  return (
    <EmptyState
      illustration="receipt"
      title={t('sales.list.emptyTitle')}
      message={t('sales.list.emptyMessage')}
    >
      <Button
        label={t('sales.list.startSale')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Checkout' })}
      />
    </EmptyState>
  );
}

export function SalesScreen(): ReactNode {
  const items = useSalesList();
  const isEmpty = items.length === 0;
  return (
    <Screen title={t('sales.title')} isScrollable={isEmpty}>
      {isEmpty ? <SalesFallback /> : <SalesList items={items} />}
    </Screen>
  );
}
