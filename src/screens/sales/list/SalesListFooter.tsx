import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, SkeletonList } from '../../../components/ui';
import { useIsOnline, useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';

/** The state of the page that follows the loaded sales. */
export function SalesListFooter(): ReactNode {
  const isOnline = useIsOnline();
  const { status, hasMore, retryLoad } = useSessionStore('salesHistory', (state) => state);
  // An idle skeleton would animate for as long as the tab is mounted, also behind other tabs.
  if (status === 'ready' && (!hasMore || isOnline)) return null;

  return (
    <View style={styles.footer}>
      {status === 'failed' ? (
        <Banner
          tone="error"
          title={t('sales.list.olderFailed')}
          action={{ label: t('common.retry'), onPress: retryLoad }}
        />
      ) : isOnline ? (
        <SkeletonList rowCount={2} />
      ) : (
        <Banner tone="neutral" title={t('sales.list.olderOffline')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.lg } });
