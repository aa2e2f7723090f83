import { FlashList } from '@shopify/flash-list';
import type { PlannedRow, RowError } from '@snaptill/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Column, Text } from '../../../components/ui';
import { createStyles, radius, spacing } from '../../../theme';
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
  const styles = useStyles();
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
        <View
          accessible
          style={[
            styles.row,
            index === 0 && styles.first,
            index === rows.length - 1 && styles.last,
          ]}
        >
          {'reason' in item ? <RejectionView rejection={item} /> : <PlannedRowView row={item} />}
        </View>
      )}
    />
  );
}

const useStyles = createStyles((colors) => ({
  content: { padding: spacing.lg },
  header: { paddingBottom: spacing.md },
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
