import { parsePrice } from '@snaptill/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField, Row, TextField } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { t } from '../../../i18n';
import { useSuggestionMark, type SuggestibleFieldsProps } from './useSuggestionMark';

/** Name, price and stock. */
export function MainFields(
  props: SuggestibleFieldsProps & { onNameSubmit: () => void },
): ReactNode {
  const { control, onNameSubmit } = props;
  const money = useMoney();
  const [priceText, isStockUntracked] = useWatch({ control, name: ['price', 'isStockUntracked'] });
  const price = parsePrice(priceText, money.currency, money.locale);

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('inventory.form.name')}
        placeholder={t('inventory.form.namePlaceholder')}
        autoCapitalize="sentences"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onNameSubmit}
        {...useSuggestionMark(props, 'name')}
      />
      <Row gap="md" align="flex-start">
        <FormTextField
          control={control}
          name="price"
          label={t('inventory.form.price')}
          prefix={money.symbol}
          inputMode="decimal"
          selectTextOnFocus
          hint={t('inventory.form.priceHint')}
          warning={price.ok && price.amountMinor === 0 ? t('inventory.form.zeroPrice') : undefined}
          style={styles.price}
          {...useSuggestionMark(props, 'price')}
        />
        {isStockUntracked ? (
          <TextField
            label={t('inventory.form.stock')}
            placeholder={t('inventory.stock.untracked')}
            readOnly
            style={styles.stock}
          />
        ) : (
          <FormTextField
            control={control}
            name="stock"
            label={t('inventory.form.stock')}
            placeholder="0"
            inputMode="numeric"
            selectTextOnFocus
            style={styles.stock}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  price: { flex: 6 },
  stock: { flex: 5 },
});
