import type { Product } from '@snaptill/domain';
import type { ReactNode } from 'react';

import { Card, Text, ValueRow } from '../../../components/ui';
import { t } from '../../../i18n';

/** The product's optional fields. Nothing if it has none. */
export function DetailsCard({ product }: { product: Product }): ReactNode {
  const { description, category, barcode } = product;
  if (!description && !category && !barcode) return null;
  return (
    <Card>
      <Text variant="headline" role="heading">
        {t('inventory.detail.details')}
      </Text>
      {description && <Text variant="rowBody">{description}</Text>}
      {category && <ValueRow label={t('inventory.form.category')} value={category} />}
      {barcode && <ValueRow label={t('inventory.form.barcode')} value={barcode} />}
    </Card>
  );
}
