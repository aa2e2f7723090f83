import { getLineTotal } from '@snaptill/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TotalsSummary } from '../../../components/TotalsSummary';
import { Card, Column, Divider, Row, Section, Text } from '../../../components/ui';
import { t } from '../../../i18n';
import { countItems } from '../../../stores/checkout/cartLines';
import type { ReviewedOrder } from './useReviewedOrder';

/** The read-only lines and totals. */
export function OrderSummary({ lines, totals, money }: ReviewedOrder): ReactNode {
  return (
    <Section title={t('checkout.itemCount', { count: countItems(lines) })}>
      <Card>
        {lines.map((line, index) => (
          <Row key={index} accessible gap="md" align="flex-start">
            <Column isFlexible>
              <Text variant="rowTitle" numberOfLines={3}>
                {line.nameSnapshot}
              </Text>
              <Text variant="caption" color="textSecondary">
                {t('checkout.order.lineDetail', {
                  qty: line.qty,
                  price: money.format(line.unitPriceMinor),
                })}
              </Text>
            </Column>
            <Text variant="rowTitle" align="right" isTabular style={styles.lineTotal}>
              {money.format(getLineTotal(line))}
            </Text>
          </Row>
        ))}
        <Divider />
        <TotalsSummary totals={totals} formatAmount={money.format} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ lineTotal: { maxWidth: '60%' } });
