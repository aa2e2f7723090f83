import type { OrderTotals } from '@snaptill/domain';
import type { ReactNode } from 'react';

import { t } from '../i18n';
import { Column, Divider, ValueRow } from './ui';

interface TotalsSummaryProps {
  totals: OrderTotals;
  formatAmount: (amountMinor: number) => string;
}

/** Subtotal, one line per tax, and Total. */
export function TotalsSummary({ totals, formatAmount }: TotalsSummaryProps): ReactNode {
  return (
    <Column gap="sm">
      <ValueRow label={t('common.subtotal')} value={formatAmount(totals.subtotalNetMinor)} />
      {totals.taxLines.map((taxLine) => (
        <ValueRow
          key={taxLine.taxId}
          label={taxLine.name}
          value={formatAmount(taxLine.amountMinor)}
        />
      ))}
      <Divider />
      <ValueRow label={t('common.total')} value={formatAmount(totals.totalMinor)} isStrong />
    </Column>
  );
}
