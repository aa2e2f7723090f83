import {
  endpoints,
  toCallableData,
  type ApiErrorReason,
  type EndpointResponse,
} from '@snaptill/domain';
import { FunctionsError, httpsCallable } from 'firebase/functions';

import { AppError, type ErrorCode } from '../AppError';
import type { Api } from './Api';
import { assertSignedIn } from './assertSignedIn';
import type { FirebaseClient } from './FirebaseClient';

/** Added to a function's own timeout, for its cold start and the network. */
const TIMEOUT_MARGIN_SECONDS = 10;

function getCallErrorCode(error: unknown): ErrorCode {
  if (!(error instanceof FunctionsError)) return 'unknown';
  const reason = (error.details as { reason?: ApiErrorReason } | null | undefined)?.reason;
  if (reason) return reason;

  switch (error.code) {
    case 'functions/unauthenticated':
      return 'unauthenticated';
    case 'functions/deadline-exceeded':
    case 'functions/unavailable':
      return 'offline';
    case 'functions/internal':
      // A server crash has the same code. The message ends in the HTTP status: 0 for no response.
      return error.message.endsWith('[0]') ? 'offline' : 'unknown';
    default:
      return 'unknown';
  }
}

/** Calls functions as `uid`. `onUnreachable` is called after each call that fails with `offline`. */
export function createApi(
  { auth, functions }: FirebaseClient,
  uid: string,
  onUnreachable?: () => void,
): Api {
  return {
    async call(name, request) {
      // The SDK sends the current user's token, so a retry could run in the next seller's account.
      await auth.authStateReady();
      assertSignedIn(auth, uid);

      const { response, timeoutSeconds } = endpoints[name];
      const timeout = (timeoutSeconds + TIMEOUT_MARGIN_SECONDS) * 1000;
      try {
        const data = toCallableData(request);
        const result = await httpsCallable(functions, name, { timeout })(data);
        return response.parse(result.data) as EndpointResponse<typeof name>;
      } catch (cause) {
        const errorCode = getCallErrorCode(cause);
        if (errorCode === 'offline') onUnreachable?.();
        throw new AppError(errorCode, `${name} failed: ${String(cause)}`, { cause });
      }
    },
  };
}
