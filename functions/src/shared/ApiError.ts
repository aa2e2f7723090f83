import type { ApiErrorReason } from '@snaptill/domain';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/v2/https';

const STATUS_BY_REASON: Partial<Record<ApiErrorReason, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  invalid_request: 'invalid-argument',
  not_found: 'not-found',
};

/** A refusal that the app can explain to the seller. `message` is for programmers. */
export class ApiError extends HttpsError {
  constructor(
    readonly reason: ApiErrorReason,
    message: string,
  ) {
    super(STATUS_BY_REASON[reason] ?? 'failed-precondition', message, { reason });
  }
}
