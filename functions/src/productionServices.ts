import type { PurchaseReceipt } from '@snaptill/domain';
import * as logger from 'firebase-functions/logger';
import type { SecretParam, StringParam } from 'firebase-functions/params';

import { createChatRecognizer } from './adapters/chatCompletions/createChatRecognizer';
import { createNexoTerminal } from './adapters/nexo';
import { createSmtpMailer } from './adapters/smtp/createSmtpMailer';
import { createAppleVerifier } from './adapters/stores/createAppleVerifier';
import { createGoogleVerifier } from './adapters/stores/createGoogleVerifier';
import type { PurchaseVerifier } from './purchases/PurchaseVerifier';
import type { Mailer } from './receipts/Mailer';
import type { PaymentTerminal } from './sales';
import { secrets, settings } from './settings';
import type { ProductRecognizer } from './snaps/ProductRecognizer';

/** Every declared secret must exist at deploy time, so an unused one holds this value. */
const UNSET_SECRET = 'none';

function readSecret(secret: SecretParam): string | undefined {
  const value = secret.value().trim();
  return value === '' || value === UNSET_SECRET ? undefined : value;
}

/** Returns undefined if `setting` is empty, or is not a URL with one of `protocols`. */
function readUrl(setting: StringParam, protocols: string[]): string | undefined {
  const url = setting.value();
  if (URL.canParse(url) && protocols.includes(new URL(url).protocol)) return url;
  if (url) logger.error(`${setting.name} must be a URL that starts with ${protocols.join(' or ')}`);
  return undefined;
}

export function getTerminal(): PaymentTerminal | undefined {
  const url = readUrl(settings.terminalUrl, ['https:']);
  const authHeaderValue = readSecret(secrets.terminalAuthValue);
  if (!url || !authHeaderValue) return undefined;
  return createNexoTerminal({
    url,
    authHeaderName: settings.terminalAuthHeader.value(),
    authHeaderValue,
    saleId: settings.terminalSaleId.value(),
  });
}

export function getRecognizer(): ProductRecognizer | undefined {
  const baseUrl = readUrl(settings.recognizerUrl, ['https:']);
  const model = settings.recognizerModel.value();
  if (!baseUrl || !model) return undefined;
  return createChatRecognizer({ baseUrl, model, apiKey: readSecret(secrets.recognizerApiKey) });
}

export function getMailer(): Mailer | undefined {
  const url = readUrl(settings.smtpUrl, ['smtps:', 'smtp:']);
  const senderAddress = settings.mailSenderAddress.value();
  if (!url || !senderAddress) return undefined;

  const password = readSecret(secrets.smtpPassword);
  const credentials = password ? { user: settings.smtpUser.value(), password } : undefined;
  return createSmtpMailer({ url, senderAddress, credentials });
}

function getAppleVerifier(): PurchaseVerifier | undefined {
  const bundleId = settings.appleBundleId.value();
  const issuerId = settings.appleIssuerId.value();
  const keyId = settings.appleKeyId.value();
  const privateKey = readSecret(secrets.applePrivateKey);
  if (!bundleId || !issuerId || !keyId || !privateKey) return undefined;
  return createAppleVerifier({
    productionUrl: 'https://api.storekit.apple.com',
    sandboxUrl: 'https://api.storekit-sandbox.apple.com',
    bundleId,
    issuerId,
    keyId,
    privateKey,
    acceptsSandbox: settings.acceptsSandboxPurchases.value(),
  });
}

function getGoogleVerifier(): PurchaseVerifier | undefined {
  const packageName = settings.playPackageName.value();
  const serviceAccountJson = readSecret(secrets.playServiceAccount);
  if (!packageName || !serviceAccountJson) return undefined;
  return createGoogleVerifier({
    baseUrl: 'https://androidpublisher.googleapis.com',
    packageName,
    serviceAccountJson,
    acceptsSandbox: settings.acceptsSandboxPurchases.value(),
  });
}

export function getPurchaseVerifier(store: PurchaseReceipt['store']): PurchaseVerifier | undefined {
  return store === 'apple' ? getAppleVerifier() : getGoogleVerifier();
}
