import type { Firestore } from 'firebase-admin/firestore';

import { ApiError } from '../shared/ApiError';
import type { PaymentTerminal } from './PaymentTerminal';

const MANUAL_CHECK_AGE_MS = 24 * 60 * 60 * 1000;

export interface SaleDependencies {
  db: Firestore;
  /** Called inside a request, where secrets are readable. Returns undefined if unconfigured. */
  getTerminal(): PaymentTerminal | undefined;
  /** How long a payment or a reversal may take. Defaults to 120 s. */
  paymentTimeoutMs?: number;
  /** The pause between two status queries. Defaults to 1 s. */
  pollIntervalMs?: number;
  /** Defaults to `Date.now`. */
  getTime?(): number;
}

export type SaleContext = Required<SaleDependencies>;

export function createSaleContext(dependencies: SaleDependencies): SaleContext {
  return {
    db: dependencies.db,
    getTerminal: dependencies.getTerminal,
    paymentTimeoutMs: dependencies.paymentTimeoutMs ?? 120_000,
    pollIntervalMs: dependencies.pollIntervalMs ?? 1_000,
    getTime: dependencies.getTime ?? (() => Date.now()),
  };
}

export function requireTerminal(context: SaleContext): PaymentTerminal {
  const terminal = context.getTerminal();
  if (!terminal) throw new ApiError('terminals_unconfigured', 'no terminal gateway is configured');
  return terminal;
}

/** Returns true once no process sends, or waits for, the request that started at `startedAt`. */
export function hasExpired(context: SaleContext, startedAt: number): boolean {
  return context.getTime() >= startedAt + context.paymentTimeoutMs;
}

/** Returns true once a request that is still unresolved needs the seller's own check. */
export function isOverdue(context: SaleContext, startedAt: number): boolean {
  return context.getTime() >= startedAt + MANUAL_CHECK_AGE_MS;
}
