import {
  findUnmappedTaxHeaders,
  MAX_DESCRIPTION_LENGTH,
  MAX_PRODUCT_COUNT,
  parseCatalogTable,
  planImport,
  type CatalogIndex,
  type ImportPlan,
} from '@snaptill/domain';
import { useCallback, useMemo, useState, type ReactNode } from 'react';

import { Banner, Button, showErrorToast, Text } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useCatalogValue } from '../../../hooks/useCatalog';
import { useMoney } from '../../../hooks/useMoney';
import { useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import type { CatalogFile } from '../../../stores/csv/pickCatalogFile';
import { Screen } from '../../shared/Screen';
import { CountTiles, type RowGroupName } from './CountTiles';
import { RejectionsHeading } from './RejectionsHeading';
import { RowList } from './RowList';
import { StepIndicator } from './StepIndicator';
import { TaxSummary } from './TaxSummary';
import type { ColumnChoices } from './useColumnChoices';

interface PreviewStepProps {
  file: CatalogFile;
  choices: ColumnChoices;
}

/** The first of these groups that has rows is shown first. */
const GROUPS_BY_IMPORTANCE = ['rejected', 'updated', 'created', 'unchanged'] as const;

/** Plans again whenever the catalogue or the taxes change, so that the preview is never stale. */
function useImportPlan({ file: { table }, choices }: PreviewStepProps): ImportPlan {
  const { currency, locale } = useMoney();
  const taxes = useSessionStore('taxes', (state) => state.taxes);
  const { mapping, decimalSeparator } = choices;
  const parsed = useMemo(
    () => parseCatalogTable(table, mapping, { currency, locale, decimalSeparator }),
    [table, mapping, currency, locale, decimalSeparator],
  );
  return useCatalogValue(
    useCallback((index: CatalogIndex) => planImport(parsed, index, taxes), [parsed, taxes]),
  );
}

export function PreviewStep({ file, choices }: PreviewStepProps): ReactNode {
  const plan = useImportPlan({ file, choices });
  const startImport = useSessionStore('productImport', (state) => state.start);
  const confirm = useAction(() => startImport(file.name, plan), showErrorToast);
  const [group, setGroup] = useState<RowGroupName>(
    GROUPS_BY_IMPORTANCE.find((name) => plan[name].length > 0) ?? 'created',
  );

  const { created, updated, unchanged, rejected, excessProductCount } = plan;
  const changeCount = created.length + updated.length;
  const notes = [
    plan.skippedRowCount > 0 && t('csv.preview.skipped', { count: plan.skippedRowCount }),
    plan.truncatedDescriptionCount > 0 &&
      t('csv.preview.truncated', {
        count: plan.truncatedDescriptionCount,
        limit: MAX_DESCRIPTION_LENGTH,
      }),
  ].filter(Boolean);

  const header = (
    <>
      <StepIndicator step="preview" />
      {excessProductCount > 0 && (
        <Banner
          tone="error"
          title={t('csv.preview.overLimit')}
          message={t('csv.preview.overLimitHint', {
            count: excessProductCount,
            limit: MAX_PRODUCT_COUNT,
          })}
        />
      )}
      <TaxSummary
        plan={plan}
        unmappedTaxHeaders={findUnmappedTaxHeaders(file.table.headers, choices.mapping)}
      />
      {notes.length > 0 && <Banner tone="neutral" title={notes.join(' ')} />}
      <CountTiles
        counts={{
          created: created.length,
          updated: updated.length,
          unchanged: unchanged.length,
          rejected: rejected.length,
        }}
        selectedGroup={group}
        onSelect={setGroup}
      />
      {group === 'rejected' && rejected.length > 0 && <RejectionsHeading rejections={rejected} />}
    </>
  );

  return (
    <Screen
      title={t('csv.importTitle')}
      isScrollable={false}
      footer={
        <>
          {rejected.length > 0 && (
            <Text variant="caption" color="textSecondary" align="center">
              {t('csv.preview.leftOut', { count: rejected.length })}
            </Text>
          )}
          <Button
            label={
              changeCount > 0
                ? t('csv.preview.action', { count: changeCount })
                : t('csv.preview.nothing')
            }
            isDisabled={changeCount === 0 || excessProductCount > 0}
            isBusy={confirm.isBusy}
            onPress={confirm.run}
          />
        </>
      }
    >
      <RowList header={header} rows={plan[group]} emptyText={t(`csv.preview.empty.${group}`)} />
    </Screen>
  );
}
