import type { ComponentType } from 'react';

export interface AdPlayer {
  /** Plays one ad full screen. Resolves when it ends or fails to load; never rejects. */
  show(): Promise<void>;
  /** Fills its parent with the ad while `show` is pending. Unmounting it ends the ad. */
  Overlay: ComponentType;
}
