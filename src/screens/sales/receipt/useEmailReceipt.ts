import type { Transaction } from '@snaptill/domain';
import { useEffect, useRef, useState } from 'react';

import { showToast } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useSession } from '../../../hooks/useSession';
import { getErrorMessage, t } from '../../../i18n';

export interface EmailReceiptAction {
  sendReceipt(email: string): Promise<void>;
  isSending: boolean;
  error: unknown;
  /** The address of a send that succeeded. */
  sentTo: string | undefined;
}

export function useEmailReceipt(sale: Transaction): EmailReceiptAction {
  const { api, connection, services } = useSession();
  const [sentTo, setSentTo] = useState<string>();
  // A retry to the same address reuses the id, so a lost response cannot send the email twice.
  const requestRef = useRef<{ email: string; requestId: string }>(undefined);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function sendReceipt(email: string): Promise<void> {
    connection.getState().assertOnline();
    if (sale.receiptNumber === undefined) await connection.getState().flushOutbox();
    if (requestRef.current?.email !== email) {
      requestRef.current = { email, requestId: services.device.createId() };
    }
    const { locale } = services.device;
    await api.call('emailReceipt', { ...requestRef.current, transactionId: sale.id, locale });
    setSentTo(email);
  }

  const { run, isBusy, error } = useAction(sendReceipt, (failure) => {
    // The seller closed the sheet without waiting for the outcome.
    if (isMountedRef.current) return;
    showToast({ tone: 'error', title: t('sales.email.notSent'), detail: getErrorMessage(failure) });
  });

  return { sendReceipt: run, isSending: isBusy, error, sentTo };
}
