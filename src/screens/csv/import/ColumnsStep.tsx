import {
  CATALOG_FIELDS,
  findMissingFields,
  formatRate,
  getMappedColumnIndexes,
  REQUIRED_FIELDS,
  type CatalogField,
  type Tax,
} from '@snaptill/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { Banner, Button, Card, ListRow, RowGroup, Section } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useSession, useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import type { CatalogFile } from '../../../stores/csv/pickCatalogFile';
import { yieldToEventLoop } from '../../../stores/csv/yieldToEventLoop';
import { Screen } from '../../shared/Screen';
import { ColumnPicker, getColumnName } from './ColumnPicker';
import { NumberFormatPicker } from './NumberFormatPicker';
import { StepIndicator } from './StepIndicator';
import type { ColumnChoices } from './useColumnChoices';

interface ColumnsStepProps {
  file: CatalogFile;
  choices: ColumnChoices;
  onContinue: () => void;
}

export function ColumnsStep({ file, choices, onContinue }: ColumnsStepProps): ReactNode {
  const { table } = file;
  const { recognized, mapping, setColumn } = choices;
  const { locale } = useSession().services.device;
  const taxes = useSessionStore('taxes', (state) => state.taxes);
  // Lets the button show that it is busy before a large file is parsed.
  const preview = useAction(() => yieldToEventLoop().then(onContinue));

  const mappedIndexes = new Set(getMappedColumnIndexes(mapping));
  const unusedNames = table.headers.flatMap((_header, index) =>
    mappedIndexes.has(index) ? [] : getColumnName(table, index),
  );
  const [isExpanded, setIsExpanded] = useState(
    findMissingFields(recognized).length > 0 || choices.hasOverrides,
  );

  const renderField = (field: CatalogField): ReactNode => (
    <ColumnPicker
      key={field}
      label={t(`csv.columns.fields.${field}`)}
      table={table}
      columnIndex={mapping.fields[field]}
      isRequired={REQUIRED_FIELDS.includes(field)}
      onChange={(columnIndex) => setColumn('fields', field, columnIndex)}
    />
  );
  const renderTax = ({ id, name, ratePct }: Tax): ReactNode => (
    <ColumnPicker
      key={id}
      label={t('csv.columns.tax', { name, rate: formatRate(ratePct, locale) })}
      table={table}
      columnIndex={mapping.taxes[id]}
      onChange={(columnIndex) => setColumn('taxes', id, columnIndex)}
    />
  );
  const renderOptional = (isRecognized: boolean): ReactNode[] => [
    ...CATALOG_FIELDS.filter(
      (field) => !REQUIRED_FIELDS.includes(field) && field in recognized.fields === isRecognized,
    ).map(renderField),
    ...taxes.filter(({ id }) => id in recognized.taxes === isRecognized).map(renderTax),
  ];
  const recognizedPickers = renderOptional(true);

  return (
    <Screen
      title={t('csv.importTitle')}
      footer={
        <Button
          label={t('csv.columns.action')}
          isDisabled={findMissingFields(mapping).length > 0}
          isBusy={preview.isBusy}
          onPress={preview.run}
        />
      }
    >
      <StepIndicator step="columns" />
      <RowGroup>
        <ListRow
          icon={FileSpreadsheet}
          tone="success"
          title={file.name}
          subtitle={t('csv.columns.summary', {
            mappedCount: mappedIndexes.size,
            count: table.headers.length,
          })}
        />
      </RowGroup>
      <Section title={t('csv.columns.required')}>
        <Card>{REQUIRED_FIELDS.map(renderField)}</Card>
      </Section>
      <NumberFormatPicker table={table} choices={choices} />
      {recognizedPickers.length > 0 && (
        <Section title={t('csv.columns.matched')}>
          <Card>{recognizedPickers}</Card>
        </Section>
      )}
      {unusedNames.length > 0 && (
        <Banner tone="neutral" title={t('csv.columns.unused')} message={unusedNames.join(', ')} />
      )}
      {isExpanded ? (
        <Section title={t('csv.columns.more')}>
          <Card>{renderOptional(false)}</Card>
        </Section>
      ) : (
        <Button
          label={t('csv.columns.showMore')}
          icon={Plus}
          variant="secondary"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Screen>
  );
}
