import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Banner, Card, Column, ProgressBar, Row, Text } from '../../../components/ui';
import { useIsOnline, useSession, useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme';

/** The progress or the failure of the catalogue's first download. Nothing once it is complete. */
export function FirstSyncStatus(): ReactNode {
  const { catalog } = useSession();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { status, loadedCount, totalCount } = useSessionStore(
    'catalog',
    (state) => state.firstSync,
  );

  if (status === 'ready') return null;
  if (status === 'failed') {
    return (
      <Banner
        tone="warning"
        title={t('inventory.firstSync.failed')}
        message={t(isOnline ? 'common.offlineHint' : 'errors.offline')}
        action={{ label: t('common.retry'), onPress: catalog.getState().retryFirstSync }}
      />
    );
  }

  const title = t('inventory.firstSync.title');
  return (
    <Card>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="rowTitle">{title}</Text>
          {totalCount !== undefined && (
            <Text variant="caption" color="textSecondary" isTabular>
              {t('inventory.firstSync.progress', { loadedCount, totalCount })}
            </Text>
          )}
        </Column>
        <ActivityIndicator color={colors.primary} />
      </Row>
      {totalCount !== undefined && (
        <ProgressBar label={title} fraction={loadedCount / Math.max(totalCount, 1)} />
      )}
    </Card>
  );
}
