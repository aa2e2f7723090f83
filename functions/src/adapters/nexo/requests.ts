import { createHash, randomUUID } from 'node:crypto';

import { toMajorUnits } from '@snaptill/domain';

import type { PaymentRequest, ReversalRequest, TerminalRequest } from '../../sales/PaymentTerminal';
import type { NexoMessage } from './postMessage';

const CATEGORY_BY_TYPE = { payment: 'Payment', reversal: 'Reversal' } as const;

/** Hashes `requestKey` into a ServiceID, which has at most 10 alphanumeric characters. */
export function getServiceId(requestKey: string = randomUUID()): string {
  const digest = createHash('sha256').update(requestKey).digest('hex');
  return BigInt(`0x${digest}`).toString(36).slice(-10);
}

function buildSaleData({ transactionId }: TerminalRequest): object {
  return {
    SaleTransactionID: { TransactionID: transactionId, TimeStamp: new Date().toISOString() },
  };
}

function buildPaymentBody(request: PaymentRequest): object {
  const { amountMinor, currency } = request;
  return {
    SaleData: buildSaleData(request),
    PaymentTransaction: {
      AmountsReq: { Currency: currency, RequestedAmount: toMajorUnits(amountMinor, currency) },
    },
  };
}

function buildReversalBody(request: ReversalRequest): object {
  const { reference, amountMinor, currency } = request;
  return {
    ReversalReason: 'MerchantCancel',
    OriginalPOITransaction: {
      POITransactionID: { TransactionID: reference.id, TimeStamp: reference.timestamp },
    },
    ...(amountMinor !== undefined && {
      ReversedAmount: toMajorUnits(amountMinor, currency),
      SaleData: { ...buildSaleData(request), SaleToAcquirerData: `currency=${currency}` },
    }),
  };
}

export function buildRequestMessage(request: TerminalRequest): NexoMessage {
  return {
    category: CATEGORY_BY_TYPE[request.type],
    serviceId: getServiceId(request.requestKey),
    terminalId: request.terminalId,
    body: request.type === 'payment' ? buildPaymentBody(request) : buildReversalBody(request),
  };
}

function buildMessageReference(request: TerminalRequest, saleId: string): object {
  return {
    MessageCategory: CATEGORY_BY_TYPE[request.type],
    ServiceID: getServiceId(request.requestKey),
    SaleID: saleId,
    POIID: request.terminalId,
  };
}

export function buildStatusMessage(request: TerminalRequest, saleId: string): NexoMessage {
  return {
    category: 'TransactionStatus',
    serviceId: getServiceId(),
    terminalId: request.terminalId,
    body: { MessageReference: buildMessageReference(request, saleId) },
  };
}

export function buildAbortMessage(request: PaymentRequest, saleId: string): NexoMessage {
  return {
    category: 'Abort',
    serviceId: getServiceId(),
    terminalId: request.terminalId,
    body: {
      AbortReason: 'MerchantAbort',
      MessageReference: buildMessageReference(request, saleId),
    },
  };
}

export function buildDiagnosisMessage(terminalId: string): NexoMessage {
  return {
    category: 'Diagnosis',
    serviceId: getServiceId(),
    terminalId,
    body: { HostDiagnosisFlag: false },
  };
}
