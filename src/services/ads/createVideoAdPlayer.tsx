import { AdOverlay } from './AdOverlay';
import type { AdPlayer } from './AdPlayer';
import { createAdPlayback } from './createAdPlayback';
import type { LoadAd } from './VideoAd';

/** Plays whatever `loadAd` returns with expo-video. */
export function createVideoAdPlayer(loadAd: LoadAd): AdPlayer {
  const playback = createAdPlayback(loadAd);
  return {
    show: () => playback.getState().play(),
    Overlay: () => <AdOverlay playback={playback} />,
  };
}
