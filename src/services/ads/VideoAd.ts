export type AdOutcome = 'completed' | 'skipped' | 'closed' | 'stalled' | 'failed';

/** Receives what happens during playback, to report it to the ad server. */
export interface AdTracker {
  trackProgress(positionSeconds: number): void;
  trackMuting(isMuted: boolean): void;
  trackOutcome(outcome: AdOutcome): void;
}

export interface VideoAd {
  /** A URL, or the id of a bundled asset. */
  source: string | number;
  durationSeconds: number;
  /** The position from which the ad may be skipped. */
  skipOffsetSeconds?: number;
  tracker?: AdTracker;
}

/** Resolves to undefined if there is no ad to play. */
export type LoadAd = () => Promise<VideoAd | undefined>;
