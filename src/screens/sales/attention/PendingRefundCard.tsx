import { formatLocalDateTime, type Refund } from '@snaptill/domain';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { showToast } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { useSession } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { buildRefundNotice } from '../../../stores/sales/buildRefundNotice';
import { AttentionCard } from './AttentionCard';

interface PendingRefundCardProps {
  refund: Refund;
  onOpen?: () => void;
}

export function PendingRefundCard({ refund, onOpen }: PendingRefundCardProps): ReactNode {
  const { salesAttention, refunds } = useSession();
  const money = useMoney(refund.currency);
  const amount = money.format(refund.totalMinor);
  const needsManualResult = refund.terminalId === undefined;

  /** Resolves to whether the refund has settled. */
  async function resolveRefund(request: () => Promise<Refund>): Promise<boolean> {
    // A refund that this session started is reported by its own flow.
    const hasFlow = refunds.getState().flows[refund.transactionId] !== undefined;
    const { status } = await request();
    if (status === 'pending') return false;
    if (!hasFlow) showToast(buildRefundNotice(status === 'completed', amount));
    return true;
  }

  const { checkRefund, recordRefundResult } = salesAttention.getState();
  return (
    <AttentionCard
      kind="refund"
      icon={Undo}
      title={t(`sales.attention.refund.${needsManualResult ? 'manualTitle' : 'title'}`)}
      message={t(`sales.attention.refund.${needsManualResult ? 'manualMessage' : 'message'}`)}
      amount={amount}
      time={formatLocalDateTime(refund.createdAt, refund.utcOffsetMinutes, money.locale)}
      needsManualResult={needsManualResult}
      onCheck={() => resolveRefund(() => checkRefund(refund.id))}
      onRecordResult={(wasRefunded) =>
        resolveRefund(() => recordRefundResult(refund.id, wasRefunded))
      }
      onOpen={onOpen}
    />
  );
}
