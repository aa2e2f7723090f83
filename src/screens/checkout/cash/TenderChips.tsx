import { suggestTenders } from '@snaptill/domain';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { spacing } from '../../../theme';

interface TenderChipsProps {
  totalMinor: number;
  tenderedMinor: number;
  onSelect: (tenderedMinor: number) => void;
}

/** The amounts that a customer is likely to hand over. */
export function TenderChips({ totalMinor, tenderedMinor, onSelect }: TenderChipsProps): ReactNode {
  const money = useMoney();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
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
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
