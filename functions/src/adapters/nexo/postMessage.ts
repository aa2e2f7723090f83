import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

export interface NexoConfig {
  /** The gateway's synchronous endpoint. `{poiId}` stands for the terminal id. */
  url: string;
  authHeaderName: string;
  authHeaderValue: string;
  /** Identifies this point-of-sale system to the gateway. */
  saleId: string;
  /** Timeout of every message other than a payment or a reversal. Defaults to 8 s. */
  queryTimeoutMs?: number;
  /** Defaults to the Cloud Functions logger. */
  logWarning?(text: string, details: object): void;
}

export type MessageCategory = 'Payment' | 'Reversal' | 'Abort' | 'TransactionStatus' | 'Diagnosis';

export interface NexoMessage {
  category: MessageCategory;
  serviceId: string;
  terminalId: string;
  body: object;
}

const envelopeSchema = z.object({
  SaleToPOIResponse: z.looseObject({ MessageHeader: z.object({ ServiceID: z.string() }) }),
});

function buildEnvelope(saleId: string, message: NexoMessage): object {
  return {
    SaleToPOIRequest: {
      MessageHeader: {
        ProtocolVersion: '3.0',
        MessageClass: 'Service',
        MessageCategory: message.category,
        MessageType: 'Request',
        ServiceID: message.serviceId,
        SaleID: saleId,
        POIID: message.terminalId,
      },
      [`${message.category}Request`]: message.body,
    },
  };
}

/** `cause` must hold no response body and no error message: they can quote card data or secrets. */
export function logFailure(config: NexoConfig, message: NexoMessage, cause: string): undefined {
  const { category, serviceId, terminalId } = message;
  const logWarning = config.logWarning ?? logger.warn;
  logWarning('nexo message failed', { category, serviceId, terminalId, cause });
}

/** Returns the body of the response to `message`, or undefined if no matching response arrives. */
export async function postMessage(
  config: NexoConfig,
  message: NexoMessage,
  signal = AbortSignal.timeout(config.queryTimeoutMs ?? 8_000),
): Promise<unknown> {
  try {
    const url = config.url.replaceAll('{poiId}', encodeURIComponent(message.terminalId));
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        [config.authHeaderName]: config.authHeaderValue,
      },
      body: JSON.stringify(buildEnvelope(config.saleId, message)),
      // Following a redirect would send the credential to a host that nobody configured.
      redirect: 'manual',
      signal,
    });
    const text = await response.text();
    if (!response.ok) return logFailure(config, message, `HTTP ${response.status}`);
    if (message.category === 'Abort') return undefined;

    // The gateway's Reject notification is a SaleToPOIRequest, so it fails this check too.
    const envelope = envelopeSchema.safeParse(JSON.parse(text)).data?.SaleToPOIResponse;
    if (!envelope) return logFailure(config, message, 'no SaleToPOIResponse');
    if (envelope.MessageHeader.ServiceID !== message.serviceId) {
      return logFailure(config, message, 'ServiceID mismatch');
    }
    return envelope[`${message.category}Response`];
  } catch (error) {
    return logFailure(config, message, (error as Error).name);
  }
}
