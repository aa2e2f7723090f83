import type { ProductSuggestion } from '@snaptill/domain';

import { sendControlRequest } from '../sendControlRequest';

export const RECOGNIZER_MODES = [
  'succeed',
  'fail',
  'timeout',
  'overloaded',
  'invalid_json',
  'no_product',
  'price_out_of_range',
] as const;
export type RecognizerMode = (typeof RECOGNIZER_MODES)[number];

export interface RecognizerClient {
  getMode(): Promise<RecognizerMode>;
  /** Sets the mode for every photo without one of its own. Parallel tests use `setPhotoMode`. */
  setMode(mode: RecognizerMode): Promise<void>;
  setPhotoMode(photoBase64: string, mode: RecognizerMode): Promise<void>;
  /** Makes the photo succeed with exactly `suggestion`. */
  setPhotoSuggestion(photoBase64: string, suggestion: ProductSuggestion): Promise<void>;
  /** Returns the prompt of each request that carried the photo. */
  listPrompts(photoBase64: string): Promise<string[]>;
}

export function createRecognizerClient(url: string): RecognizerClient {
  const photoUrl = `${url}/control/photo`;
  return {
    getMode: () => sendControlRequest(`${url}/control/mode`),
    setMode: (mode) => sendControlRequest(`${url}/control/mode`, { mode }),
    setPhotoMode: (photoBase64, mode) => sendControlRequest(photoUrl, { photoBase64, mode }),
    setPhotoSuggestion: (photoBase64, suggestion) =>
      sendControlRequest(photoUrl, { photoBase64, mode: 'succeed', suggestion }),
    listPrompts: (photoBase64) => sendControlRequest(`${url}/control/prompts`, { photoBase64 }),
  };
}
