import type { OidcConfig } from '../../src/config/readConfig';
import type { Stack } from '../stack/addresses';

export const DEV_PROVIDER_ID = 'oidc.snaptill-dev';

export function getDevOidcConfig(stack: Stack): OidcConfig {
  return { issuer: stack.urls.signIn, clientId: 'snaptill-dev', providerId: DEV_PROVIDER_ID };
}
