import {
  canRefund,
  computeRefund,
  getLocalDate,
  type EndpointRequest,
  type Refund,
  type Transaction,
} from '@snaptill/domain';

import { ApiError } from '../../shared/ApiError';
import { getProfileRef, requireProfile } from '../../shared/profiles';
import { requireTerminal, type SaleContext } from '../SaleContext';
import { loadSale } from '../storage/loadSale';
import { findOwned, getRefundRef, getSaleRef, requireOwned } from '../storage/ownedDocuments';
import { runTransaction } from '../storage/runTransaction';
import { findAssignment } from '../terminals/assignments';
import { requirePairedTerminalId } from '../terminals/pairing';
import { sendRequest } from '../terminals/terminalRequests';
import { resolveRefund } from './resolveRefund';
import { buildRefundRequest, settleRefund, writeCompletedRefund } from './settleRefund';

type RefundRequest = EndpointRequest<'refundSale'>;

function buildRefund(sale: Transaction, request: RefundRequest, createdAt: number): Refund {
  const { refundId, selections, restock, utcOffsetMinutes } = request;
  if (sale.receiptNumber === undefined) throw new Error(`sale ${sale.id} has no receiptNumber`);
  if (sale.pendingRefundId) {
    throw new ApiError('refund_pending', `refund ${sale.pendingRefundId} is pending`);
  }
  if (!canRefund(sale, selections)) {
    throw new ApiError('refund_exceeds_sale', `selections exceed what is left of sale ${sale.id}`);
  }
  return {
    id: refundId,
    ownerId: sale.ownerId,
    transactionId: sale.id,
    receiptNumber: sale.receiptNumber,
    status: 'pending',
    ...computeRefund(sale, selections),
    currency: sale.currency,
    paymentMethod: sale.paymentMethod,
    restock,
    createdAt,
    utcOffsetMinutes,
    localDate: getLocalDate(createdAt, utcOffsetMinutes),
  };
}

/** Returns the terminal that took the payment or, if the seller no longer has it, the paired one. */
async function selectTerminalId(
  context: SaleContext,
  { ownerId, terminalId, paymentRef }: Transaction,
): Promise<string | undefined> {
  if (!terminalId || !paymentRef) return undefined;
  requireTerminal(context);
  const assignment = await findAssignment(context.db, ownerId, terminalId);
  return assignment?.terminalId ?? requirePairedTerminalId(context.db, ownerId);
}

/** Stores the refund: completed if no card is involved, else pending, which locks the sale. */
function storeRefund(
  { db, getTime }: SaleContext,
  uid: string,
  request: RefundRequest,
  terminalId: string | undefined,
): Promise<{ refund: Refund; isNew: boolean }> {
  const saleRef = getSaleRef(db, request.transactionId);
  const refundRef = getRefundRef(db, request.refundId);
  return runTransaction(db, async (dbTransaction) => {
    const sale = requireOwned(await dbTransaction.get(saleRef), uid);
    const storedRefund = findOwned(await dbTransaction.get(refundRef), uid);
    if (storedRefund) return { refund: storedRefund, isNew: false };

    requireProfile(await dbTransaction.get(getProfileRef(db, uid)));
    const refund = buildRefund(sale, request, getTime());
    if (refund.paymentMethod === 'cash' || refund.totalMinor === 0) {
      return { refund: await writeCompletedRefund(db, dbTransaction, sale, refund), isNew: true };
    }
    const pendingRefund = { ...refund, terminalId };
    dbTransaction.set(refundRef, pendingRefund);
    dbTransaction.update(saleRef, { pendingRefundId: refund.id });
    return { refund: pendingRefund, isNew: true };
  });
}

export async function refundSale(
  context: SaleContext,
  uid: string,
  request: RefundRequest,
): Promise<Refund> {
  const sale = await loadSale(context, uid, request.transactionId);
  if (sale.status !== 'paid') {
    throw new ApiError('sale_not_paid', `sale ${sale.id} has status ${sale.status}`);
  }
  const isReplay = (await getRefundRef(context.db, request.refundId).get()).exists;
  const terminalId = isReplay ? undefined : await selectTerminalId(context, sale);
  const { refund, isNew } = await storeRefund(context, uid, request, terminalId);
  if (refund.transactionId !== sale.id) {
    throw new ApiError('invalid_request', `refundId ${refund.id} belongs to another sale`);
  }
  if (!isNew) return resolveRefund(context, refund);

  const reversal = buildRefundRequest(sale, refund);
  if (!reversal) return refund;
  return settleRefund(context.db, refund, await sendRequest(context, reversal, refund.createdAt));
}
