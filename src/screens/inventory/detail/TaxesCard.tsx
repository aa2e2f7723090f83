import {
  formatRate,
  getAppliedTaxes,
  getExemptTaxes,
  splitPrice,
  type Product,
} from '@snaptill/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Divider, Row, Text, ValueRow } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { radius, useTheme, type ColorName } from '../../../theme';
import { TaxesLoadStatus } from '../TaxesLoadStatus';

const NET_COLOR: ColorName = 'primary';
const TAX_COLORS: readonly ColorName[] = ['accent', 'offlineDot', 'error', 'placeholder'];

interface Share {
  key: string;
  amountMinor: number;
  color: ColorName;
}

function ProportionBar({ shares }: { shares: readonly Share[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row aria-hidden style={styles.bar}>
      {shares
        .filter(({ amountMinor }) => amountMinor > 0)
        .map(({ key, amountMinor, color }) => (
          <View
            key={key}
            style={[styles.segment, { flexGrow: amountMinor, backgroundColor: colors[color] }]}
          />
        ))}
    </Row>
  );
}

function LegendDot({ color }: { color: ColorName }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: useTheme().colors[color] }]} />;
}

/** How the selling price divides into the net price and each applied tax. */
export function TaxesCard({ product }: { product: Product }): ReactNode {
  const money = useMoney();
  const { taxes, status } = useSessionStore('taxes', (state) => state);
  if (status !== 'ready') return <TaxesLoadStatus />;

  const { priceMinor, taxIds } = product;
  const appliedTaxes = getAppliedTaxes(taxIds, taxes);
  const exemptNames = getExemptTaxes(taxIds, taxes).map((tax) => tax.name);
  const { netMinor, taxLines } = splitPrice(priceMinor, appliedTaxes);

  const taxShares = appliedTaxes.map(({ taxId, name, ratePct }, index) => ({
    key: taxId,
    label: `${name} ${t('inventory.taxes.rate', { rate: formatRate(ratePct, money.locale) })}`,
    amountMinor: taxLines.find((line) => line.taxId === taxId)?.amountMinor ?? 0,
    color: TAX_COLORS[index % TAX_COLORS.length] ?? NET_COLOR,
  }));
  const hasTax = taxShares.length > 0;

  return (
    <Card>
      <Text variant="headline" role="heading">
        {t('inventory.taxes.title')}
      </Text>
      {hasTax && priceMinor > 0 && (
        <ProportionBar
          shares={[{ key: 'net', amountMinor: netMinor, color: NET_COLOR }, ...taxShares]}
        />
      )}
      {!hasTax && (
        <Text variant="rowBody" color="textSecondary">
          {t('inventory.taxes.noneApplied')}
        </Text>
      )}
      <Column gap="sm">
        {taxShares.map(({ key, label, amountMinor, color }) => (
          <ValueRow
            key={key}
            label={label}
            value={money.format(amountMinor)}
            leading={<LegendDot color={color} />}
          />
        ))}
        <ValueRow
          label={t('inventory.taxes.net')}
          value={money.format(netMinor)}
          leading={hasTax && <LegendDot color={NET_COLOR} />}
        />
        <Divider />
        <ValueRow
          label={t('inventory.taxes.included')}
          value={money.format(priceMinor - netMinor)}
        />
        <ValueRow
          label={t('inventory.taxes.sellingPrice')}
          value={money.format(priceMinor)}
          isStrong
        />
      </Column>
      {exemptNames.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('inventory.taxes.exempt', { names: exemptNames.join(', ') })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 2, overflow: 'hidden', borderRadius: radius.full },
  segment: { height: 10, minWidth: 4 },
  dot: { width: 10, height: 10, borderRadius: radius.full },
});
