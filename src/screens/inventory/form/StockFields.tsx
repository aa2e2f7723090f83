import { DEFAULT_LOW_STOCK_THRESHOLD } from '@snaptill/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField, RowGroup, SwitchRow } from '../../../components/ui';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import type { ProductFormControl } from './useProductForm';

/** "Don't track stock" and the low-stock threshold. */
export function StockFields({ control }: { control: ProductFormControl }): ReactNode {
  const { value: isUntracked, onChange } = useController({
    control,
    name: 'isStockUntracked',
  }).field;

  return (
    <RowGroup>
      <SwitchRow
        label={t('inventory.form.untracked')}
        description={t('inventory.form.untrackedHint')}
        isOn={isUntracked}
        onChange={onChange}
      />
      {!isUntracked && (
        <FormTextField
          control={control}
          name="lowStockThreshold"
          label={t('inventory.form.threshold')}
          hint={t('inventory.form.thresholdHint')}
          placeholder={String(DEFAULT_LOW_STOCK_THRESHOLD)}
          inputMode="numeric"
          style={styles.threshold}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  threshold: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
