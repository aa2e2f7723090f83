import { setImmediate as flushPromises } from 'node:timers/promises';

import { MemoryStorage } from '../../../test/sync/support/MemoryStorage';
import { AppError } from '../../services/AppError';

const authentication = { signIn: jest.fn(), signOut: jest.fn(), subscribeToUid: jest.fn() };
const createSellerSession = jest.fn();
const eraseAccount = jest.fn();
jest.doMock('../../services/signIn/authentication', () => authentication);
jest.doMock('../createSellerSession', () => ({ createSellerSession }));
jest.doMock('./eraseAccount', () => ({ eraseAccount }));
const { createAccountStore } = jest.requireActual('./createAccountStore');

let storage;
let notices;
let disposedUids;

beforeEach(() => {
  jest.resetAllMocks();
  storage = new MemoryStorage();
  notices = [];
  disposedUids = [];
  createSellerSession.mockImplementation(async ({ uid, onDispose }) => {
    onDispose(() => disposedUids.push(uid));
    return { uid };
  });
});

/** Starts the store. Firebase has not restored its session until the test calls `reportUid`. */
async function launch() {
  const store = createAccountStore({ storage }, (notice) => notices.push(notice));
  store.getState().start();
  await flushPromises();
  const [, listener] = authentication.subscribeToUid.mock.lastCall;
  return {
    ...store.getState(),
    getPhase: () => store.getState().phase,
    async reportUid(uid) {
      listener(uid);
      await flushPromises();
    },
  };
}

async function launchSignedIn() {
  const account = await launch();
  await account.reportUid('first');
  return account;
}

describe('at launch', () => {
  it("opens the last seller's session before Firebase answers", async () => {
    await launchSignedIn();

    expect((await launch()).getPhase()).toEqual({ name: 'signedIn', session: { uid: 'first' } });
  });

  it('opens no session after a sign-out on a full device', async () => {
    const account = await launchSignedIn();
    storage.setItem = () => Promise.reject(new Error('database or disk is full'));
    await account.reportUid(undefined);

    expect((await launch()).getPhase()).toEqual({ name: 'restoring' });
  });

  it("hides the stored seller's session as soon as Firebase reports another", async () => {
    await launchSignedIn();
    const account = await launch();
    createSellerSession.mockReturnValue(new Promise(() => {}));

    await account.reportUid('second');

    expect(account.getPhase()).toEqual({ name: 'restoring' });
  });
});

describe('a sign-out', () => {
  it('disposes of the session', async () => {
    const account = await launchSignedIn();

    await account.reportUid(undefined);

    expect(disposedUids).toEqual(['first']);
  });

  it('discards a session that was still opening', async () => {
    let resolveSession;
    createSellerSession.mockReturnValue(new Promise((resolve) => (resolveSession = resolve)));
    const account = await launchSignedIn();
    await account.reportUid(undefined);

    resolveSession({ uid: 'first' });
    await flushPromises();

    expect(account.getPhase()).toEqual({ name: 'signedOut' });
  });
});

describe('a retry of the sign-in', () => {
  it('reuses the Firebase session after a network failure', async () => {
    createSellerSession.mockRejectedValueOnce(new AppError('offline', 'no response'));
    const account = await launchSignedIn();

    await account.signIn();

    expect(account.getPhase()).toEqual({ name: 'signedIn', session: { uid: 'first' } });
  });

  it('opens the sign-in service when the account was deleted', async () => {
    createSellerSession.mockRejectedValueOnce(new AppError('account_deleted', 'uid was deleted'));
    authentication.signIn.mockResolvedValue('second');
    const account = await launchSignedIn();

    await account.signIn();

    expect(account.getPhase()).toEqual({ name: 'signedIn', session: { uid: 'second' } });
  });
});

describe('a deletion', () => {
  it('does not start if it cannot be recorded', async () => {
    const account = await launchSignedIn();
    storage.remainingWriteCount = 0;

    await expect(account.deleteAccount('first')).rejects.toMatchObject({ code: 'storage_failed' });
    expect(eraseAccount).not.toHaveBeenCalled();
  });

  it('finishes at the next launch after a failure', async () => {
    eraseAccount.mockRejectedValueOnce(new AppError('offline', 'no response'));
    await (await launchSignedIn()).deleteAccount('first');

    await launch();

    expect(notices).toMatchObject([{ title: 'Your account was deleted' }]);
  });

  it('does not run again at the next launch after a refusal', async () => {
    eraseAccount.mockRejectedValueOnce(new AppError('payment_unresolved', 'open attempt'));
    await (await launchSignedIn()).deleteAccount('first');

    expect((await launch()).getPhase().name).toBe('signedIn');
  });

  it('shows an error if its refusal cannot be recorded', async () => {
    eraseAccount.mockRejectedValueOnce(new AppError('payment_unresolved', 'open attempt'));
    const account = await launchSignedIn();
    storage.remainingWriteCount = 1;

    await account.deleteAccount('first');

    expect(account.getPhase()).toMatchObject({
      name: 'deleting',
      error: { code: 'storage_failed' },
    });
  });
});
