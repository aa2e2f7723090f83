import { getCategories } from '@snaptill/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
// React Native's own list loses horizontal drags to the sheet's pan gesture on Android.
import { FlatList } from 'react-native-gesture-handler';

import { Chip } from '../../../components/ui';
import { useCatalogValue } from '../../../hooks/useCatalog';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';

interface CategoryChipsProps {
  /** Undefined selects all categories. */
  selectedCategory: string | undefined;
  onSelect: (category: string | undefined) => void;
}

export function CategoryChips({ selectedCategory, onSelect }: CategoryChipsProps): ReactNode {
  const categories = useCatalogValue(getCategories);
  if (categories.length === 0) return null;

  return (
    <FlatList
      horizontal
      data={categories}
      extraData={selectedCategory}
      keyExtractor={(category) => category}
      renderItem={({ item: category }) => (
        <Chip
          label={category}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      )}
      ListHeaderComponent={
        <Chip
          label={t('checkout.picker.allCategories')}
          isSelected={selectedCategory === undefined}
          onPress={() => onSelect(undefined)}
        />
      }
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
