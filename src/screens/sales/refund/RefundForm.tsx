import { computeRefund, getRefundStatus, type Transaction } from '@snaptill/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TotalsSummary } from '../../../components/TotalsSummary';
import {
  Button,
  Card,
  Chip,
  ListRow,
  Row,
  RowGroup,
  showErrorToast,
  SwitchRow,
  useConfirm,
} from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useMoney } from '../../../hooks/useMoney';
import { useIsOnline, useSession } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { OfflineBanner } from '../../shared/OfflineBanner';
import { Screen } from '../../shared/Screen';
import { METHOD_ICONS } from '../getSaleAppearance';
import { RefundLines } from './RefundLines';
import type { RefundDraft } from './useRefundDraft';

interface RefundFormProps {
  sale: Transaction;
  draft: RefundDraft;
}

/** A card payment that was recorded by hand has no reference that a terminal could reverse. */
function getRefundMethod(sale: Transaction): 'card' | 'cash' | 'manual' {
  const isManual = sale.paymentMethod === 'card' && sale.totalMinor > 0 && !sale.paymentRef;
  return isManual ? 'manual' : sale.paymentMethod;
}

export function RefundForm({ sale, draft }: RefundFormProps): ReactNode {
  const { refunds } = useSession();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const money = useMoney(sale.currency);
  const { selections, restock } = draft;
  const totals = computeRefund(sale, selections);
  const amount = money.format(totals.totalMinor);
  const method = getRefundMethod(sale);
  const methodHint = t(`sales.refund.methodHints.${method}`);
  const hasRefunds = getRefundStatus(sale) !== 'none';

  const submit = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('sales.refund.confirmTitle', { amount }),
      message: t('sales.refund.confirmMessage', { method: methodHint }),
      confirmLabel: t('sales.refund.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await refunds.getState().startRefund(sale, selections, restock);
  }, showErrorToast);

  return (
    <Screen
      title={t('sales.refund.title')}
      footer={
        <Button
          label={
            selections.length > 0
              ? t('sales.refund.submit', { amount })
              : t('sales.refund.chooseToContinue')
          }
          isDisabled={selections.length === 0 || !isOnline}
          onPress={submit.run}
        />
      }
    >
      <OfflineBanner message={t('sales.refund.offline')} />
      <Row gap="sm" style={styles.chips}>
        <Chip
          label={t(hasRefunds ? 'sales.refund.everythingLeft' : 'sales.refund.wholeSale')}
          isSelected={draft.isWholeSale}
          onPress={() => draft.setIsWholeSale(true)}
        />
        <Chip
          label={t('sales.refund.chooseItems')}
          isSelected={!draft.isWholeSale}
          onPress={() => draft.setIsWholeSale(false)}
        />
      </Row>
      <RefundLines sale={sale} draft={draft} />
      <RowGroup>
        <ListRow
          icon={METHOD_ICONS[sale.paymentMethod]}
          title={t(`sales.refund.methodTitles.${method}`)}
          subtitle={methodHint}
        />
        {sale.lines.some((line) => line.productId) && (
          <SwitchRow
            label={t('sales.refund.restock')}
            description={t('sales.refund.restockHint')}
            isOn={restock}
            onChange={draft.setRestock}
          />
        )}
      </RowGroup>
      <Card>
        <TotalsSummary totals={totals} formatAmount={money.format} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ chips: { flexWrap: 'wrap' } });
