import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { createOidcSignInProvider } from './createOidcSignInProvider';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path) => `com.snaptill.app://${path}` }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const ISSUER = 'https://id.example.com';
const config = { issuer: ISSUER, clientId: 'client', providerId: 'oidc.shop' };

const hashText = (text, encoding) => createHash('sha256').update(text).digest(encoding);

/** Replaces the provider's endpoints and its login page. Returns the requests that they receive. */
function mockProvider({ tokenResponse = { id_token: 'id-token' }, redirectParams = {} } = {}) {
  const requests = {};
  global.fetch = jest.fn(async (url, { body }) => {
    if (url === `${ISSUER}/.well-known/openid-configuration`) {
      return Response.json({
        authorization_endpoint: `${ISSUER}/authorize`,
        token_endpoint: `${ISSUER}/token`,
      });
    }
    requests.token = new URLSearchParams(body);
    return Response.json(tokenResponse);
  });
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    requests.authorization = new URL(url).searchParams;
    const params = { code: 'code', state: requests.authorization.get('state'), ...redirectParams };
    return { type: 'success', url: `${redirectUri}?${new URLSearchParams(params)}` };
  });
  return requests;
}

const requestCredential = (overrides) =>
  createOidcSignInProvider({ ...config, ...overrides }).requestCredential();

it('returns a credential with the ID token for the configured provider', async () => {
  mockProvider();

  expect(await requestCredential()).toMatchObject({ providerId: 'oidc.shop', idToken: 'id-token' });
});

it('sends the provider the SHA-256 of the nonce that Firebase receives', async () => {
  const requests = mockProvider();

  const rawNonce = (await requestCredential()).toJSON().nonce;

  expect(requests.authorization.get('nonce')).toBe(hashText(rawNonce, 'hex'));
});

it('uses a new nonce for each sign-in', async () => {
  mockProvider();

  const credentials = [await requestCredential(), await requestCredential()];

  expect(credentials[0].toJSON().nonce).not.toBe(credentials[1].toJSON().nonce);
});

it('exchanges the code with the verifier of the PKCE challenge', async () => {
  const requests = mockProvider();

  await requestCredential();

  const expectedChallenge = hashText(requests.token.get('code_verifier'), 'base64url');
  expect(requests.authorization.get('code_challenge')).toBe(expectedChallenge);
});

it('accepts an issuer with a trailing slash', async () => {
  mockProvider();

  expect(await requestCredential({ issuer: `${ISSUER}/` })).toMatchObject({ idToken: 'id-token' });
});

it('reports a closed browser as cancelled', async () => {
  mockProvider();
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  await expect(requestCredential()).rejects.toMatchObject({ code: 'sign_in_cancelled' });
});

it('fails on a redirect with another state', async () => {
  mockProvider({ redirectParams: { state: 'other' } });

  await expect(requestCredential()).rejects.toMatchObject({ code: 'sign_in_failed' });
});

it('fails on a token response without an ID token', async () => {
  mockProvider({ tokenResponse: { access_token: 'access-token' } });

  await expect(requestCredential()).rejects.toMatchObject({ code: 'sign_in_failed' });
});

it('fails when the provider does not respond', async () => {
  jest.useFakeTimers();
  global.fetch = () => new Promise(() => {});

  const outcome = requestCredential().catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(20_000);
  jest.useRealTimers();

  expect(await outcome).toBe('sign_in_failed');
});
