import { createVastTracker, sendVastError } from './createVastTracker';
import { expandMacros } from './expandMacros';
import {
  buildUnplayable,
  parseVast,
  VAST_ERROR_CODES,
  type VastDocument,
  type VastTracking,
} from './parseVast';
import type { VideoAd } from './VideoAd';

/** For the whole wrapper chain. It leaves the video time to start within `STALL_TIMEOUT_MS`. */
const LOAD_TIMEOUT_MS = 3_000;
const MAX_WRAPPER_COUNT = 5;

async function fetchDocument(url: string, signal: AbortSignal): Promise<VastDocument> {
  try {
    const response = await fetch(expandMacros(url), { signal });
    if (response.ok) return parseVast(await response.text());
  } catch {
    // VAST has one code for a timeout, a network failure and an error status.
  }
  return buildUnplayable(VAST_ERROR_CODES.wrapperTimeout);
}

async function followWrappers(tagUrl: string, signal: AbortSignal): Promise<VideoAd | undefined> {
  let document = await fetchDocument(tagUrl, signal);
  const chain: VastTracking[] = [document.tracking];
  let isWrapperAllowed = true;

  while (document.kind === 'wrapper' && isWrapperAllowed && chain.length <= MAX_WRAPPER_COUNT) {
    isWrapperAllowed = document.allowsWrapper;
    document = await fetchDocument(document.tagUrl, signal);
    chain.push(document.tracking);
  }

  if (document.kind === 'inline') {
    const { mediaUrl, durationSeconds, skipOffsetSeconds } = document.ad;
    const tracker = createVastTracker(chain, durationSeconds);
    return { source: mediaUrl, durationSeconds, skipOffsetSeconds, tracker };
  }
  const errorCode =
    document.kind === 'wrapper' ? VAST_ERROR_CODES.wrapperLimit : document.errorCode;
  sendVastError(chain, errorCode);
  return undefined;
}

/** Resolves the VAST tag at `tagUrl` to a playable ad, or to undefined. Never rejects. */
export async function loadVastAd(
  tagUrl: string,
  timeoutMs = LOAD_TIMEOUT_MS,
): Promise<VideoAd | undefined> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await followWrappers(tagUrl, controller.signal);
  } finally {
    clearTimeout(timer);
  }
}
