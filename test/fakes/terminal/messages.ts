import { toMajorUnits } from '@snaptill/domain';
import { z } from 'zod';

import type { TerminalOperation } from './client';

const transactionIdSchema = z.object({ TransactionID: z.string(), TimeStamp: z.iso.datetime() });
const referringRequestSchema = z.object({
  MessageReference: z.object({ MessageCategory: z.string(), ServiceID: z.string() }),
});

export const requestSchema = z.object({
  MessageHeader: z.object({
    ProtocolVersion: z.literal('3.0'),
    MessageClass: z.literal('Service'),
    MessageCategory: z.enum(['Payment', 'Reversal', 'Abort', 'TransactionStatus', 'Diagnosis']),
    MessageType: z.literal('Request'),
    ServiceID: z.string().regex(/^[a-z0-9]{1,10}$/i),
    SaleID: z.string().min(1),
    POIID: z.string().min(1),
  }),
  PaymentRequest: z
    .object({
      SaleData: z.object({ SaleTransactionID: transactionIdSchema }),
      PaymentTransaction: z.object({
        AmountsReq: z.object({ Currency: z.string(), RequestedAmount: z.number().positive() }),
      }),
    })
    .optional(),
  ReversalRequest: z
    .object({
      OriginalPOITransaction: z.object({ POITransactionID: transactionIdSchema }),
      ReversedAmount: z.number().positive().optional(),
      SaleData: z.object({ SaleToAcquirerData: z.string() }).optional(),
    })
    .optional(),
  AbortRequest: referringRequestSchema.optional(),
  TransactionStatusRequest: referringRequestSchema.optional(),
});
export type NexoRequest = z.infer<typeof requestSchema>;

/** What the gateway sends for a malformed message and for a terminal that does not respond. */
export const REJECT_NOTIFICATION = {
  SaleToPOIRequest: {
    MessageHeader: { MessageCategory: 'Event', MessageType: 'Notification' },
    EventNotification: { EventToNotify: 'Reject', EventDetails: 'message=No+response' },
  },
};

const RESPONSE_BY_STATUS = {
  pending: { Result: 'Failure', ErrorCondition: 'InProgress' },
  unanswered: { Result: 'Failure', ErrorCondition: 'InProgress' },
  approved: { Result: 'Success' },
  partial: { Result: 'Partial' },
  declined: { Result: 'Failure', ErrorCondition: 'Refusal' },
  aborted: { Result: 'Failure', ErrorCondition: 'Aborted' },
  busy: { Result: 'Failure', ErrorCondition: 'Busy' },
};

export function isRunning({ status }: TerminalOperation): boolean {
  return status === 'pending' || status === 'unanswered';
}

export function buildEnvelope({ MessageHeader }: NexoRequest, body: object): object {
  return {
    SaleToPOIResponse: {
      MessageHeader: { ...MessageHeader, MessageType: 'Response' },
      [`${MessageHeader.MessageCategory}Response`]: body,
    },
  };
}

/** Returns the PaymentResponse or the ReversalResponse for `operation`. */
export function buildOperationBody(operation: TerminalOperation): object {
  const { id, type, status, approvedMinor, currency } = operation;
  const amount = toMajorUnits(approvedMinor, currency);
  return {
    Response: RESPONSE_BY_STATUS[status],
    // A declined operation has a reference too.
    POIData: { POITransactionID: { TransactionID: id, TimeStamp: new Date().toISOString() } },
    ...(type === 'payment'
      ? { PaymentResult: { AmountsResp: { Currency: currency, AuthorizedAmount: amount } } }
      : { ReversedAmount: amount }),
  };
}

export function buildStatusBody(operation: TerminalOperation | undefined): object {
  if (!operation) return { Response: { Result: 'Failure', ErrorCondition: 'NotFound' } };
  if (isRunning(operation)) return { Response: RESPONSE_BY_STATUS.pending };
  const bodyName = operation.type === 'payment' ? 'PaymentResponse' : 'ReversalResponse';
  return {
    Response: { Result: 'Success' },
    RepeatedMessageResponse: {
      MessageHeader: { ServiceID: operation.serviceId },
      RepeatedResponseMessageBody: { [bodyName]: buildOperationBody(operation) },
    },
  };
}
