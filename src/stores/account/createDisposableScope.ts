import type { SessionScope } from '../sync/SyncSession';

export interface DisposableScope extends SessionScope {
  dispose(): void;
}

/** A clean-up registered after `dispose` runs at once, so a session can end while it is opening. */
export function createDisposableScope(options: Omit<SessionScope, 'onDispose'>): DisposableScope {
  const cleanUps: (() => void)[] = [];
  let isDisposed = false;

  return {
    ...options,
    notify(notice) {
      if (!isDisposed) options.notify(notice);
    },
    onDispose(cleanUp) {
      if (isDisposed) cleanUp();
      else cleanUps.unshift(cleanUp);
    },
    dispose() {
      isDisposed = true;
      cleanUps.splice(0).forEach((cleanUp) => cleanUp());
    },
  };
}
