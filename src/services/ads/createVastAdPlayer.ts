import type { AdPlayer } from './AdPlayer';
import { createVideoAdPlayer } from './createVideoAdPlayer';
import { loadVastAd } from './loadVastAd';

/** Plays the VAST tag at `tagUrl`. Without one, `show` resolves at once. */
export function createVastAdPlayer(tagUrl: string | undefined): AdPlayer {
  return createVideoAdPlayer(async () => (tagUrl ? loadVastAd(tagUrl) : undefined));
}
