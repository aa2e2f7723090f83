import { useState, type ReactNode } from 'react';

import { Banner, ErrorState, SkeletonList } from '../../../components/ui';
import { useIsOnline, useSession, useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import type { CatalogFile } from '../../../stores/csv/pickCatalogFile';
import { Screen } from '../../shared/Screen';
import { FileSteps } from './FileSteps';
import { PickStep } from './PickStep';

/** Everything before the confirmation. It waits for the catalogue, which rows are matched with. */
export function ImportFlow(): ReactNode {
  const { catalog, taxes } = useSession();
  const isOnline = useIsOnline();
  const statuses = [
    useSessionStore('catalog', (state) => state.firstSync.status),
    useSessionStore('taxes', (state) => state.status),
  ];
  const [file, setFile] = useState<CatalogFile>();

  const retryLoad = (): void => {
    catalog.getState().retryFirstSync();
    taxes.getState().retryLoad();
  };

  if (statuses.includes('failed')) {
    return (
      <Screen title={t('csv.importTitle')}>
        <ErrorState isOffline={!isOnline} onRetry={retryLoad} />
      </Screen>
    );
  }
  if (statuses.includes('loading')) {
    return (
      <Screen title={t('csv.importTitle')}>
        <Banner tone="primary" title={t('csv.pick.loading')} message={t('csv.pick.loadingHint')} />
        <SkeletonList rowCount={3} />
      </Screen>
    );
  }
  return file ? (
    <FileSteps file={file} onClose={() => setFile(undefined)} />
  ) : (
    <PickStep onPick={setFile} />
  );
}
