import type { z } from 'zod';

import { accountEndpoints, type AccountErrorReason } from './accountEndpoints';
import { saleEndpoints, type SaleErrorReason } from './saleEndpoints';

export * from './accountEndpoints';
export * from './saleEndpoints';
export * from './toCallableData';

export const endpoints = { ...accountEndpoints, ...saleEndpoints };

export type EndpointName = keyof typeof endpoints;
export type EndpointRequest<Name extends EndpointName> = z.infer<
  (typeof endpoints)[Name]['request']
>;
export type EndpointResponse<Name extends EndpointName> = z.infer<
  (typeof endpoints)[Name]['response']
>;

/** Why a callable refused a request. It travels as `details.reason` of the callable's error. */
export type ApiErrorReason =
  'unauthenticated' | 'invalid_request' | 'not_found' | AccountErrorReason | SaleErrorReason;
