import type { ChargeReference, DeclineReason, Terminal } from '@snaptill/domain';

interface BaseRequest {
  terminalId: string;
  /** Unique per request and derived from stored data, so that another process can query it. */
  requestKey: string;
  transactionId: string;
  currency: string;
}

export interface PaymentRequest extends BaseRequest {
  type: 'payment';
  amountMinor: number;
}

export interface ReversalRequest extends BaseRequest {
  type: 'reversal';
  reference: ChargeReference;
  /** Absent reverses the whole charge. */
  amountMinor?: number;
}

export type TerminalRequest = PaymentRequest | ReversalRequest;

export type TerminalOutcome =
  | { type: 'approved'; reference?: ChargeReference }
  /** The card was charged, but less than the requested amount or in another currency. */
  | { type: 'partial'; reference?: ChargeReference }
  | { type: 'declined'; reason: DeclineReason }
  | { type: 'aborted' }
  | { type: 'in_progress' }
  /** The terminal has not received the request, which may still be in transit. */
  | { type: 'not_found' }
  | { type: 'unknown' };

/** No method rejects: a transport or protocol failure is `offline` or `unknown`. */
export interface PaymentTerminal {
  getStatus(terminalId: string): Promise<Terminal['status']>;
  /** Not idempotent: call it at most once per `requestKey`. `signal` only ends the wait. */
  sendRequest(request: TerminalRequest, signal: AbortSignal): Promise<TerminalOutcome>;
  queryOutcome(request: TerminalRequest): Promise<TerminalOutcome>;
  /** May arrive too late. Only `queryOutcome` tells whether it took effect. */
  abortPayment(request: PaymentRequest): Promise<void>;
}

export function isFinalOutcome({ type }: TerminalOutcome): boolean {
  return type !== 'in_progress' && type !== 'not_found' && type !== 'unknown';
}
