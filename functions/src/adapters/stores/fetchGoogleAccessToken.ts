import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { fetchFromStore, requireSuccess } from './fetchFromStore';

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
const tokenResponseSchema = z.object({ access_token: z.string() });

function parseServiceAccount(serviceAccountJson: string): z.infer<typeof serviceAccountSchema> {
  try {
    return serviceAccountSchema.parse(JSON.parse(serviceAccountJson));
  } catch {
    // The caught error is omitted because a JSON syntax error quotes the secret.
    throw new Error('serviceAccountJson must be the content of a service account key file');
  }
}

/** Obtains a Play Developer API access token through the OAuth JWT-bearer grant. */
export async function fetchGoogleAccessToken(serviceAccountJson: string): Promise<string> {
  const account = parseServiceAccount(serviceAccountJson);
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(account.private_key, 'RS256'));

  const response = await fetchFromStore(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  const body = await requireSuccess(response, 'Google token request').json();
  return tokenResponseSchema.parse(body).access_token;
}
