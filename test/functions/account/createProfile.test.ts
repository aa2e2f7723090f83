import { randomUUID } from 'node:crypto';

import { callFunction, createTestSeller, createTestUser } from '../../support/testSeller';
import { getAuditedBalance } from './support';

it('takes the name and the email from the ID token', async () => {
  const email = `${randomUUID()}@example.com`;
  const user = await createTestUser({ displayName: 'Test Seller', email });

  const profile = await user.call('createProfile', { currency: 'JPY' });

  expect(profile).toMatchObject({
    id: user.uid,
    name: 'Test Seller',
    email,
    businessName: '',
    currency: 'JPY',
  });
});

it('accepts an ID token without a name or an email', async () => {
  const user = await createTestUser();

  expect(await user.call('createProfile', { currency: 'EUR' })).toMatchObject({
    name: '',
    email: '',
  });
});

it('truncates a name that is longer than the limit', async () => {
  const user = await createTestUser({ displayName: 'N'.repeat(200) });

  expect((await user.call('createProfile', { currency: 'EUR' })).name).toHaveLength(80);
});

it('grants 10 snaps once when called concurrently', async () => {
  const user = await createTestUser();

  const profiles = await Promise.all(
    [1, 2, 3].map(() => user.call('createProfile', { currency: 'EUR' })),
  );

  expect(profiles.map(({ snapsBalance }) => snapsBalance)).toEqual([10, 10, 10]);
  expect(await getAuditedBalance(user)).toBe(10);
});

it('leaves an existing profile unchanged', async () => {
  const seller = await createTestSeller({ currency: 'EUR' });

  expect((await seller.call('createProfile', { currency: 'USD' })).currency).toBe('EUR');
});

it('refuses an unknown currency', async () => {
  const user = await createTestUser();

  await expect(user.call('createProfile', { currency: 'ABC' })).rejects.toMatchObject({
    reason: 'invalid_request',
  });
});

it('refuses a signed-out caller', async () => {
  await expect(callFunction('createProfile', { currency: 'EUR' })).rejects.toMatchObject({
    reason: 'unauthenticated',
  });
});
