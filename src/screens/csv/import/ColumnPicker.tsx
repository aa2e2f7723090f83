import { findSampleCell, type CsvTable } from '@snaptill/domain';
import type { ReactNode } from 'react';

import { PickerField } from '../../../components/ui';
import { t } from '../../../i18n';

const MAX_SAMPLE_LENGTH = 32;

function shortenCell(cell: string): string {
  const line = cell.replace(/\s+/g, ' ');
  return line.length > MAX_SAMPLE_LENGTH ? `${line.slice(0, MAX_SAMPLE_LENGTH).trimEnd()}…` : line;
}

export function getColumnName(table: CsvTable, columnIndex: number): string {
  return table.headers[columnIndex] || t('csv.columns.unnamed', { number: columnIndex + 1 });
}

interface ColumnPickerProps {
  label: string;
  table: CsvTable;
  columnIndex: number | undefined;
  onChange: (columnIndex: number | undefined) => void;
  isRequired?: boolean;
}

/** Chooses the file's column for one field, and shows a value from it. */
export function ColumnPicker({
  label,
  table,
  columnIndex,
  onChange,
  isRequired = false,
}: ColumnPickerProps): ReactNode {
  const sample = columnIndex === undefined ? undefined : findSampleCell(table, columnIndex);
  return (
    <PickerField
      label={label}
      hint={sample && t('csv.columns.sample', { text: shortenCell(sample) })}
      value={String(columnIndex ?? '')}
      options={[
        { value: '', label: t(isRequired ? 'csv.columns.choose' : 'csv.columns.none') },
        ...table.headers.map((_header, index) => ({
          value: String(index),
          label: getColumnName(table, index),
        })),
      ]}
      onChange={(value) => onChange(value === '' ? undefined : Number(value))}
      error={isRequired && columnIndex === undefined ? t('csv.columns.missing') : undefined}
    />
  );
}
