import { FlashList } from '@shopify/flash-list';
import type { PlannedRow, RowError } from '@snaptill/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardRow } from '../../../components/CardRow';
import { Card, Column, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { PlannedRowView } from './PlannedRowView';
import { RejectionView } from './RejectionView';

interface RowListProps {
  rows: readonly (PlannedRow | RowError)[];
  /** Scrolls with the rows. */
  header: ReactNode;
  emptyText?: string;
}

/** A virtualised card of a file's rows. */
export function RowList({ rows, header, emptyText }: RowListProps): ReactNode {
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => String(row.rowNumber)}
      getItemType={(row) => ('reason' in row ? 'rejection' : 'product')}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          {header}
        </Column>
      }
      ListEmptyComponent={
        emptyText === undefined ? null : (
          <Card>
            <Text variant="rowBody" color="textSecondary" align="center">
              {emptyText}
            </Text>
          </Card>
        )
      }
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === rows.length - 1}>
          <View accessible style={styles.row}>
            {'reason' in item ? <RejectionView rejection={item} /> : <PlannedRowView row={item} />}
          </View>
        </CardRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { paddingBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
