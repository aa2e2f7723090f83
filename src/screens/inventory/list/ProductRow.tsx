import type { Product } from '@snaptill/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardRow } from '../../../components/CardRow';
import { ProductImage } from '../../../components/ProductImage';
import { Badge, Column, Icon, Row, Text, Touchable } from '../../../components/ui';
import { usePhotoUri } from '../../../hooks/useCatalog';
import { useMoney } from '../../../hooks/useMoney';
import { useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { spacing, toneColors } from '../../../theme';
import { describeStock } from '../describeStock';

interface ProductRowProps {
  product: Product;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (productId: string) => void;
}

export const ProductRow = memo(function ProductRow({
  product,
  isFirst,
  isLast,
  onOpen,
}: ProductRowProps): ReactNode {
  const price = useMoney().format(product.priceMinor);
  const photoUri = usePhotoUri(product.photoPath, 'thumbnail');
  const isPending = useSessionStore('catalog', (state) => state.pendingProductIds.has(product.id));
  const stock = describeStock(product);
  const spokenParts = [
    product.name,
    price,
    stock.text,
    stock.needsCheck && t('inventory.stock.check'),
    isPending && t('inventory.pending'),
  ];

  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <Touchable
        label={spokenParts.filter(Boolean).join(', ')}
        onPress={() => onOpen(product.id)}
        style={styles.row}
      >
        <ProductImage name={product.name} uri={photoUri} size={52} />
        <Column isFlexible gap="xs">
          <Row gap="md" align="flex-start">
            <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
              {product.name}
            </Text>
            <Text variant="rowTitle" isTabular maxFontSizeMultiplier={1.4}>
              {price}
            </Text>
          </Row>
          <Row gap="sm">
            {isPending && <Icon icon={CloudUpload} size={15} color="primary" />}
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.name}>
              {product.sku ?? product.category ?? t('inventory.noSku')}
            </Text>
            <Text
              variant="captionStrong"
              color={toneColors[stock.tone].foreground}
              isTabular
              maxFontSizeMultiplier={1.4}
            >
              {stock.text}
            </Text>
          </Row>
          {stock.needsCheck && (
            <Row>
              <Badge label={t('inventory.stock.check')} tone="error" icon={TriangleAlert} />
            </Row>
          )}
        </Column>
      </Touchable>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  name: { flex: 1 },
});
