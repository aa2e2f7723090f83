import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme';
import { Row } from './Stack';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  /** For a total. */
  isStrong?: boolean;
  valueColor?: ColorName;
  leading?: ReactNode;
}

/** A label with its amount, which a screen reader announces together as "label value". */
export function ValueRow({
  label,
  value,
  isStrong,
  valueColor,
  leading,
}: ValueRowProps): ReactNode {
  return (
    <Row accessible aria-label={`${label} ${value}`} gap="sm" justify="space-between">
      {leading}
      <Text
        variant={isStrong ? 'headline' : 'rowBody'}
        color={isStrong ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isStrong ? 'title' : 'rowTitle'}
        color={valueColor}
        align="right"
        isTabular
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { maxWidth: '75%' },
});
