import { findAmbiguousNumber, type CsvTable, type DecimalSeparator } from '@snaptill/domain';
import { useMemo, type ReactNode } from 'react';

import { Card, PickerField } from '../../../components/ui';
import { useSession } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import type { ColumnChoices } from './useColumnChoices';

interface NumberFormatPickerProps {
  table: CsvTable;
  choices: ColumnChoices;
}

/** Shows only if a number in the file has two readings, as "1.000" does. */
export function NumberFormatPicker({ table, choices }: NumberFormatPickerProps): ReactNode {
  const { locale } = useSession().services.device;
  const { mapping } = choices;
  const example = useMemo(
    () => findAmbiguousNumber(table, mapping, locale),
    [table, mapping, locale],
  );
  if (!example) return null;

  const { text } = example;
  const separator = choices.decimalSeparator ?? example.separator;
  return (
    <Card>
      <PickerField
        label={t('csv.columns.numberFormat')}
        value={separator ?? ''}
        options={[
          ...(example.separator ? [] : [{ value: '', label: t('csv.columns.chooseFormat') }]),
          { value: '.', label: t('csv.columns.pointFormat') },
          { value: ',', label: t('csv.columns.commaFormat') },
        ]}
        onChange={(value) => choices.setDecimalSeparator((value as DecimalSeparator) || undefined)}
        warning={separator ? undefined : t('csv.columns.numberFormatUnknown', { text })}
        hint={t('csv.columns.numberFormatHint', { text })}
      />
    </Card>
  );
}
