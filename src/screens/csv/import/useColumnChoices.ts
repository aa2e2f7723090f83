import {
  recognizeColumns,
  type ColumnMapping,
  type CsvTable,
  type DecimalSeparator,
} from '@snaptill/domain';
import { useMemo, useState } from 'react';

import { useSessionStore } from '../../../hooks/useSession';

export interface ColumnChoices {
  /** What the headers say, before the seller's choices. */
  recognized: ColumnMapping;
  mapping: ColumnMapping;
  hasOverrides: boolean;
  /** `key` is a field name or a tax id. An undefined `columnIndex` leaves it out of the import. */
  setColumn(kind: keyof ColumnMapping, key: string, columnIndex: number | undefined): void;
  decimalSeparator: DecimalSeparator | undefined;
  setDecimalSeparator(separator: DecimalSeparator | undefined): void;
}

/** Lays the seller's choices over the recognised columns, which change when a tax is added. */
export function useColumnChoices(table: CsvTable): ColumnChoices {
  const taxes = useSessionStore('taxes', (state) => state.taxes);
  const [overrides, setOverrides] = useState<ColumnMapping>({ fields: {}, taxes: {} });
  const [decimalSeparator, setDecimalSeparator] = useState<DecimalSeparator>();

  const recognized = useMemo(() => recognizeColumns(table.headers, taxes), [table, taxes]);
  const mapping = useMemo(
    () => ({
      fields: { ...recognized.fields, ...overrides.fields },
      taxes: { ...recognized.taxes, ...overrides.taxes },
    }),
    [recognized, overrides],
  );

  return {
    recognized,
    mapping,
    hasOverrides: Object.keys({ ...overrides.fields, ...overrides.taxes }).length > 0,
    setColumn: (kind, key, columnIndex) =>
      setOverrides((current) => ({ ...current, [kind]: { ...current[kind], [key]: columnIndex } })),
    decimalSeparator,
    setDecimalSeparator,
  };
}
