import type { Receipt, ReceiptRow } from '@snaptill/domain';
import type { ReactNode } from 'react';

import { Column, Text, ValueRow } from '../../../components/ui';
import { t } from '../../../i18n';
import { AmountRow } from '../AmountRow';
import { Paper, PaperSection } from './Paper';

interface ReceiptPaperProps {
  receipt: Receipt;
  /** An unpaid sale shows its order without anything that suggests a payment. */
  isPaid: boolean;
}

function renderAmountRows(rows: ReceiptRow[]): ReactNode {
  return rows.map(({ key, ...row }) => <AmountRow key={key} {...row} />);
}

function renderValueRows(rows: ReceiptRow[]): ReactNode {
  return rows.map(({ key, label, value }) => <ValueRow key={key} label={label} value={value} />);
}

export function ReceiptPaper({ receipt, isPaid }: ReceiptPaperProps): ReactNode {
  const { businessName, dateTime, totalRow } = receipt;
  const title = isPaid ? receipt.title : t('sales.receipt.notAReceipt');

  return (
    <Paper>
      <Column gap="xs">
        {businessName !== '' && (
          <Text variant="headline" align="center">
            {businessName}
          </Text>
        )}
        <Column>
          <Text variant={businessName ? 'captionStrong' : 'headline'} align="center">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {dateTime}
          </Text>
        </Column>
      </Column>
      <PaperSection>{renderAmountRows(receipt.itemRows)}</PaperSection>
      <PaperSection>
        {renderValueRows(receipt.taxRows)}
        <ValueRow label={totalRow.label} value={totalRow.value} isStrong />
      </PaperSection>
      {isPaid && <PaperSection>{renderValueRows(receipt.paymentRows)}</PaperSection>}
      {receipt.refunds.map((refund) => (
        <PaperSection key={refund.key}>
          {renderAmountRows([{ ...refund.totalRow, detail: refund.dateTime }])}
          {renderValueRows(refund.itemRows)}
          {renderValueRows(refund.taxRows)}
        </PaperSection>
      ))}
      {receipt.balanceRows.length > 0 && (
        <PaperSection>{renderAmountRows(receipt.balanceRows)}</PaperSection>
      )}
    </Paper>
  );
}
