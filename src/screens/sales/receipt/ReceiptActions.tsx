import {
  getRefundableQtys,
  renderReceiptHtml,
  type Receipt,
  type Transaction,
} from '@snaptill/domain';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, Sheet, showErrorToast } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSession, useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { EmailReceiptForm } from './EmailReceiptForm';

interface ReceiptActionsProps {
  /** A paid sale. */
  sale: Transaction;
  receipt: Receipt;
  isNewSale: boolean;
}

function getPdfFileName({ receiptNumber }: Transaction): string {
  return receiptNumber === undefined
    ? t('sales.receipt.unnumberedFileName')
    : t('sales.receipt.fileName', { number: receiptNumber });
}

export function ReceiptActions({ sale, receipt, isNewSale }: ReceiptActionsProps): ReactNode {
  const navigation = useAppNavigation();
  const { pdfSharer } = useSession().services;
  const [isEmailOpen, setIsEmailOpen] = useState(false);
  const share = useAction(
    () => pdfSharer.sharePdf(getPdfFileName(sale), renderReceiptHtml(receipt)),
    showErrorToast,
  );
  const hasRefundFlow = useSessionStore('refunds', (state) => state.flows[sale.id] !== undefined);
  const isRefundable = !sale.pendingRefundId && getRefundableQtys(sale).some((qty) => qty > 0);
  const closeEmail = (): void => setIsEmailOpen(false);

  return (
    <>
      <Row gap="sm" align="stretch">
        <Button
          label={t('sales.receipt.email')}
          icon={Mail}
          variant="tinted"
          size="small"
          onPress={() => setIsEmailOpen(true)}
          style={styles.action}
        />
        <Button
          label={t('sales.receipt.share')}
          icon={Share}
          variant="tinted"
          size="small"
          isBusy={share.isBusy}
          onPress={share.run}
          style={styles.action}
        />
      </Row>
      {isNewSale && (
        <Button
          label={t('sales.receipt.newSale')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Checkout' })}
        />
      )}
      {!isNewSale && isRefundable && (
        <Button
          label={t(hasRefundFlow ? 'sales.receipt.resumeRefund' : 'sales.receipt.refund')}
          icon={Undo}
          variant="secondary"
          onPress={() => navigation.navigate('Refund', { transactionId: sale.id })}
        />
      )}
      <Sheet title={t('sales.receipt.email')} isOpen={isEmailOpen} onClose={closeEmail}>
        <EmailReceiptForm sale={sale} onDone={closeEmail} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
