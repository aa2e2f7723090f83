import type { SalesReport, TaxTotal } from '@snaptill/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Column, IconTile, Row, Section, Text } from '../../../components/ui';
import type { Money } from '../../../hooks/useMoney';
import { t } from '../../../i18n';
import { createStyles, radius } from '../../../theme';
import { AmountRow } from '../AmountRow';
import { METHOD_ICONS } from '../getSaleAppearance';

interface SectionProps {
  report: SalesReport;
  money: Money;
}

export function PaymentMethodsSection({ report, money }: SectionProps): ReactNode {
  const styles = useStyles();
  const { cardMinor, cashMinor, takingsMinor } = report;
  if (takingsMinor === 0) return null;
  const cardPercent = Math.round((100 * cardMinor) / takingsMinor);

  return (
    <Section title={t('sales.report.paymentMethods')}>
      <Card>
        <Row aria-hidden style={styles.shareBar}>
          {cardMinor > 0 && <View style={[styles.cardShare, { flex: cardMinor / takingsMinor }]} />}
          {cashMinor > 0 && <View style={[styles.cashShare, { flex: cashMinor / takingsMinor }]} />}
        </Row>
        <AmountRow
          leading={<IconTile icon={METHOD_ICONS.card} tone="primary" size={36} />}
          label={t('sales.methods.card')}
          detail={`${cardPercent}%`}
          value={money.format(cardMinor)}
        />
        <AmountRow
          leading={<IconTile icon={METHOD_ICONS.cash} tone="accent" size={36} />}
          label={t('sales.methods.cash')}
          detail={`${100 - cardPercent}%`}
          value={money.format(cashMinor)}
        />
      </Card>
    </Section>
  );
}

function describeTax(
  { collectedMinor, refundedMinor }: TaxTotal,
  money: Money,
): string | undefined {
  if (refundedMinor === 0) return undefined;
  return t('sales.report.taxDetail', {
    collected: money.format(collectedMinor),
    refunded: money.format(refundedMinor),
  });
}

export function TaxesSection({ report, money }: SectionProps): ReactNode {
  if (report.taxes.length === 0) return null;
  return (
    <Section title={t('sales.report.taxes')}>
      <Card>
        {report.taxes.map((tax) => (
          <AmountRow
            key={tax.name}
            label={tax.name}
            detail={describeTax(tax, money)}
            value={money.format(tax.collectedMinor - tax.refundedMinor)}
          />
        ))}
      </Card>
    </Section>
  );
}

export function BestSellersSection({ report, money }: SectionProps): ReactNode {
  const styles = useStyles();
  if (report.bestSellers.length === 0) return null;
  return (
    <Section title={t('sales.report.bestSellers')}>
      <Card>
        {report.bestSellers.map((product, index) => (
          <AmountRow
            key={product.productId}
            leading={
              <Column align="center" justify="center" style={styles.rank}>
                <Text variant="badge" color="textSecondary" maxFontSizeMultiplier={1.3}>
                  {index + 1}
                </Text>
              </Column>
            }
            label={product.name}
            detail={t('sales.report.sold', { count: product.qty })}
            value={money.format(product.amountMinor)}
          />
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  shareBar: { gap: 2, borderRadius: radius.full, overflow: 'hidden' },
  cardShare: { height: 10, backgroundColor: colors.primary },
  cashShare: { height: 10, backgroundColor: colors.accent },
  rank: { width: 28, height: 28, borderRadius: radius.full, backgroundColor: colors.inset },
}));
