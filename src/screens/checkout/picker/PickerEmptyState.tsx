import { getProductCount } from '@snaptill/domain';
import type { ReactNode } from 'react';

import { Button, EmptyState, ErrorState, SkeletonList } from '../../../components/ui';
import { useCatalogValue } from '../../../hooks/useCatalog';
import { useIsOnline, useSession, useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';

interface PickerEmptyStateProps {
  hasMatchesInOtherCategories: boolean;
  onShowAllCategories: () => void;
  onCreateProduct: () => void;
}

/** Says why the picker has no tile to show. */
export function PickerEmptyState({
  hasMatchesInOtherCategories,
  onShowAllCategories,
  onCreateProduct,
}: PickerEmptyStateProps): ReactNode {
  const { retryFirstSync } = useSession().catalog.getState();
  const isOnline = useIsOnline();
  const syncStatus = useSessionStore('catalog', (state) => state.firstSync.status);
  const productCount = useCatalogValue(getProductCount);

  if (productCount > 0) {
    return (
      <EmptyState
        illustration="search"
        title={t('checkout.picker.noResultsTitle')}
        message={t('checkout.picker.noResultsMessage')}
      >
        {hasMatchesInOtherCategories && (
          <Button
            label={t('checkout.picker.searchAllCategories')}
            variant="secondary"
            onPress={onShowAllCategories}
          />
        )}
      </EmptyState>
    );
  }
  if (syncStatus === 'loading' && isOnline) return <SkeletonList rowCount={4} />;
  if (syncStatus !== 'ready') return <ErrorState isOffline={!isOnline} onRetry={retryFirstSync} />;
  return (
    <EmptyState
      illustration="products"
      title={t('checkout.picker.emptyTitle')}
      message={t('checkout.picker.emptyMessage')}
    >
      <Button label={t('checkout.createProduct')} onPress={onCreateProduct} />
    </EmptyState>
  );
}
