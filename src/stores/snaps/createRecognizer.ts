import { getCategories, type ProductSuggestion } from '@snaptill/domain';

import { getErrorCode, type ErrorCode } from '../../services/AppError';
import type { SyncSession } from '../sync/SyncSession';

const RETRY_DELAYS_MS = [1_000, 3_000];

/** After these failures, the server may have debited the snap and stored a suggestion. */
const UNKNOWN_OUTCOME_CODES: readonly ErrorCode[] = [
  'offline',
  'unknown',
  'recognition_in_progress',
];

export interface Recognizer {
  /** Suggests a product for a stored photo. However often it is retried, it costs one snap. */
  recognizePhoto(photoPath: string): Promise<ProductSuggestion>;
}

function isOutcomeUnknown(error: unknown): boolean {
  return UNKNOWN_OUTCOME_CODES.includes(getErrorCode(error));
}

async function retryUnknownOutcome<Result>(send: () => Promise<Result>): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await send();
    } catch (error) {
      if (!isOutcomeUnknown(error)) throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, delayMs));
  }
  return send();
}

export function createRecognizer(session: SyncSession): Recognizer {
  const { uid, api, catalog, connection } = session;
  const { device, photos } = session.services;
  const requestIdsByPhotoPath = new Map<string, string>();

  return {
    async recognizePhoto(photoPath) {
      connection.getState().assertOnline();
      const requestId = requestIdsByPhotoPath.get(photoPath) ?? device.createId();
      requestIdsByPhotoPath.set(photoPath, requestId);
      const request = {
        requestId,
        photoBase64: await photos.readPhotoBase64(uid, photoPath),
        categories: [...getCategories(catalog.getState().index)],
      };

      try {
        return await retryUnknownOutcome(() => api.call('recognizeProduct', request));
      } catch (error) {
        // The server would answer this requestId with the same failure, which it has refunded.
        if (!isOutcomeUnknown(error)) requestIdsByPhotoPath.delete(photoPath);
        throw error;
      }
    },
  };
}
