import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Product } from '@snaptill/domain';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COMPACT_WIDTH, spacing } from '../../../theme';
import { ProductTile } from '../ProductTile';

const IMAGE_HEIGHT = 84;

interface TileGridProps {
  products: readonly Product[];
  /** A change scrolls back to the first tile. */
  filterKey: string;
  emptyState: ReactElement;
}

/** A virtualised grid that scrolls inside a sheet. */
export function TileGrid({ products, filterKey, emptyState }: TileGridProps): ReactNode {
  const SheetScrollView = useBottomSheetScrollableCreator();
  const columnCount = useWindowDimensions().width < COMPACT_WIDTH ? 2 : 3;
  const listRef = useRef<FlashListRef<Product>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  return (
    <FlashList
      ref={listRef}
      data={products}
      numColumns={columnCount}
      keyExtractor={(product) => product.id}
      renderItem={({ item: product }) => (
        <View style={styles.cell}>
          <ProductTile product={product} imageHeight={IMAGE_HEIGHT} />
        </View>
      )}
      renderScrollComponent={SheetScrollView}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
  cell: { flexGrow: 1, padding: spacing.xs },
});
