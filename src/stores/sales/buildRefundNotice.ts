import { t } from '../../i18n';
import type { Notice } from '../sync/SyncSession';

/** Returns the toast for a refund that settled away from the Refund screen. */
export function buildRefundNotice(isCompleted: boolean, amount: string): Notice {
  return isCompleted
    ? { tone: 'success', title: t('sales.refund.completedToast', { amount }) }
    : { tone: 'error', title: t('sales.refund.failedToast', { amount }) };
}
