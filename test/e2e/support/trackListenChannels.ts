import type { BrowserContext, Response } from '@playwright/test';

import { PROJECT_ID } from '../../../dev/stack/addresses';
import { currentStack } from '../../../dev/stack/currentStack';

const CHANNEL_URL = `${currentStack.urls.firestore}/google.firestore.v1.Firestore/Listen/channel`;
const DATABASE = `projects/${PROJECT_ID}/databases/(default)`;

/** What the emulator has received on one WebChannel session. A target is one listener. */
interface Channel {
  targetIds: Set<number>;
  messageCount: number;
  lastRequestId: number;
}

async function recordMessages(channels: Map<string, Channel>, response: Response): Promise<void> {
  const query = new URL(response.url()).searchParams;
  const form = new URLSearchParams(response.request().postData() ?? '');
  // A session's first request has no id; its response assigns one.
  const sessionId = query.get('SID') ?? /"c","([^"]+)"/.exec(await response.text())?.[1];
  if (!sessionId || !form.has('ofs')) return;

  const targetIds = channels.get(sessionId)?.targetIds ?? new Set<number>();
  for (const [name, value] of form) {
    if (!name.endsWith('__data__')) continue;
    const { addTarget, removeTarget } = JSON.parse(value);
    if (addTarget) targetIds.add(addTarget.targetId);
    else targetIds.delete(removeTarget);
  }
  const messageCount = Number(form.get('ofs')) + Number(form.get('count'));
  channels.set(sessionId, { targetIds, messageCount, lastRequestId: Number(query.get('RID')) });
}

async function removeTargets(sessionId: string, channel: Channel): Promise<void> {
  const { targetIds, messageCount, lastRequestId } = channel;
  const query = new URLSearchParams({
    VER: '8',
    SID: sessionId,
    RID: `${lastRequestId + 1}`,
    AID: '0',
  });
  const form = new URLSearchParams({ count: `${targetIds.size}`, ofs: `${messageCount}` });
  [...targetIds].forEach((removeTarget, index) => {
    form.set(`req${index}___data__`, JSON.stringify({ database: DATABASE, removeTarget }));
  });
  await fetch(`${CHANNEL_URL}?${query}`, { method: 'POST', body: form });
}

/**
 * Returns a function that closes the pages and then removes the Firestore listeners that they left.
 * The emulator evaluates a listener on every write until it is removed, even after its channel has
 * closed, and would stall after a few dozen tests.
 */
export function trackListenChannels(context: BrowserContext): () => Promise<void> {
  const channels = new Map<string, Channel>();
  context.on('response', (response) => {
    const isMessage =
      response.url().startsWith(CHANNEL_URL) && response.request().method() === 'POST';
    // Reading the response fails if its page closes first.
    if (isMessage && response.ok()) recordMessages(channels, response).catch(() => undefined);
  });

  return async () => {
    await Promise.all(context.pages().map((page) => page.close()));
    for (const [sessionId, channel] of channels) await removeTargets(sessionId, channel);
  };
}
