import { AppError, type ErrorCode } from '../AppError';

/** The SDK sets no deadline, so a request on a stalled connection would never settle. */
const REQUEST_TIMEOUT_MS = 30_000;

const ERROR_CODES: Record<string, ErrorCode> = {
  'permission-denied': 'write_refused',
  'invalid-argument': 'write_refused',
  'deadline-exceeded': 'offline',
  unauthenticated: 'unauthenticated',
  unavailable: 'offline',
};

function toAppError(cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  const errorCode = ERROR_CODES[(cause as { code?: string }).code ?? ''] ?? 'unknown';
  return new AppError(errorCode, `Firestore request failed: ${String(cause)}`, { cause });
}

/** Runs `request` with a timeout, and rejects with an `AppError`. A timed-out write may commit. */
export async function runFirestoreRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new AppError('offline', `no response within ${REQUEST_TIMEOUT_MS} ms`)),
      REQUEST_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([request(), timeout]);
  } catch (cause) {
    throw toAppError(cause);
  } finally {
    clearTimeout(timer);
  }
}
