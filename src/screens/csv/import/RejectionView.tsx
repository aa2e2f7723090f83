import type { RowError } from '@snaptill/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Column, Row, Text } from '../../../components/ui';
import { t } from '../../../i18n';

export function RejectionView({ rejection }: { rejection: RowError }): ReactNode {
  const { rowNumber, name, reason } = rejection;
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Badge tone="error" label={t('csv.preview.row', { rowNumber })} />
        <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      </Row>
      <Text variant="caption" color="textSecondary">
        {reason}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
