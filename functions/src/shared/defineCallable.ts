import {
  endpoints,
  toCallableData,
  type EndpointName,
  type EndpointRequest,
  type EndpointResponse,
} from '@snaptill/domain';
import type { DecodedIdToken } from 'firebase-admin/auth';
import { onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/v2/https';
import { z } from 'zod';

import { ApiError } from './ApiError';

export type Callable = CallableFunction<unknown, Promise<unknown>>;

/** Defines the callable `name`: checks authentication, parses the request, then runs `handle`. */
export function defineCallable<Name extends EndpointName>(
  name: Name,
  handle: (
    uid: string,
    request: EndpointRequest<Name>,
    idToken: DecodedIdToken,
  ) => Promise<EndpointResponse<Name>>,
  options: CallableOptions = {},
): Callable {
  const { request, response, timeoutSeconds } = endpoints[name];
  return onCall({ timeoutSeconds, ...options }, async ({ auth, data }) => {
    if (!auth) throw new ApiError('unauthenticated', `${name} requires a signed-in user`);

    const parsed = request.safeParse(data);
    if (!parsed.success) throw new ApiError('invalid_request', z.prettifyError(parsed.error));

    const result = response.parse(
      await handle(auth.uid, parsed.data as EndpointRequest<Name>, auth.token),
    );
    return toCallableData(result);
  });
}
