import { getStockLevel, type Product } from '@snaptill/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { ProductImage } from '../../components/ProductImage';
import { Text, Touchable } from '../../components/ui';
import { usePhotoUri } from '../../hooks/useCatalog';
import { useMoney } from '../../hooks/useMoney';
import { useSessionStore } from '../../hooks/useSession';
import { t } from '../../i18n';
import { findLine } from '../../stores/checkout/cartLines';
import { createStyles, radius, shadows, spacing, useTheme } from '../../theme';
import { useAddProduct } from './useAddProduct';

const STOCK_COLORS = {
  in_stock: 'onlineDot',
  low: 'offlineDot',
  out: 'dangerFill',
  negative: 'dangerFill',
} as const;

interface ProductTileProps {
  product: Product;
  imageHeight: number;
}

/** Adds its product on one tap. It fills its parent, and re-renders only for its own product. */
export const ProductTile = memo(function ProductTile({
  product,
  imageHeight,
}: ProductTileProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const addProduct = useAddProduct();
  const photoUri = usePhotoUri(product.photoPath, 'thumbnail');
  const price = useMoney().format(product.priceMinor);
  const qty = useSessionStore('cart', ({ lines }) => findLine(lines, product.id)?.qty ?? 0);
  const stockLevel = getStockLevel(product);
  const details = [
    price,
    stockLevel !== 'untracked' && t(`checkout.tiles.stock.${stockLevel}`),
    qty > 0 && t('checkout.tiles.inCart', { count: qty }),
  ];

  return (
    <Touchable
      label={t('checkout.addProduct', { name: product.name })}
      aria-valuetext={details.filter(Boolean).join(', ')}
      onPress={() => addProduct(product)}
      style={[styles.tile, qty > 0 && styles.inCart]}
    >
      <ProductImage name={product.name} uri={photoUri} size={imageHeight} style={styles.image} />
      <View style={styles.text}>
        <Text variant="captionStrong" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {product.name}
        </Text>
        <Text
          variant={price.length > 9 ? 'badge' : 'rowTitle'}
          color="primary"
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {price}
        </Text>
      </View>
      {stockLevel !== 'untracked' && (
        <View style={[styles.stockDot, { backgroundColor: colors[STOCK_COLORS[stockLevel]] }]} />
      )}
      {qty > 0 && (
        <View style={styles.badge}>
          <Text variant="badge" color="onBrand" isTabular maxFontSizeMultiplier={1.3}>
            {qty}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    padding: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  inCart: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  image: { width: '100%' },
  text: { flexGrow: 1, justifyContent: 'space-between', padding: spacing.xs, paddingTop: 6 },
  stockDot: {
    position: 'absolute',
    top: 10,
    left: 10,
    width: 12,
    height: 12,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.full,
    backgroundColor: colors.brand,
  },
}));
