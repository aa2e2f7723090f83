import type { ReactNode } from 'react';

import { Column, EmptyState, ErrorState, Skeleton, SkeletonList } from '../../components/ui';
import { useIsOnline } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { SaleDetails } from './useSale';

/** Rendered while the sale is loading, missing or failed to load. */
export function SaleFallback({ details }: { details: SaleDetails }): ReactNode {
  const isOnline = useIsOnline();
  if (details.isMissing) {
    return (
      <EmptyState
        illustration="search"
        title={t('sales.receipt.missingTitle')}
        message={t('sales.receipt.missingMessage')}
      />
    );
  }
  if (details.error || !isOnline) {
    return <ErrorState isOffline={!isOnline} error={details.error} onRetry={details.retryLoad} />;
  }
  return (
    <>
      <Column gap="md" align="center">
        <Skeleton width={120} height={20} />
        <Skeleton width={180} height={44} />
      </Column>
      <SkeletonList rowCount={4} />
    </>
  );
}
