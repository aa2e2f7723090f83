import type { ReactNode } from 'react';

import { Banner, SkeletonList } from '../../components/ui';
import { useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';

/** The fallback for a view of the taxes until they have been downloaded to this device. */
export function TaxesLoadStatus(): ReactNode {
  const { status, retryLoad } = useSessionStore('taxes', (state) => state);
  if (status !== 'failed') return <SkeletonList rowCount={1} />;
  return (
    <Banner
      tone="warning"
      title={t('inventory.taxes.loadFailed')}
      action={{ label: t('common.retry'), onPress: retryLoad }}
    />
  );
}
