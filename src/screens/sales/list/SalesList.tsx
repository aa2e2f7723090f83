import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../../components/ui';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import type { SalesListItem } from '../../../stores/sales/buildSalesList';
import { spacing } from '../../../theme';
import { OfflineBanner } from '../../shared/OfflineBanner';
import { AttentionSection } from '../attention/AttentionSection';
import { PeriodReports } from '../summary/PeriodReports';
import { SummaryCard } from '../summary/SummaryCard';
import { DayHeader } from './DayHeader';
import { SaleRow } from './SaleRow';
import { SalesListFooter } from './SalesListFooter';

/** By default FlashList scrolls to keep its first row in place, which would hide a new sale. */
const UNANCHORED = { disabled: true };

function SalesListHeader({ onOpenSale }: { onOpenSale: (id: string) => void }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Column gap="md">
      <OfflineBanner message={t('sales.list.offline')} />
      <AttentionSection onOpenSale={onOpenSale} />
      <PeriodReports
        renderReport={(report, index, reportCount) => (
          <SummaryCard
            report={report}
            isCurrencyNamed={reportCount > 1}
            onOpenReport={index === 0 ? () => navigation.navigate('SalesReport') : undefined}
          />
        )}
      />
    </Column>
  );
}

export function SalesList({ items }: { items: SalesListItem[] }): ReactNode {
  const navigation = useAppNavigation();
  const loadMore = useSessionStore('salesHistory', (state) => state.loadMore);
  const openSale = useCallback(
    (transactionId: string) => navigation.navigate('Receipt', { transactionId }),
    [navigation],
  );
  const renderItem = useCallback<ListRenderItem<SalesListItem>>(
    ({ item }) =>
      item.type === 'day' ? (
        <DayHeader localDate={item.localDate} />
      ) : (
        <SaleRow
          sale={item.sale}
          isUnsynced={item.isUnsynced}
          isFirstOfDay={item.isFirstOfDay}
          isLastOfDay={item.isLastOfDay}
          onPress={openSale}
        />
      ),
    [openSale],
  );

  return (
    <FlashList
      testID="sales-list"
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={<SalesListHeader onOpenSale={openSale} />}
      ListFooterComponent={SalesListFooter}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={UNANCHORED}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg } });
