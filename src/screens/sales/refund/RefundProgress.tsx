import type { PaymentMethod, Transaction } from '@snaptill/domain';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, showErrorToast, Text, ValueRow } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useMoney } from '../../../hooks/useMoney';
import { useSession } from '../../../hooks/useSession';
import { getErrorMessage, t } from '../../../i18n';
import {
  getRefundPhase,
  type RefundFlow,
  type RefundPhase,
} from '../../../stores/sales/RefundFlow';
import { Screen } from '../../shared/Screen';
import { PendingRefundCard } from '../attention/PendingRefundCard';
import { StatusHero, type StatusHeroProps } from '../StatusHero';

const PHASE_STYLES = {
  sending: { tone: 'primary' },
  interrupted: { tone: 'warning', icon: WifiOff },
  pending: { tone: 'warning', icon: Clock },
  completed: { tone: 'success', icon: Check },
  failed: { tone: 'error', icon: X, isAmountMuted: true },
} satisfies Record<RefundPhase, Partial<StatusHeroProps>>;

function describeFlow(flow: RefundFlow, method: PaymentMethod): string | undefined {
  const failureReason = flow.refund?.failureReason;
  switch (getRefundPhase(flow)) {
    case 'sending':
      return t(`sales.refund.sendingMessages.${method}`);
    case 'interrupted':
      return t('sales.refund.interruptedMessage');
    case 'pending':
      return undefined;
    case 'completed':
      return t(`sales.refund.completedMessages.${method}`);
    case 'failed':
      return failureReason
        ? `${t(`sales.refundFailures.${failureReason}`)} ${t('sales.refund.nothingRefunded')}`
        : getErrorMessage(flow.error);
  }
}

interface RefundProgressProps {
  sale: Transaction;
  flow: RefundFlow;
}

/** The Refund screen after the seller has confirmed. */
export function RefundProgress({ sale, flow }: RefundProgressProps): ReactNode {
  const navigation = useAppNavigation();
  const { resendRefund, discardRefund, dismissRefund } = useSession().refunds.getState();
  const money = useMoney(sale.currency);
  const resend = useAction(() => resendRefund(sale.id), showErrorToast);
  const discard = useAction(() => discardRefund(sale.id), showErrorToast);
  const phase = getRefundPhase(flow);
  const { refund } = flow;
  const isManual = phase === 'pending' && refund?.terminalId === undefined;
  const title = t(`sales.refund.${isManual ? 'manual' : phase}Title`);
  useAnnouncement(title, 'high');

  const footer =
    phase === 'completed' ? (
      <Button label={t('common.done')} onPress={navigation.goBack} />
    ) : (
      <>
        {phase === 'interrupted' && (
          <Button label={t('sales.refund.tryAgain')} onPress={resend.run} />
        )}
        {phase === 'failed' && (
          <Button label={t('sales.refund.tryAgain')} onPress={() => dismissRefund(sale.id)} />
        )}
        <Button
          label={t('sales.refund.backToReceipt')}
          variant="secondary"
          onPress={navigation.goBack}
        />
        {phase === 'interrupted' && (
          <Button
            label={t('sales.refund.discard')}
            variant="ghost"
            size="small"
            isBusy={discard.isBusy}
            onPress={discard.run}
          />
        )}
      </>
    );

  return (
    <Screen title={t('sales.refund.title')} footer={footer}>
      <Column gap="xl" justify="center" style={styles.content}>
        <StatusHero
          {...PHASE_STYLES[phase]}
          title={title}
          amount={money.format(flow.totalMinor)}
          detail={describeFlow(flow, sale.paymentMethod)}
        />
        {phase === 'pending' && refund && <PendingRefundCard refund={refund} />}
        {phase === 'completed' && refund && (
          <Card>
            {refund.lines.map(({ lineIndex, qty, nameSnapshot: name, amountMinor }) => (
              <ValueRow
                key={lineIndex}
                label={t('sales.list.itemWithQty', { qty, name })}
                value={money.format(amountMinor)}
              />
            ))}
            {refund.restock && (
              <Text variant="captionStrong" color="success">
                {t('sales.refund.restocked')}
              </Text>
            )}
          </Card>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
