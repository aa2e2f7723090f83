import {
  formatRate,
  getAppliedTaxes,
  getDefaultTaxIds,
  parsePrice,
  splitPrice,
} from '@snaptill/domain';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { CheckboxRow, Column, ListRow, RowGroup, Text, ValueRow } from '../../../components/ui';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useMoney } from '../../../hooks/useMoney';
import { useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { createStyles, spacing } from '../../../theme';
import { TaxesLoadStatus } from '../TaxesLoadStatus';
import type { ProductFormControl } from './useProductForm';

/** The active taxes, with the split of the typed price below them. */
export function TaxChecklist({ control }: { control: ProductFormControl }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const money = useMoney();
  const { taxes, status } = useSessionStore('taxes', (state) => state);
  const { value, onChange } = useController({ control, name: 'taxIds' }).field;
  const price = parsePrice(useWatch({ control, name: 'price' }), money.currency, money.locale);

  if (status !== 'ready') return <TaxesLoadStatus />;

  const activeTaxes = taxes.filter((tax) => tax.isActive);
  if (activeTaxes.length === 0) {
    return (
      <RowGroup>
        <ListRow
          title={t('inventory.form.addTax')}
          subtitle={t('inventory.taxes.none')}
          icon={Percent}
          onPress={() => navigation.navigate('Taxes')}
        />
      </RowGroup>
    );
  }

  const taxIds = value ?? getDefaultTaxIds(taxes);
  // Filtering all taxes, not only the listed ones, keeps the ids of the inactive taxes.
  const setTaxApplied = (taxId: string, isApplied: boolean): void =>
    onChange(
      taxes.map(({ id }) => id).filter((id) => (id === taxId ? isApplied : taxIds.includes(id))),
    );
  const priceMinor = price.ok ? price.amountMinor : 0;
  const { netMinor } = splitPrice(priceMinor, getAppliedTaxes(taxIds, taxes));

  return (
    <RowGroup>
      {activeTaxes.map((tax) => (
        <CheckboxRow
          key={tax.id}
          label={tax.name}
          isOn={taxIds.includes(tax.id)}
          onChange={(isApplied) => setTaxApplied(tax.id, isApplied)}
          trailing={
            <Text variant="rowBody" color="textSecondary" isTabular>
              {t('inventory.taxes.rate', { rate: formatRate(tax.ratePct, money.locale) })}
            </Text>
          }
        />
      ))}
      <Column gap="xs" style={styles.preview}>
        <ValueRow label={t('inventory.taxes.net')} value={money.format(netMinor)} />
        <ValueRow
          label={t('inventory.taxes.included')}
          value={money.format(priceMinor - netMinor)}
        />
      </Column>
    </RowGroup>
  );
}

const useStyles = createStyles((colors) => ({
  preview: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.inset,
  },
}));
