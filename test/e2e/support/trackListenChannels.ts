import type { BrowserContext } from '@playwright/test';

import { currentStack } from '../../../dev/stack/currentStack';

const CHANNEL_URL = `${currentStack.urls.firestore}/google.firestore.v1.Firestore/Listen/channel`;

/**
 * Returns a function that closes the pages and then every Firestore channel that they opened.
 * A page that closes or goes offline abandons its channel. The emulator would keep evaluating that
 * channel's listeners on every write, and stall after a few dozen tests.
 */
export function trackListenChannels(context: BrowserContext): () => Promise<void> {
  const sessionIds = new Set<string>();
  context.on('request', (request) => {
    const sessionId = new URL(request.url()).searchParams.get('SID');
    if (sessionId && request.url().startsWith(CHANNEL_URL)) sessionIds.add(sessionId);
  });

  return async () => {
    // An open page would reconnect.
    await Promise.all(context.pages().map((page) => page.close()));
    for (const sessionId of sessionIds) {
      const params = new URLSearchParams({ VER: '8', SID: sessionId, RID: '0', TYPE: 'terminate' });
      // Any status is fine: the page may have closed this channel itself.
      await fetch(`${CHANNEL_URL}?${params}`, { method: 'POST' });
    }
  };
}
