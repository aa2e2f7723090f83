import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import type { Product } from '@snaptill/domain';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, SearchField } from '../../../components/ui';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useProductSearch } from '../../../hooks/useCatalog';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { FirstSyncStatus } from './FirstSyncStatus';
import { NoResults } from './NoResults';
import { ProductRow } from './ProductRow';
import { StatCards } from './StatCards';
import { filterByStock, type StockFilter } from './stockFilter';

/** FlashList would otherwise scroll to keep a row in place when a search reorders the list. */
const KEEP_SCROLL_OFFSET = { disabled: true };

function getProductId(product: Product): string {
  return product.id;
}

export function ProductList(): ReactNode {
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<Product>>(null);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<StockFilter>('all');
  // Not deferred: FlashList mutates its state while rendering, and crashes if React interrupts that.
  const matches = useProductSearch(query);
  const products = useMemo(() => filterByStock(matches, filter), [matches, filter]);
  const lastIndex = products.length - 1;
  useScrollToTop(listRef);

  const openProduct = useCallback(
    (productId: string) => navigation.navigate('ProductDetail', { productId }),
    [navigation],
  );
  const renderRow = useCallback<ListRenderItem<Product>>(
    ({ item, index }) => (
      <ProductRow
        product={item}
        isFirst={index === 0}
        isLast={index === lastIndex}
        onOpen={openProduct}
      />
    ),
    [lastIndex, openProduct],
  );
  const showAll = (): void => {
    setQuery('');
    setFilter('all');
  };

  return (
    <FlashList
      ref={listRef}
      data={products}
      keyExtractor={getProductId}
      renderItem={renderRow}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <FirstSyncStatus />
          <StatCards selectedFilter={filter} onSelect={setFilter} />
          <SearchField label={t('inventory.search')} value={query} onChangeText={setQuery} />
        </Column>
      }
      ListEmptyComponent={<NoResults query={query} filter={filter} onShowAll={showAll} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});
