import type { ReactNode } from 'react';

import { t } from '../../i18n';
import { Screen } from '../shared/Screen';
import { ProductsExportCard } from './export/ProductsExportCard';
import { SalesExportCard } from './export/SalesExportCard';

export function ExportDataScreen(): ReactNode {
  return (
    <Screen title={t('csv.export.title')}>
      <ProductsExportCard />
      <SalesExportCard />
    </Screen>
  );
}
