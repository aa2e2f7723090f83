import { randomUUID } from 'node:crypto';

import type { EndpointName, EndpointRequest, EndpointResponse } from '@snaptill/domain';

import { PROJECT_ID } from '../../dev/stack/addresses';
import { currentStack } from '../../dev/stack/currentStack';
import { getAdminAuth } from './emulator';

export interface TestSeller {
  uid: string;
  email?: string;
  /** Calls the real callable. A refusal rejects with an error that has a `reason`. */
  call<Name extends EndpointName>(
    name: Name,
    request: EndpointRequest<Name>,
  ): Promise<EndpointResponse<Name>>;
}

interface CallableBody {
  result?: unknown;
  error?: { message: string; status: string; details?: { reason?: string } };
}

function postJson(url: string, body: unknown, idToken?: string): Promise<Response> {
  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (idToken) headers.set('Authorization', `Bearer ${idToken}`);
  return fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
}

/** Sends one request in the callable protocol; without `idToken`, as a signed-out caller. */
export async function callFunction<Name extends EndpointName>(
  name: Name,
  request: EndpointRequest<Name>,
  idToken?: string,
): Promise<EndpointResponse<Name>> {
  const url = `${currentStack.urls.functions}/${PROJECT_ID}/us-central1/${name}`;
  const response = await postJson(url, { data: request }, idToken);
  const { result, error } = (await response.json()) as CallableBody;
  if (error) {
    const details = { status: error.status, reason: error.details?.reason };
    throw Object.assign(new Error(`${name}: ${error.message}`), details);
  }
  return result as EndpointResponse<Name>;
}

/** Creates a signed-in user who has no profile yet. */
export async function createTestUser(
  identity: { displayName?: string; email?: string } = {},
): Promise<TestSeller> {
  const auth = getAdminAuth();
  const { uid } = await auth.createUser(identity);
  const response = await postJson(
    `${currentStack.urls.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo`,
    { token: await auth.createCustomToken(uid), returnSecureToken: true },
  );
  const { idToken } = (await response.json()) as { idToken: string };
  return { uid, email: identity.email, call: (name, data) => callFunction(name, data, idToken) };
}

/** Creates a signed-in user with a profile and the initial snap grant. */
export async function createTestSeller({ currency = 'EUR' } = {}): Promise<TestSeller> {
  const email = `${randomUUID()}@example.com`;
  const seller = await createTestUser({ displayName: 'Test Seller', email });
  await seller.call('createProfile', { currency });
  return seller;
}
