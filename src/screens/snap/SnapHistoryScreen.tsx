import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CardRow } from '../../components/CardRow';
import { Banner, EmptyState, ErrorState, SkeletonList } from '../../components/ui';
import { useIsOnline, useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { getErrorCode } from '../../services/AppError';
import { createSnapHistoryStore } from '../../stores/snaps/createSnapHistoryStore';
import { spacing, useTheme } from '../../theme';
import { Screen } from '../shared/Screen';
import { BalanceCard } from './BalanceCard';
import { LedgerRow } from './LedgerRow';

export function SnapHistoryScreen(): ReactNode {
  const session = useSession();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [store] = useState(() => createSnapHistoryStore(session));
  const { entries, status, error, loadNextPage } = useStore(store);

  useEffect(() => {
    if (store.getState().status !== 'ready') void store.getState().loadNextPage();
  }, [store, isOnline]);

  if (entries.length === 0) {
    return (
      <Screen title={t('snap.history.title')}>
        <BalanceCard />
        {(status === 'idle' || status === 'loading') && <SkeletonList />}
        {status === 'failed' && (
          <ErrorState
            isOffline={getErrorCode(error) === 'offline'}
            error={error}
            onRetry={loadNextPage}
          />
        )}
        {status === 'ready' && (
          <EmptyState
            illustration="snaps"
            title={t('snap.history.empty')}
            message={t('snap.history.emptyMessage')}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen title={t('snap.history.title')} isScrollable={false}>
      <FlashList
        testID="snap-history"
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === entries.length - 1}>
            <LedgerRow entry={item} />
          </CardRow>
        )}
        onEndReached={status === 'failed' ? undefined : loadNextPage}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<BalanceCard />}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={
          <View style={styles.footer}>
            {status === 'loading' && (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
            )}
            {status === 'failed' && (
              <Banner
                tone="error"
                title={t(isOnline ? 'snap.history.loadMoreFailed' : 'errors.offline')}
                action={{ label: t('common.retry'), onPress: loadNextPage }}
              />
            )}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { paddingVertical: spacing.lg },
  footer: { paddingVertical: spacing.lg },
});
