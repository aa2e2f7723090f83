import { readConfig } from './readConfig';

const validSettings = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_OIDC_ISSUER: 'https://id.example.com',
  EXPO_PUBLIC_OIDC_CLIENT_ID: 'client',
  EXPO_PUBLIC_OIDC_PROVIDER_ID: 'oidc.shop',
};

it('builds the configuration from the required settings', () => {
  expect(readConfig(validSettings).config).toEqual({
    firebase: { apiKey: 'key', projectId: 'project', appId: 'app' },
    oidc: { issuer: 'https://id.example.com', clientId: 'client', providerId: 'oidc.shop' },
  });
});

it('names every missing setting', () => {
  const expectedProblems = Object.keys(validSettings).map((name) => `${name} is not set`);

  expect(readConfig({}).problems).toEqual(expectedProblems);
});

it('treats a blank required setting as missing', () => {
  const { problems } = readConfig({ ...validSettings, EXPO_PUBLIC_OIDC_CLIENT_ID: ' ' });

  expect(problems).toEqual(['EXPO_PUBLIC_OIDC_CLIENT_ID is not set']);
});

it('accepts a blank optional setting', () => {
  expect(readConfig({ ...validSettings, EXPO_PUBLIC_AD_TAG_URL: '' }).ok).toBe(true);
});

it('rejects an issuer without TLS', () => {
  const settings = { ...validSettings, EXPO_PUBLIC_OIDC_ISSUER: 'http://id.example.com' };

  expect(readConfig(settings).problems).toEqual([
    'EXPO_PUBLIC_OIDC_ISSUER must be an https:// address',
  ]);
});

it('rejects a provider id without the oidc prefix', () => {
  const { problems } = readConfig({ ...validSettings, EXPO_PUBLIC_OIDC_PROVIDER_ID: 'shop' });

  expect(problems).toEqual(['EXPO_PUBLIC_OIDC_PROVIDER_ID must start with "oidc."']);
});
