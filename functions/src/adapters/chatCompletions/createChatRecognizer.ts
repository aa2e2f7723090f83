import * as logger from 'firebase-functions/logger';

import type { ProductRecognizer, RecognitionResult } from '../../snaps/ProductRecognizer';
import { buildCompletionRequest } from './buildCompletionRequest';
import { parseCompletion } from './parseCompletion';

/** Leaves the function time to refund the snap before its own timeout. */
const DEFAULT_TIMEOUT_MS = 40_000;
const OVERLOAD_STATUSES = [429, 503];

export interface ChatRecognizerSettings {
  /** The API root, usually ending in `/v1`. */
  baseUrl: string;
  model: string;
  apiKey?: string;
  timeoutMs?: number;
}

function getHttpFailure(status: number): RecognitionResult {
  logger.warn(`The recognizer returned HTTP ${status}`);
  const isOverloaded = OVERLOAD_STATUSES.includes(status);
  return { ok: false, reason: isOverloaded ? 'recognition_overloaded' : 'recognition_failed' };
}

/** Recognizes products through a server that speaks the chat-completions wire format. */
export function createChatRecognizer(settings: ChatRecognizerSettings): ProductRecognizer {
  const { baseUrl, model, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS } = settings;
  const url = `${baseUrl.replace(/\/$/, '')}/chat/completions`;
  const headers = {
    'Content-Type': 'application/json',
    ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
  };

  return {
    async recognize(request) {
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        const body = JSON.stringify(buildCompletionRequest(model, request));
        const response = await fetch(url, {
          method: 'POST',
          headers,
          body,
          signal,
          redirect: 'error',
        });
        if (!response.ok) return getHttpFailure(response.status);
        return parseCompletion(await response.json(), request.categories);
      } catch (error) {
        logger.warn('Recognition failed', error);
        return { ok: false, reason: signal.aborted ? 'recognition_timeout' : 'recognition_failed' };
      }
    },
  };
}
