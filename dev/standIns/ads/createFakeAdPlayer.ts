import type { AdPlayer } from '../../../src/services/ads/AdPlayer';
import { createVideoAdPlayer } from '../../../src/services/ads/createVideoAdPlayer';

/** Plays a bundled clip through the production player, with no ad server. */
export function createFakeAdPlayer(): AdPlayer {
  return createVideoAdPlayer(async () => ({
    source: require('./sampleAd.mp4'),
    durationSeconds: 4,
  }));
}
