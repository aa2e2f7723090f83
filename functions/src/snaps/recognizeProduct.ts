import {
  MAX_CATEGORY_LENGTH,
  type EndpointRequest,
  type ProductSuggestion,
} from '@snaptill/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { ApiError } from '../shared/ApiError';
import { truncateText } from '../shared/truncateText';
import { decodePhoto } from './decodePhoto';
import type { ProductRecognizer, RecognitionResult } from './ProductRecognizer';
import { expireScan, finishScan, getScanRef, isScanExpired, startScan, type Scan } from './scans';

/** Bounds the prompt, which a self-hosted model reads with a small context window. */
const MAX_PROMPT_CATEGORY_COUNT = 100;

export interface SnapDependencies {
  db: Firestore;
  getRecognizer(): ProductRecognizer | undefined;
}

async function getRepeatedResult(
  db: Firestore,
  scanRef: DocumentReference,
  scan: Scan,
): Promise<RecognitionResult> {
  if (isScanExpired(scan)) return expireScan(db, scanRef);
  return scan.result ?? { ok: false, reason: 'recognition_in_progress' };
}

function requireSuggestion(result: RecognitionResult): ProductSuggestion {
  if (!result.ok) throw new ApiError(result.reason, `recognition ended with ${result.reason}`);
  return result.suggestion;
}

/** Debits a snap, recognizes the photo, and refunds a failure. Idempotent on `requestId`. */
export async function recognizeProduct(
  { db, getRecognizer }: SnapDependencies,
  uid: string,
  request: EndpointRequest<'recognizeProduct'>,
): Promise<ProductSuggestion> {
  const jpeg = decodePhoto(request.photoBase64);
  const recognizer = getRecognizer();
  if (!recognizer) throw new ApiError('recognition_unconfigured', 'no recognizer is configured');

  const scanRef = getScanRef(db, uid, request.requestId);
  const start = await startScan(db, scanRef, uid);
  if (!start.isNew) return requireSuggestion(await getRepeatedResult(db, scanRef, start.scan));

  const categories = request.categories
    .slice(0, MAX_PROMPT_CATEGORY_COUNT)
    .map((category) => truncateText(category, MAX_CATEGORY_LENGTH));
  const result = await recognizer.recognize({ jpeg, currency: start.currency, categories });
  return requireSuggestion(await finishScan(db, scanRef, result));
}
