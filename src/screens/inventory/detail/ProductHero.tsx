import type { Product } from '@snaptill/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ProductImage } from '../../../components/ProductImage';
import { Badge, Banner, Column, HeroAmount, Row, RowGroup, Text } from '../../../components/ui';
import { usePhotoUri } from '../../../hooks/useCatalog';
import { useMoney } from '../../../hooks/useMoney';
import { useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { describeStock } from '../describeStock';

/** Fractions of the window's height, which leave the price and the taxes in view. */
const PHOTO_HEIGHT = 0.27;
const INITIALS_HEIGHT = 0.15;

/** The photo, name, price and chips at the top of Product detail. */
export function ProductHero({ product }: { product: Product }): ReactNode {
  const money = useMoney();
  const isPending = useSessionStore('catalog', (state) => state.pendingProductIds.has(product.id));
  const photoUri = usePhotoUri(product.photoPath, 'full');
  const imageHeight = useWindowDimensions().height * (photoUri ? PHOTO_HEIGHT : INITIALS_HEIGHT);
  const stock = describeStock(product);

  return (
    <RowGroup>
      <ProductImage name={product.name} uri={photoUri} size={imageHeight} style={styles.image} />
      <Column gap="sm" style={styles.summary}>
        <Column>
          <Text variant="title" role="heading">
            {product.name}
          </Text>
          <HeroAmount>{money.format(product.priceMinor)}</HeroAmount>
        </Column>
        <Row gap="sm" style={styles.chips}>
          <Badge label={stock.text} tone={stock.tone} />
          {product.sku && <Badge label={t('inventory.detail.sku', { sku: product.sku })} />}
          {isPending && <Badge label={t('inventory.pending')} tone="primary" icon={CloudUpload} />}
        </Row>
        {stock.needsCheck && (
          <Banner
            tone="warning"
            title={t('inventory.stock.check')}
            message={t('inventory.stock.checkDetail')}
          />
        )}
      </Column>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: 0 },
  summary: { padding: spacing.lg, paddingTop: spacing.md },
  chips: { flexWrap: 'wrap' },
});
