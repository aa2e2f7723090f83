import { setTimeout as sleep } from 'node:timers/promises';

import { ApiError } from '../../shared/ApiError';
import {
  isFinalOutcome,
  type PaymentRequest,
  type TerminalOutcome,
  type TerminalRequest,
} from '../PaymentTerminal';
import { hasExpired, isOverdue, requireTerminal, type SaleContext } from '../SaleContext';

const MAX_ABORT_COUNT = 3;
/** How long a gateway may still hold a request after it expired here. Adyen's own limit is 150 s. */
const GATEWAY_GRACE_MS = 60_000;
const NO_RESPONSE: TerminalOutcome = { type: 'declined', reason: 'no_response' };

/** What the terminal reported about one request. */
export interface Observation {
  outcome: TerminalOutcome;
  /** Whether the request had expired before the terminal was asked. */
  isExpired: boolean;
}

/** Returns true if the request moved no money and never will. */
export function hasFailed({ outcome: { type } }: Observation): boolean {
  return type === 'declined' || type === 'aborted';
}

/** Returns true if the terminal may yet carry out the request. */
function isRunning({ outcome, isExpired }: Observation): boolean {
  return outcome.type === 'unknown' ? !isExpired : !isFinalOutcome(outcome);
}

/**
 * Returns what `not_found` means now. At first it proves nothing, because a status query can
 * overtake the request. Neither does it after a day, when the terminal may have dropped its record.
 */
function interpretNotFound(context: SaleContext, startedAt: number): TerminalOutcome {
  if (isOverdue(context, startedAt)) return { type: 'unknown' };
  return hasExpired(context, startedAt + GATEWAY_GRACE_MS) ? NO_RESPONSE : { type: 'not_found' };
}

/**
 * Completes `observation` with what the seller read in the terminal's history. The terminal's own
 * final answer takes precedence, and a request that may still be running cannot be recorded.
 */
export function applyManualResult(
  context: SaleContext,
  observation: Observation,
  startedAt: number,
  wasApproved: boolean,
): Observation {
  if (isFinalOutcome(observation.outcome)) return observation;
  if (isRunning(observation) && !isOverdue(context, startedAt)) {
    throw new ApiError('payment_in_progress', `the request from ${startedAt} may still be running`);
  }
  return { outcome: { type: wasApproved ? 'approved' : 'aborted' }, isExpired: true };
}

export async function queryRequest(
  context: SaleContext,
  request: TerminalRequest,
  startedAt: number,
): Promise<Observation> {
  // The answer may describe any moment of the query, so the clock is read before it.
  const isExpired = hasExpired(context, startedAt);
  const notFoundOutcome = interpretNotFound(context, startedAt);
  const outcome = (await context.getTerminal()?.queryOutcome(request)) ?? { type: 'unknown' };
  return { outcome: outcome.type === 'not_found' ? notFoundOutcome : outcome, isExpired };
}

/** Aborts the payment and queries it. Repeats, because an abort can also overtake the request. */
export async function stopPayment(
  context: SaleContext,
  request: PaymentRequest,
  startedAt: number,
): Promise<Observation> {
  for (let abortCount = 1; ; abortCount += 1) {
    await context.getTerminal()?.abortPayment(request);
    const observation = await queryRequest(context, request, startedAt);
    const isReachable = observation.outcome.type !== 'unknown';
    if (!isReachable || !isRunning(observation) || abortCount === MAX_ABORT_COUNT) {
      return observation;
    }
    await sleep(context.pollIntervalMs);
  }
}

interface SendOptions {
  /** Ends the wait before the request expires. */
  maxWaitMs?: number;
  /** Checked at the last moment before sending. */
  isWithdrawn?(): Promise<boolean>;
}

/** Sends `request`, which is already stored, and waits for its outcome until it expires. */
export async function sendRequest(
  context: SaleContext,
  request: TerminalRequest,
  startedAt: number,
  { maxWaitMs = Infinity, isWithdrawn }: SendOptions = {},
): Promise<Observation> {
  const terminal = requireTerminal(context);
  // A request to an offline terminal would stay unresolved, whereas an unsent one has failed.
  if ((await terminal.getStatus(request.terminalId)) === 'offline') {
    return { outcome: { type: 'declined', reason: 'terminal_unavailable' }, isExpired: false };
  }
  if (await isWithdrawn?.()) return { outcome: { type: 'aborted' }, isExpired: false };

  // Other processes rely on an expired request never being sent.
  const remainingMs = startedAt + context.paymentTimeoutMs - context.getTime();
  if (remainingMs <= 0) return { outcome: NO_RESPONSE, isExpired: true };

  const signal = AbortSignal.timeout(Math.min(remainingMs, maxWaitMs));
  let outcome = await terminal.sendRequest(request, signal);
  while (!isFinalOutcome(outcome) && !signal.aborted) {
    await sleep(context.pollIntervalMs);
    outcome = await terminal.queryOutcome(request);
  }
  if (isFinalOutcome(outcome)) return { outcome, isExpired: false };
  if (request.type === 'reversal') return queryRequest(context, request, startedAt);

  // The timer can fire just before the clock reaches the expiry time.
  return { ...(await stopPayment(context, request, startedAt)), isExpired: true };
}
