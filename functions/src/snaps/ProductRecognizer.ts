import type { AccountErrorReason, ProductSuggestion } from '@snaptill/domain';

export interface RecognitionRequest {
  jpeg: Buffer;
  currency: string;
  /** The seller's existing categories, which the suggestion should reuse. */
  categories: string[];
}

export type RecognitionResult =
  | { ok: true; suggestion: ProductSuggestion }
  | { ok: false; reason: Extract<AccountErrorReason, `recognition_${string}`> };

export interface ProductRecognizer {
  /** Reports every failure in the result, and never rejects. */
  recognize(request: RecognitionRequest): Promise<RecognitionResult>;
}
