import type { ComponentType } from 'react';

export interface AdPlayer {
  /** Plays one ad full screen. Resolves when it ends or fails to load; never rejects. */
  show(): Promise<void>;
  /** Draws the ad while `show` is pending. The Snap screen mounts it. */
  Overlay: ComponentType;
}
