import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getMailer, getPurchaseVerifier, getRecognizer, getTerminal } from './productionServices';
import { secrets, settings } from './settings';

// These tests construct adapters and never send a request.
const SERVICES = [
  ['terminal', getTerminal, { TERMINAL_URL: 'https://localhost/sync', TERMINAL_AUTH_VALUE: 'key' }],
  ['recognizer', getRecognizer, { RECOGNIZER_URL: 'https://localhost/v1', RECOGNIZER_MODEL: 'm' }],
  ['mailer', getMailer, { SMTP_URL: 'smtps://localhost', MAIL_SENDER_ADDRESS: 'a@example.com' }],
  [
    'App Store verifier',
    () => getPurchaseVerifier('apple'),
    {
      APPLE_BUNDLE_ID: 'app',
      APPLE_ISSUER_ID: 'issuer',
      APPLE_KEY_ID: 'id',
      APPLE_PRIVATE_KEY: 'key',
    },
  ],
  [
    'Google Play verifier',
    () => getPurchaseVerifier('google'),
    { PLAY_PACKAGE_NAME: 'app', PLAY_SERVICE_ACCOUNT: '{}' },
  ],
];

function setEnvironment(variables) {
  const unsetSecrets = Object.fromEntries(Object.values(secrets).map(({ name }) => [name, 'none']));
  jest.replaceProperty(process, 'env', { ...unsetSecrets, ...variables });
}

afterEach(() => jest.restoreAllMocks());

describe.each(SERVICES)('the %s', (_name, getService, variables) => {
  it('is available with its required settings alone', () => {
    setEnvironment(variables);

    expect(getService()).toBeDefined();
  });

  it.each(Object.keys(variables))('is unconfigured while %s is empty', (name) => {
    setEnvironment({ ...variables, [name]: '' });

    expect(getService()).toBeUndefined();
  });
});

it('treats a secret of "none" as unset', () => {
  setEnvironment({ TERMINAL_URL: 'https://localhost/sync', TERMINAL_AUTH_VALUE: 'none\n' });

  expect(getTerminal()).toBeUndefined();
});

it('refuses a terminal gateway without TLS', () => {
  setEnvironment({ TERMINAL_URL: 'http://localhost/sync', TERMINAL_AUTH_VALUE: 'key' });

  expect(getTerminal()).toBeUndefined();
});

it('lists every setting in .env.example', () => {
  const example = readFileSync(path.join(__dirname, '../.env.example'), 'utf8');

  expect(example.match(/^\w+(?==)/gm)).toEqual(Object.values(settings).map(({ name }) => name));
});
