import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
  Prompt,
} from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { OAuthProvider, type AuthCredential } from 'firebase/auth';

import type { OidcConfig } from '../../config/readConfig';
import { AppError } from '../AppError';
import type { SignInProvider } from './SignInProvider';

const REQUEST_TIMEOUT_MS = 20_000;

/** React Native's `fetch` has no timeout on Android, and expo-auth-session takes no abort signal. */
function rejectAfterTimeout<Value>(request: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const error = new Error(`no response within ${REQUEST_TIMEOUT_MS} ms`);
    const timer = setTimeout(() => reject(error), REQUEST_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function runCodeFlow({ issuer, clientId, providerId }: OidcConfig): Promise<AuthCredential> {
  const discovery = await rejectAfterTimeout(fetchDiscoveryAsync(issuer.replace(/\/$/, '')));
  const redirectUri = makeRedirectUri({ path: 'sign-in' });

  // The provider copies the hash into the ID token. Firebase compares it with the hash of rawNonce.
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);

  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'profile', 'email'],
    usePKCE: true,
    // The browser keeps the provider's session, which would undo a sign-out on a shared phone.
    prompt: Prompt.Login,
    extraParams: { nonce },
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error') throw result.error;
  if (result.type !== 'success') {
    throw new AppError('sign_in_cancelled', `auth session ended with type "${result.type}"`);
  }

  const { code } = result.params;
  const { codeVerifier } = request;
  if (!code || !codeVerifier) throw new Error('the redirect has no authorization code');
  const { idToken } = await rejectAfterTimeout(
    exchangeCodeAsync(
      { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } },
      discovery,
    ),
  );
  if (!idToken) throw new Error('the token response has no id_token');

  return new OAuthProvider(providerId).credential({ idToken, rawNonce });
}

/** Signs in with the OpenID Connect code flow and PKCE, in the system's authentication browser. */
export function createOidcSignInProvider(config: OidcConfig): SignInProvider {
  return {
    async requestCredential() {
      try {
        return await runCodeFlow(config);
      } catch (cause) {
        if (cause instanceof AppError) throw cause;
        throw new AppError('sign_in_failed', `sign-in at ${config.issuer} failed`, { cause });
      }
    },
  };
}
