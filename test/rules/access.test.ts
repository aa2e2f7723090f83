import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';

import {
  commit,
  expectAllowed,
  expectDenied,
  OWNER_ID,
  setUpRulesEnvironment,
} from './support/environment';

const { clients, seed } = setUpRulesEnvironment();

const READ_ONLY_COLLECTIONS = [
  'transactions',
  'refunds',
  'snapLedger',
  'terminals',
  'salesSummaries',
];
const PRIVATE_COLLECTIONS = [
  'terminalAssignments',
  'receiptCounters',
  'scans',
  'purchases',
  'emailQuotas',
  'receiptEmails',
  'accountDeletions',
];
const CLIENT_NAMES = ['owner', 'otherSeller', 'signedOut'];
const ownedDocument = { ownerId: OWNER_ID };

const getOwnedDocument = (client, name) => getDoc(doc(clients[client], name, OWNER_ID));
const listOwnedDocuments = (client, name) =>
  getDocs(query(collection(clients[client], name), where('ownerId', '==', OWNER_ID)));

describe.each(['products', 'taxes', ...READ_ONLY_COLLECTIONS])('reading %s', (name) => {
  beforeEach(() => seed(`${name}/${OWNER_ID}`, ownedDocument));

  it('is allowed to the owner', async () => {
    await expectAllowed(getOwnedDocument('owner', name));
    await expectAllowed(listOwnedDocuments('owner', name));
  });

  it.each(['otherSeller', 'signedOut'])('is denied to %s', async (client) => {
    await expectDenied(getOwnedDocument(client, name));
    await expectDenied(listOwnedDocuments(client, name));
  });

  it('is denied without an ownerId filter', () =>
    expectDenied(getDocs(collection(clients.owner, name))));
});

describe.each(['products', 'taxes', 'transactions', 'refunds'])(
  'a missing document in %s',
  (name) => {
    it('is readable when signed in', () => expectAllowed(getOwnedDocument('owner', name)));

    it('is not readable when signed out', () => expectDenied(getOwnedDocument('signedOut', name)));
  },
);

it.each(PRIVATE_COLLECTIONS)('denies everyone a read of %s', async (name) => {
  await seed(`${name}/${OWNER_ID}`, ownedDocument);

  for (const client of CLIENT_NAMES) {
    await expectDenied(getOwnedDocument(client, name));
    await expectDenied(listOwnedDocuments(client, name));
  }
});

it.each([...READ_ONLY_COLLECTIONS, ...PRIVATE_COLLECTIONS, 'settings'])(
  'denies everyone a create, an update and a delete in %s',
  async (name) => {
    await seed(`${name}/remote`, ownedDocument);

    for (const client of CLIENT_NAMES) {
      await expectDenied(commit(clients[client], { [`${name}/new`]: ownedDocument }));
      await expectDenied(commit(clients[client], { [`${name}/remote`]: ownedDocument }));
      await expectDenied(commit(clients[client], { [`${name}/remote`]: null }));
    }
  },
);

describe('settings/remote', () => {
  it('is readable by any seller', () =>
    expectAllowed(getDoc(doc(clients.otherSeller, 'settings/remote'))));

  it('is not readable when signed out', () =>
    expectDenied(getDoc(doc(clients.signedOut, 'settings/remote'))));
});
