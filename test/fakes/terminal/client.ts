import { z } from 'zod';

import { sendControlRequest } from '../sendControlRequest';

/** What a terminal does with a payment or a reversal. */
export const TERMINAL_MODES = [
  'approve',
  'decline',
  /** Waits for `pressButton` or an abort. */
  'manual',
  /** Moves no money, and answers neither the request nor a status query until the mode changes. */
  'silent',
  /** Ignores aborts. Approves after `delayMs` or, without one, on `pressButton`. */
  'approve_late',
  /** Like `approve_late`, but status queries answer NotFound until then. */
  'deliver_late',
  /** Approves, then closes the connection without a response. */
  'drop_response',
  /** Approves, then responds with something other than JSON. */
  'garbage',
  /** Approves half of the amount. */
  'partial',
  'busy',
  /** The gateway rejects the request and its status queries; as `payment`, every message. */
  'offline',
] as const;
export type TerminalMode = (typeof TERMINAL_MODES)[number];

export const terminalBehaviorSchema = z.object({
  payment: z.enum(TERMINAL_MODES).default('approve'),
  reversal: z.enum(TERMINAL_MODES).default('approve'),
  delayMs: z.int().nonnegative().optional(),
});
export type TerminalBehavior = z.infer<typeof terminalBehaviorSchema>;

export const TERMINAL_BUTTONS = ['approve', 'decline', 'no_response'] as const;
export type TerminalButton = (typeof TERMINAL_BUTTONS)[number];

/** One payment or reversal request, as the terminal recorded it. */
export interface TerminalOperation {
  /** Also the payment reference. */
  id: string;
  type: 'payment' | 'reversal';
  terminalId: string;
  serviceId: string;
  receivedAt: number;
  /** The sale's id. Absent on the reversal of a charge that this process did not make. */
  transactionId?: string;
  /** On a reversal, the id of the payment. */
  paymentId?: string;
  currency: string;
  requestedMinor: number;
  /** The money that moved. */
  approvedMinor: number;
  /** `unanswered` is pending, but no longer waits for a button. */
  status: 'pending' | 'unanswered' | 'approved' | 'partial' | 'declined' | 'aborted' | 'busy';
}

export interface FakeTerminalClient {
  getBehavior(terminalId: string): Promise<TerminalBehavior>;
  /** Replaces the terminal's behavior. An omitted mode is `approve`. */
  setBehavior(terminalId: string, behavior: Partial<TerminalBehavior>): Promise<void>;
  /** Returns the terminal's operations, oldest first. */
  listOperations(terminalId: string): Promise<TerminalOperation[]>;
  /** Returns the pending and unanswered operations of every terminal, oldest first. */
  listRunning(): Promise<TerminalOperation[]>;
  /** Answers the terminal's oldest pending operation, or the one with `operationId`. */
  pressButton(terminalId: string, button: TerminalButton, operationId?: string): Promise<void>;
}

/**
 * The control API, under `/control`:
 * - `GET` and `POST` on `/terminals/:id/behavior`: a `TerminalBehavior`
 * - `GET /terminals/:id/operations`, `GET /running`: `TerminalOperation[]`
 * - `POST /terminals/:id/button`: `{ button, operationId? }`; 409 if nothing is pending
 */
export function createFakeTerminalClient(url: string): FakeTerminalClient {
  const getUrl = (terminalId: string, path: string) =>
    `${url}/control/terminals/${terminalId}/${path}`;
  return {
    getBehavior: (terminalId) => sendControlRequest(getUrl(terminalId, 'behavior')),
    setBehavior: (terminalId, behavior) =>
      sendControlRequest(getUrl(terminalId, 'behavior'), behavior),
    listOperations: (terminalId) => sendControlRequest(getUrl(terminalId, 'operations')),
    listRunning: () => sendControlRequest(`${url}/control/running`),
    pressButton: (terminalId, button, operationId) =>
      sendControlRequest(getUrl(terminalId, 'button'), { button, operationId }),
  };
}

/** Returns what the cardholders paid in `operations`: charges minus reversals. */
export function getNetChargedMinor(operations: readonly TerminalOperation[]): number {
  return operations.reduce(
    (sum, { type, approvedMinor }) => sum + (type === 'payment' ? approvedMinor : -approvedMinor),
    0,
  );
}
