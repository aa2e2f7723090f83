import type { EndpointName, EndpointRequest, EndpointResponse } from '@snaptill/domain';

export interface Api {
  /**
   * Calls a function and validates its response. Rejects with an `AppError`: the server's reason,
   * or `offline` when the server could not be reached, in which case the call may still have run.
   */
  call<Name extends EndpointName>(
    name: Name,
    request: EndpointRequest<Name>,
  ): Promise<EndpointResponse<Name>>;
}
