import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '../../components/ui';

interface AmountRowProps {
  label: string;
  /** Truncates a longer label. */
  labelLineCount?: number;
  detail?: string;
  value: string;
  leading?: ReactNode;
}

/** A named item with a caption and its amount, which a screen reader announces together. */
export function AmountRow({
  label,
  labelLineCount,
  detail,
  value,
  leading,
}: AmountRowProps): ReactNode {
  return (
    <Row
      accessible
      aria-label={detail ? `${label}, ${detail}, ${value}` : `${label} ${value}`}
      gap="md"
      align={leading ? 'center' : 'flex-start'}
    >
      {leading}
      <Column isFlexible>
        <Text variant="rowTitle" numberOfLines={labelLineCount}>
          {label}
        </Text>
        {detail && (
          <Text variant="caption" color="textSecondary" isTabular>
            {detail}
          </Text>
        )}
      </Column>
      <Text variant="rowTitle" align="right" isTabular style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '60%' } });
