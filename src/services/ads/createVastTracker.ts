import { expandMacros } from './expandMacros';
import { parseOffset, VAST_ERROR_CODES, type TrackingEvent, type VastTracking } from './parseVast';
import type { AdOutcome, AdTracker } from './VideoAd';

/** The events that are due at a fixed point of the ad. */
const EVENT_OFFSETS: Partial<Record<string, string>> = {
  loaded: '0%',
  creativeView: '0%',
  start: '0%',
  firstQuartile: '25%',
  midpoint: '50%',
  thirdQuartile: '75%',
};

function sendPings(urls: readonly string[], errorCode?: number): void {
  // The ad server's response, or its absence, changes nothing for the seller.
  void Promise.allSettled(urls.map((url) => fetch(expandMacros(url, errorCode))));
}

/** Reports `errorCode` to every document of a wrapper chain. */
export function sendVastError(chain: readonly VastTracking[], errorCode: number): void {
  const errorUrls = chain.flatMap((tracking) => tracking.errorUrls);
  sendPings(errorUrls, errorCode);
}

/** Tracks one playback for the inline ad and each wrapper in `chain`. */
export function createVastTracker(
  chain: readonly VastTracking[],
  durationSeconds: number,
): AdTracker {
  const unsentImpressionUrls = chain.flatMap((tracking) => tracking.impressionUrls);
  const unsentEvents = new Set(chain.flatMap((tracking) => tracking.events));

  function sendEvents(isDue: (event: TrackingEvent) => boolean): void {
    const dueEvents = [...unsentEvents].filter(isDue);
    for (const event of dueEvents) unsentEvents.delete(event);
    sendPings(dueEvents.map((event) => event.url));
  }

  function sendNamedEvent(name: string): void {
    sendEvents((event) => event.name === name);
  }

  function trackProgress(positionSeconds: number): void {
    sendPings(unsentImpressionUrls.splice(0));
    sendEvents(({ name, offset }) => {
      const offsetText = name === 'progress' ? offset : EVENT_OFFSETS[name];
      return (parseOffset(offsetText, durationSeconds) ?? Infinity) <= positionSeconds;
    });
  }

  const outcomeHandlers: Record<AdOutcome, () => void> = {
    completed() {
      trackProgress(durationSeconds);
      sendNamedEvent('complete');
    },
    skipped: () => sendNamedEvent('skip'),
    closed: () => sendNamedEvent('closeLinear'),
    stalled: () => sendVastError(chain, VAST_ERROR_CODES.mediaTimeout),
    failed: () => sendVastError(chain, VAST_ERROR_CODES.mediaNotDisplayable),
  };

  return {
    trackProgress,
    trackMuting: (isMuted) => sendNamedEvent(isMuted ? 'mute' : 'unmute'),
    trackOutcome: (outcome) => outcomeHandlers[outcome](),
  };
}
