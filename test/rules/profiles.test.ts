import { MAX_PROFILE_NAME_LENGTH } from '@snaptill/domain';
import { collection, deleteField, doc, getDoc, getDocs, updateDoc } from 'firebase/firestore';

import {
  commit,
  expectAllowed,
  expectDenied,
  OTHER_SELLER_ID,
  OWNER_ID,
  setUpRulesEnvironment,
} from './support/environment';

const { clients, seed } = setUpRulesEnvironment();
const path = `profiles/${OWNER_ID}`;
const profile = {
  id: OWNER_ID,
  ownerId: OWNER_ID,
  name: 'Sam',
  businessName: '',
  email: 'sam@example.com',
  currency: 'EUR',
  snapsBalance: 10,
  purchaseAccountToken: 'token',
  createdAt: 1_000,
};

it('lets the owner read a profile that does not exist yet', () =>
  expectAllowed(getDoc(doc(clients.owner, path))));

it('denies the owner the creation of a profile', () =>
  expectDenied(commit(clients.owner, { [path]: profile })));

describe('an existing profile', () => {
  beforeEach(() => seed(path, profile));

  it('is readable by its owner', () => expectAllowed(getDoc(doc(clients.owner, path))));

  it.each(['otherSeller', 'signedOut'])('is not readable by %s', (client) =>
    expectDenied(getDoc(doc(clients[client], path))),
  );

  it('cannot be listed', () => expectDenied(getDocs(collection(clients.otherSeller, 'profiles'))));

  it('takes a name, a business name and a currency from its owner', () =>
    expectAllowed(
      updateDoc(doc(clients.owner, path), { name: 'Kim', businessName: 'Deli', currency: 'USD' }),
    ));

  it.each(['otherSeller', 'signedOut'])('cannot be edited by %s', (client) =>
    expectDenied(updateDoc(doc(clients[client], path), { name: 'Kim' })),
  );

  it.each([
    ['snapsBalance', 1_000],
    ['email', 'kim@example.com'],
    ['purchaseAccountToken', 'another-token'],
    ['ownerId', OTHER_SELLER_ID],
    ['id', OTHER_SELLER_ID],
    ['createdAt', 1],
    ['role', 'admin'],
  ])('refuses a write of the server-only field %s', (field, value) =>
    expectDenied(updateDoc(doc(clients.owner, path), { [field]: value })),
  );

  it.each([
    ['a long name', { name: 'x'.repeat(MAX_PROFILE_NAME_LENGTH + 1) }],
    ['a business name that is a number', { businessName: 1 }],
    ['a malformed currency', { currency: 'euro' }],
    ['the removal of its currency', { currency: deleteField() }],
  ])('refuses %s', (_description, fields) =>
    expectDenied(updateDoc(doc(clients.owner, path), fields)),
  );

  it('cannot be deleted by its owner', () => expectDenied(commit(clients.owner, { [path]: null })));
});
