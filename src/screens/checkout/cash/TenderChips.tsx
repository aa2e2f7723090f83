import { suggestTenders } from '@snaptill/domain';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, Chip } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';

interface TenderChipsProps {
  totalMinor: number;
  tenderedMinor: number;
  /** Completes the sale at once. */
  onExact: () => void;
  onSelect: (tenderedMinor: number) => void;
}

/**
 * The amounts that a customer is likely to hand over. Exact is here and not in the footer, where a
 * double tap on the previous screen's Cash button would press it.
 */
export function TenderChips({
  totalMinor,
  tenderedMinor,
  onExact,
  onSelect,
}: TenderChipsProps): ReactNode {
  const money = useMoney();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      <Button
        label={t('checkout.cash.exact')}
        size="small"
        onPress={onExact}
        style={styles.exact}
      />
      {suggestTenders(totalMinor, money.currency).map((amountMinor) => (
        <Chip
          key={amountMinor}
          label={money.format(amountMinor)}
          isSelected={amountMinor === tenderedMinor}
          onPress={() => onSelect(amountMinor)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The vertical padding leaves room for the button's shadow.
  list: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  exact: { flexGrow: 1 },
});
