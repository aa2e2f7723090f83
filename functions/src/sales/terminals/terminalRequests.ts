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

/** What the terminal reported about one request. */
export interface Observation {
  outcome: TerminalOutcome;
  /** Whether the request had expired before the terminal was asked. */
  isExpired: boolean;
}

/**
 * Returns true if the request moved no money and never will. Before it expires, `not_found` proves
 * nothing: the status query may have overtaken the request.
 */
export function hasFailed({ outcome: { type }, isExpired }: Observation): boolean {
  return type === 'declined' || type === 'aborted' || (type === 'not_found' && isExpired);
}

/** Returns true if the terminal may yet carry out the request. */
function isRunning({ outcome, isExpired }: Observation): boolean {
  return !isFinalOutcome(outcome) && (!isExpired || outcome.type === 'in_progress');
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
  const isExpired = hasExpired(context, startedAt);
  const outcome = await context.getTerminal()?.queryOutcome(request);
  return { outcome: outcome ?? { type: 'unknown' }, isExpired };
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

  // After expiry, other processes take `not_found` as final, so the request must not be sent.
  const remainingMs = startedAt + context.paymentTimeoutMs - context.getTime();
  if (remainingMs <= 0) return { outcome: { type: 'not_found' }, isExpired: true };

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
