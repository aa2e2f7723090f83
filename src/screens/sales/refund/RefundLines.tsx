import { getRefundableQtys, type Transaction } from '@snaptill/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuantityPrompt } from '../../../components/QuantityPrompt';
import { Column, Row, RowGroup, Stepper, Text } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { AmountRow } from '../AmountRow';
import type { RefundDraft } from './useRefundDraft';

interface RefundLinesProps {
  sale: Transaction;
  draft: RefundDraft;
}

/** The lines that are not fully refunded: read-only for the whole sale, else with steppers. */
export function RefundLines({ sale, draft }: RefundLinesProps): ReactNode {
  const money = useMoney(sale.currency);
  const [promptedLineIndex, setPromptedLineIndex] = useState<number>();
  const refundableQtys = getRefundableQtys(sale);

  const rows = sale.lines.map(({ nameSnapshot: name, unitPriceMinor, qty }, lineIndex) => {
    const refundableQty = refundableQtys[lineIndex] ?? 0;
    if (refundableQty === 0) return null;
    const chosenQty = draft.qtys[lineIndex] ?? 0;
    const setQty = (nextQty: number): void => draft.setQty(lineIndex, nextQty);
    const quantity = `${refundableQty} × ${money.format(unitPriceMinor)}`;
    const detail =
      refundableQty === qty
        ? quantity
        : `${quantity} · ${t('sales.refund.refundedQty', { count: qty - refundableQty })}`;

    return draft.isWholeSale ? (
      <View key={lineIndex} style={styles.row}>
        <AmountRow
          label={name}
          labelLineCount={3}
          detail={detail}
          value={money.format(unitPriceMinor * refundableQty)}
        />
      </View>
    ) : (
      <Row key={lineIndex} gap="md" style={styles.row}>
        <Column isFlexible>
          <Text variant="rowTitle" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary" isTabular>
            {detail}
          </Text>
        </Column>
        <Stepper
          name={name}
          value={chosenQty}
          maximum={refundableQty}
          onChange={setQty}
          onPressValue={() => setPromptedLineIndex(lineIndex)}
        />
        {promptedLineIndex === lineIndex && (
          <QuantityPrompt
            name={name}
            qty={chosenQty}
            maximum={refundableQty}
            locale={money.locale}
            onSave={setQty}
            onClose={() => setPromptedLineIndex(undefined)}
          />
        )}
      </Row>
    );
  });

  return <RowGroup>{rows}</RowGroup>;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
