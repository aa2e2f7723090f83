import { getProductCount } from '@snaptill/domain';
import Package from 'lucide-react-native/icons/package';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { Button, Card, showErrorToast } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useCatalogValue } from '../../../hooks/useCatalog';
import { useSession, useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { shareProducts } from '../../../stores/csv/shareExports';
import { CardHeading } from '../CardHeading';

export function ProductsExportCard(): ReactNode {
  const session = useSession();
  const count = useCatalogValue(getProductCount);
  const isCatalogReady = useSessionStore('catalog', (state) => state.firstSync.status === 'ready');
  const areTaxesReady = useSessionStore('taxes', (state) => state.status === 'ready');
  const share = useAction(() => shareProducts(session), showErrorToast);

  const isReady = isCatalogReady && areTaxesReady;
  const canExport = isReady && count > 0;
  const unavailableHint = t(isReady ? 'csv.export.noProducts' : 'csv.export.loadingProducts');
  return (
    <Card>
      <CardHeading
        icon={Package}
        title={t('csv.export.products')}
        hint={canExport ? t('csv.export.productsHint') : unavailableHint}
      />
      <Button
        label={
          canExport ? t('csv.export.exportProducts', { count }) : t('csv.export.exportNoProducts')
        }
        icon={Share}
        variant="tinted"
        isDisabled={!canExport}
        isBusy={share.isBusy}
        onPress={share.run}
      />
    </Card>
  );
}
