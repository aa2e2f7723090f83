import { findProductByCode, findProducts } from '@snaptill/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, SearchField } from '../../../components/ui';
import { useProductSearch } from '../../../hooks/useCatalog';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { useSession } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { CartStrip } from '../CartStrip';
import { UnknownCodeCard } from '../scan/UnknownCodeCard';
import { useAddProduct } from '../useAddProduct';
import { CategoryChips } from './CategoryChips';
import { looksLikeCode } from './looksLikeCode';
import { PickerEmptyState } from './PickerEmptyState';
import { TileGrid } from './TileGrid';
import { useFocusWhenSheetOpens } from './useFocusWhenSheetOpens';

export interface ProductPickerProps {
  isSearchFocused: boolean;
  onReview: () => void;
  onCreateProduct: (barcode?: string) => void;
}

export function ProductPicker({
  isSearchFocused,
  onReview,
  onCreateProduct,
}: ProductPickerProps): ReactNode {
  const { catalog } = useSession();
  const addProduct = useAddProduct();
  const searchRef = useFocusWhenSheetOpens(isSearchFocused);
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<string>();
  const [unknownCode, setUnknownCode] = useState<string>();

  const matches = useProductSearch(query);
  const products = useMemo(
    () =>
      category === undefined ? matches : matches.filter((product) => product.category === category),
    [matches, category],
  );

  // Takes the field's own text: a wedge scanner sends Enter before `query` has caught up.
  const submitCode = (text: string): void => {
    const { index } = catalog.getState();
    const product = findProductByCode(index, text);
    if (!product && !looksLikeCode(text, findProducts(index, text).length > 0))
      return Keyboard.dismiss();
    if (product) addProduct(product);
    setUnknownCode(product ? undefined : text.trim());
    setQuery('');
  };

  return (
    <Column testID="product-picker" gap="sm" isFlexible>
      <Column gap="sm" style={styles.search}>
        <SearchField
          label={t('checkout.picker.search')}
          value={query}
          ref={searchRef}
          submitBehavior="submit"
          onChangeText={setQuery}
          onSubmitEditing={({ nativeEvent }) => submitCode(nativeEvent.text)}
        />
        {unknownCode !== undefined && (
          <UnknownCodeCard
            code={unknownCode}
            onCreate={() => onCreateProduct(unknownCode)}
            onSkip={() => setUnknownCode(undefined)}
          />
        )}
      </Column>
      <CategoryChips selectedCategory={category} onSelect={setCategory} />
      <TileGrid
        products={products}
        filterKey={`${category}/${query}`}
        emptyState={
          <PickerEmptyState
            hasMatchesInOtherCategories={matches.length > 0}
            onShowAllCategories={() => setCategory(undefined)}
            onCreateProduct={() => onCreateProduct()}
          />
        }
      />
      <View style={[styles.strip, { paddingBottom: bottomInset + spacing.sm }]}>
        <CartStrip onReview={onReview} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  strip: { paddingHorizontal: spacing.lg },
});
