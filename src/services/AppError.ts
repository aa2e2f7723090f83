import type { ApiErrorReason } from '@snaptill/domain';

import type { SyncErrorCode } from './sync/SyncErrorCode';

export type ErrorCode =
  | ApiErrorReason
  | SyncErrorCode
  | 'offline'
  | 'sign_in_failed'
  | 'sign_in_cancelled'
  | 'photo_failed'
  | 'billing_unavailable'
  | 'file_unreadable'
  | 'share_failed'
  | 'unknown';

/** A failure that the seller is told about. `code` selects the text; `message` is for programmers. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'AppError';
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}
