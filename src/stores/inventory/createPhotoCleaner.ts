import { findProducts } from '@snaptill/domain';

import type { SyncSession } from '../sync/SyncSession';

export interface PhotoCleaner {
  /** Gives up a photo. It is deleted once no product uses it and no queued edit can roll back. */
  releasePhoto(photoPath: string | undefined): void;
}

/**
 * Deletes the photos that no product uses. Every photo that exists at launch is a candidate too,
 * which covers a product deleted on another device and a form that was open when the app died.
 */
export function createPhotoCleaner(session: SyncSession): PhotoCleaner {
  const { uid, catalog, connection } = session;
  const { photos } = session.services;
  const candidatePaths = new Set<string>();
  let isDisposed = false;

  function deleteUnusedPhotos(): void {
    const { index, firstSync } = catalog.getState();
    const isCatalogFinal = firstSync.status === 'ready' && connection.getState().pendingCount === 0;
    if (isDisposed || candidatePaths.size === 0 || !isCatalogFinal) return;

    for (const { photoPath } of findProducts(index, '')) {
      if (photoPath) candidatePaths.delete(photoPath);
    }
    // A photo that fails to delete is a candidate again at the next launch.
    void Promise.allSettled([...candidatePaths].map((path) => photos.deletePhoto(uid, path)));
    candidatePaths.clear();
  }

  function releasePhotos(photoPaths: readonly string[]): void {
    for (const photoPath of photoPaths) candidatePaths.add(photoPath);
    scheduleCleanUp();
  }

  /** Waits for the current task, in which the two stores may be updated one after the other. */
  function scheduleCleanUp(): void {
    if (candidatePaths.size > 0) queueMicrotask(deleteUnusedPhotos);
  }

  session.onDispose(catalog.subscribe(scheduleCleanUp));
  session.onDispose(connection.subscribe(scheduleCleanUp));
  session.onDispose(() => {
    isDisposed = true;
  });
  photos.listPhotoPaths(uid).then(releasePhotos, () => undefined);

  return { releasePhoto: (photoPath) => releasePhotos(photoPath ? [photoPath] : []) };
}
