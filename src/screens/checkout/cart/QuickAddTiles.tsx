import { findProducts, getProduct, type CatalogIndex, type Product } from '@snaptill/domain';
import { useCallback, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row, Skeleton } from '../../../components/ui';
import { useCatalogValue } from '../../../hooks/useCatalog';
import { useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { RECENT_PRODUCT_COUNT } from '../../../stores/checkout/createRecentProductsStore';
import { SHORT_SCREEN_HEIGHT, spacing } from '../../../theme';
import { ProductTile } from '../ProductTile';
import { SectionHeading } from './SectionHeading';

const TILE_WIDTH = 100;

/** Returns the recently sold products, then others by name, up to `RECENT_PRODUCT_COUNT`. */
function selectTileProducts(index: CatalogIndex, recentIds: readonly string[]): Product[] {
  const recentProducts = recentIds.flatMap((productId) => getProduct(index, productId) ?? []);
  const otherProducts = findProducts(index, '').slice(0, RECENT_PRODUCT_COUNT);
  return [...new Set([...recentProducts, ...otherProducts])].slice(0, RECENT_PRODUCT_COUNT);
}

export function QuickAddTiles({ onShowAll }: { onShowAll: () => void }): ReactNode {
  const imageHeight = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 40 : 60;
  const recentIds = useSessionStore('recentProducts', (state) => state.productIds);
  const isLoading = useSessionStore('catalog', (state) => state.firstSync.status === 'loading');
  const products = useCatalogValue(
    useCallback((index: CatalogIndex) => selectTileProducts(index, recentIds), [recentIds]),
  );
  if (products.length === 0 && !isLoading) return null;

  return (
    <View>
      <SectionHeading
        title={t(recentIds.length > 0 ? 'checkout.tiles.recent' : 'checkout.tiles.suggested')}
        action={{ label: t('checkout.tiles.all'), onPress: onShowAll }}
      />
      {/* The key scrolls back to the newest tile after a sale. */}
      <ScrollView key={recentIds.join()} horizontal showsHorizontalScrollIndicator={false}>
        <Row gap="sm" align="stretch" style={styles.tiles}>
          {products.map((product) => (
            <View key={product.id} style={styles.tile}>
              <ProductTile product={product} imageHeight={imageHeight} />
            </View>
          ))}
          {products.length === 0 &&
            [0, 1, 2, 3].map((index) => <Skeleton key={index} width={TILE_WIDTH} height={120} />)}
        </Row>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { paddingHorizontal: spacing.lg, paddingVertical: 2 },
  tile: { width: TILE_WIDTH },
});
