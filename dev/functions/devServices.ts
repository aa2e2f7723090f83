import type { PurchaseReceipt } from '@snaptill/domain';

import { createChatRecognizer } from '../../functions/src/adapters/chatCompletions/createChatRecognizer';
import { createNexoTerminal } from '../../functions/src/adapters/nexo';
import { createSmtpMailer } from '../../functions/src/adapters/smtp/createSmtpMailer';
import { createAppleVerifier } from '../../functions/src/adapters/stores/createAppleVerifier';
import { createGoogleVerifier } from '../../functions/src/adapters/stores/createGoogleVerifier';
import type { PurchaseVerifier } from '../../functions/src/purchases/PurchaseVerifier';
import type { Mailer } from '../../functions/src/receipts/Mailer';
import type { PaymentTerminal } from '../../functions/src/sales';
import type { ProductRecognizer } from '../../functions/src/snaps/ProductRecognizer';
import { buildAppleSettings, buildGoogleSettings } from '../../test/fakes/stores/settings';
import { acceptDevTokens } from './acceptDevTokens';

// The production adapters, pointed at the local fakes.

function readUrl(variableName: string): string {
  const url = process.env[variableName];
  if (!url) throw new Error(`${variableName} must be set to the address of its fake`);
  return url;
}

function readTimeout(variableName: string): number | undefined {
  return Number(process.env[variableName]) || undefined;
}

export const paymentTimeoutMs = readTimeout('PAYMENT_TIMEOUT_MS');

export function getTerminal(): PaymentTerminal {
  return createNexoTerminal({
    url: `${readUrl('FAKE_TERMINAL_URL')}/sync`,
    authHeaderName: 'X-API-Key',
    authHeaderValue: 'fake-key',
    saleId: 'snaptill',
  });
}

export function getRecognizer(): ProductRecognizer {
  return createChatRecognizer({
    baseUrl: `${readUrl('FAKE_RECOGNIZER_URL')}/v1`,
    model: 'fake',
    timeoutMs: readTimeout('RECOGNITION_TIMEOUT_MS'),
  });
}

export function getMailer(): Mailer {
  return createSmtpMailer({ url: readUrl('FAKE_SMTP_URL'), senderAddress: 'receipts@example.com' });
}

export function getPurchaseVerifier(store: PurchaseReceipt['store']): PurchaseVerifier {
  const url = readUrl('FAKE_STORES_URL');
  return acceptDevTokens(
    store === 'apple'
      ? createAppleVerifier(buildAppleSettings(url))
      : createGoogleVerifier(buildGoogleSettings(url)),
  );
}
