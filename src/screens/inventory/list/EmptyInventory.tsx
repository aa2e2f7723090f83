import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, ErrorState, SkeletonList } from '../../../components/ui';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsOnline, useSession, useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { useSnapsBalance } from '../../snap/useSnapsBalance';
import { FirstSyncStatus } from './FirstSyncStatus';
import { SetupChecklist } from './SetupChecklist';

/** Inventory without a product on this device: there are none, or they have not arrived yet. */
export function EmptyInventory(): ReactNode {
  const navigation = useAppNavigation();
  const { catalog } = useSession();
  const isOnline = useIsOnline();
  const balance = useSnapsBalance();
  const status = useSessionStore('catalog', (state) => state.firstSync.status);

  if (status === 'failed') {
    return <ErrorState isOffline={!isOnline} onRetry={catalog.getState().retryFirstSync} />;
  }
  if (status === 'loading') {
    return (
      <>
        <FirstSyncStatus />
        <SkeletonList />
      </>
    );
  }
  return (
    <View style={styles.content}>
      <EmptyState
        illustration="products"
        title={t('inventory.empty.title')}
        message={t('inventory.empty.message', { balance: balance.text })}
      >
        <Button
          label={t('inventory.empty.import')}
          icon={FileSpreadsheet}
          variant="ghost"
          size="small"
          onPress={() => navigation.navigate('ImportProducts')}
        />
      </EmptyState>
      <SetupChecklist />
    </View>
  );
}

const styles = StyleSheet.create({
  // EmptyState pads itself. Without the screen's padding too, the checklist fits on most phones.
  content: { flexGrow: 1, marginTop: -spacing.lg },
});
