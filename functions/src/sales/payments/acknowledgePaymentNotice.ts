import type { EndpointRequest } from '@snaptill/domain';

import type { SaleContext } from '../SaleContext';
import { loadSale } from '../storage/loadSale';
import { updateSale } from '../storage/updateSale';

export async function acknowledgePaymentNotice(
  context: SaleContext,
  uid: string,
  { transactionId }: EndpointRequest<'acknowledgePaymentNotice'>,
): Promise<Record<string, never>> {
  const sale = await loadSale(context, uid, transactionId);
  await updateSale(context.db, sale, (current) =>
    current.notice ? { ...current, notice: undefined } : current,
  );
  return {};
}
