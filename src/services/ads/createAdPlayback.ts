import { createStore, type StoreApi } from 'zustand';

import type { AdOutcome, LoadAd, VideoAd } from './VideoAd';

/** The longest wait for the first frame, counted from `play`, and for each later advance. */
export const STALL_TIMEOUT_MS = 4_500;

export interface AdPlaybackState {
  /** Undefined while the ad loads, and after it has ended. */
  ad: VideoAd | undefined;
  positionSeconds: number;
  /** Loads an ad and resolves when it ends for any reason. */
  play(): Promise<void>;
  reportPosition(positionSeconds: number): void;
  end(outcome: AdOutcome): void;
}

/** The life cycle of an ad, apart from the video player that draws it. */
export function createAdPlayback(loadAd: LoadAd): StoreApi<AdPlaybackState> {
  let resolvePlay: (() => void) | undefined;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<AdPlaybackState>((set, get) => {
    function restartStallTimer(): void {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => end('stalled'), STALL_TIMEOUT_MS);
    }

    function end(outcome: AdOutcome): void {
      clearTimeout(stallTimer);
      get().ad?.tracker?.trackOutcome(outcome);
      set({ ad: undefined, positionSeconds: 0 });
      resolvePlay?.();
      resolvePlay = undefined;
    }

    async function startAd(resolve: () => void): Promise<void> {
      resolvePlay = resolve;
      restartStallTimer();
      const ad = await loadAd().catch(() => undefined);
      const hasEnded = resolvePlay !== resolve;
      if (hasEnded) return;
      if (ad) set({ ad });
      else end('failed');
    }

    return {
      ad: undefined,
      positionSeconds: 0,
      play() {
        end('closed');
        return new Promise((resolve) => void startAd(resolve));
      },
      reportPosition(positionSeconds) {
        const { ad, positionSeconds: previousSeconds } = get();
        // The player keeps reporting the same position while it buffers.
        if (!ad || positionSeconds <= previousSeconds) return;
        restartStallTimer();
        ad.tracker?.trackProgress(positionSeconds);
        set({ positionSeconds });
      },
      end,
    };
  });
}
