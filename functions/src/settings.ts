import {
  defineBoolean,
  defineSecret,
  defineString,
  type StringParam,
} from 'firebase-functions/params';

function defineOptionalString(name: string): StringParam {
  return defineString(name, { default: '' });
}

// functions/.env.example and docs/deployment.md describe these.
export const settings = {
  region: defineString('DEPLOY_REGION', { default: 'us-central1' }),
  terminalUrl: defineOptionalString('TERMINAL_URL'),
  terminalAuthHeader: defineString('TERMINAL_AUTH_HEADER', { default: 'X-API-Key' }),
  terminalSaleId: defineString('TERMINAL_SALE_ID', { default: 'snaptill' }),
  recognizerUrl: defineOptionalString('RECOGNIZER_URL'),
  recognizerModel: defineOptionalString('RECOGNIZER_MODEL'),
  smtpUrl: defineOptionalString('SMTP_URL'),
  smtpUser: defineOptionalString('SMTP_USER'),
  mailSenderAddress: defineOptionalString('MAIL_SENDER_ADDRESS'),
  appleBundleId: defineOptionalString('APPLE_BUNDLE_ID'),
  appleIssuerId: defineOptionalString('APPLE_ISSUER_ID'),
  appleKeyId: defineOptionalString('APPLE_KEY_ID'),
  playPackageName: defineOptionalString('PLAY_PACKAGE_NAME'),
  acceptsSandboxPurchases: defineBoolean('ACCEPT_SANDBOX_PURCHASES', { default: false }),
};

export const secrets = {
  terminalAuthValue: defineSecret('TERMINAL_AUTH_VALUE'),
  recognizerApiKey: defineSecret('RECOGNIZER_API_KEY'),
  smtpPassword: defineSecret('SMTP_PASSWORD'),
  applePrivateKey: defineSecret('APPLE_PRIVATE_KEY'),
  playServiceAccount: defineSecret('PLAY_SERVICE_ACCOUNT'),
};
