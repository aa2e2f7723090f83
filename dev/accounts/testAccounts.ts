import { createFakeTerminalClient } from '../../test/fakes/terminal/client';
import { seedDemoShop } from '../demoShop/seedDemoShop';
import { currentStack } from '../stack/currentStack';
import {
  assignOwnTerminal,
  createAuthUser,
  createUid,
  findUid,
  getTerminalId,
  type Identity,
} from './createAccount';

export interface TestAccount extends Identity {
  description: string;
  seed?(uid: string, identity: Identity): Promise<unknown>;
}

const DEMO_SHOP: TestAccount = {
  subject: 'demo-shop',
  name: 'Demo shop',
  email: 'demo-shop@example.com',
  description: '30 products, two taxes, a paired terminal and two weeks of sales',
  seed: seedDemoShop,
};

export const EMPTY_ACCOUNT: TestAccount = {
  subject: 'empty-account',
  name: 'Empty account',
  email: 'empty-account@example.com',
  description: 'Start as a new seller, with a terminal ready to pair',
};

/** The accounts on the local sign-in page. */
export const TEST_ACCOUNTS = [DEMO_SHOP, EMPTY_ACCOUNT];

const terminal = createFakeTerminalClient(currentStack.urls.fakeTerminal);

async function listTerminalIds(): Promise<string[]> {
  const uids = await Promise.all(TEST_ACCOUNTS.map(findUid));
  return uids.filter((uid) => uid !== undefined).map(getTerminalId);
}

/** Makes the test accounts' terminals approve each payment at once, or wait for the dev page. */
export async function setAutoApproval(isEnabled: boolean): Promise<void> {
  for (const terminalId of await listTerminalIds()) {
    await terminal.setBehavior(terminalId, {
      payment: isEnabled ? 'approve' : 'manual',
    });
  }
}

export async function getAutoApproval(): Promise<boolean> {
  const [terminalId] = await listTerminalIds();
  if (!terminalId) return false;
  return (await terminal.getBehavior(terminalId)).payment === 'approve';
}

/** Creates `account` with its data unless it exists: on the first run, and after its deletion. */
export async function prepareAccount(account: TestAccount): Promise<void> {
  if (await findUid(account)) return;

  const uid = createUid();
  await assignOwnTerminal(uid);
  await account.seed?.(uid, account);
  // Last, so that the next run repeats an interrupted seed.
  await createAuthUser(uid, account);
  await setAutoApproval(false);
}
