import { CsvFileError } from '@snaptill/domain';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sheet from 'lucide-react-native/icons/sheet';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';

import { Banner, Button, EmptyState, ListRow, RowGroup } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useSession } from '../../../hooks/useSession';
import { getErrorMessage, t } from '../../../i18n';
import { pickCatalogFile, type CatalogFile } from '../../../stores/csv/pickCatalogFile';
import { Screen } from '../../shared/Screen';
import { StepIndicator } from './StepIndicator';

export function PickStep({ onPick }: { onPick: (file: CatalogFile) => void }): ReactNode {
  const { csvFiles } = useSession().services;
  const pick = useAction(async () => {
    const file = await pickCatalogFile(csvFiles);
    if (file) onPick(file);
  });

  return (
    <Screen
      title={t('csv.importTitle')}
      footer={
        <Button
          label={t('csv.pick.action')}
          icon={FileUp}
          isBusy={pick.isBusy}
          onPress={pick.run}
        />
      }
    >
      <StepIndicator step="file" />
      {pick.error !== undefined && (
        <Banner
          tone="error"
          title={t('csv.pick.refused')}
          message={
            pick.error instanceof CsvFileError ? pick.error.message : getErrorMessage(pick.error)
          }
        />
      )}
      <EmptyState
        illustration="spreadsheet"
        title={t('csv.pick.title')}
        message={t('csv.pick.message')}
      />
      <RowGroup>
        <ListRow icon={Sheet} title={t('csv.pick.sheetTitle')} subtitle={t('csv.pick.sheetHint')} />
        <ListRow
          icon={Store}
          tone="accent"
          title={t('csv.pick.appsTitle')}
          subtitle={t('csv.pick.appsHint')}
        />
        <ListRow
          icon={ListChecks}
          tone="success"
          title={t('csv.pick.safeTitle')}
          subtitle={t('csv.pick.safeHint')}
        />
      </RowGroup>
    </Screen>
  );
}
