import type { PlannedRow } from '@snaptill/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { useSessionStore } from '../../../hooks/useSession';
import { describePlannedRow } from './describePlannedRow';

export function PlannedRowView({ row }: { row: PlannedRow }): ReactNode {
  const money = useMoney();
  const taxes = useSessionStore('taxes', (state) => state.taxes);
  return (
    <Column>
      <Row gap="md" align="flex-start">
        <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
          {row.input.name}
        </Text>
        <Text variant="rowTitle" isTabular maxFontSizeMultiplier={1.5}>
          {money.format(row.input.priceMinor)}
        </Text>
      </Row>
      {describePlannedRow(row, taxes, money).map((line) => (
        <Text key={line} variant="caption" color="textSecondary" numberOfLines={2}>
          {line}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
