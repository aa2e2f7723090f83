import type { Page } from '@playwright/test';

import { expect, getTab, test } from './support/fixtures';

const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last().click();

test('sign-in', async ({ page, capture }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await capture('sign-in');

  const popup = page.waitForEvent('popup');
  await press(page, 'Continue');
  await (await popup).waitForLoadState();
  await capture('sign-in-busy');

  await (await popup).close();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('sign-in-error');
});

test('profile', async ({ page, signIn, capture }) => {
  await signIn('demo');
  await getTab(page, 'Profile').click();
  await capture('profile');

  await press(page, 'Edit profile');
  await capture('profile-edit');
  await page.getByTestId('picker-Currency').selectOption('GBP');
  await press(page, 'Save');
  await capture('profile-currency-confirm');
  await press(page, 'Cancel');
  await page.getByTestId('picker-Currency').selectOption('JPY');
  await press(page, 'Save');
  await expect(page.getByText(/different number of decimals/)).toBeVisible();
  await capture('profile-currency-refused');
  await press(page, 'Back');
  await capture('profile-discard');
  await press(page, 'Discard');

  await press(page, 'Sign out');
  await capture('profile-sign-out');
  await press(page, 'Cancel');
  await press(page, 'Delete account');
  await capture('delete');
  await press(page, 'Delete account');
  await capture('delete-confirm');

  let failRequest = () => {};
  await page.route('**/deleteAccount', (route) => void (failRequest = () => route.abort()));
  await press(page, 'Delete everything');
  await capture('delete-running');
  failRequest();
  await expect(page.getByText("Deletion didn't finish")).toBeVisible();
  await capture('delete-interrupted');
});

test('taxes', async ({ page, context, signIn, capture }) => {
  await signIn('demo');
  await getTab(page, 'Profile').click();
  await press(page, 'Taxes');
  await page.getByRole('switch', { name: 'Sugar Tax Active' }).click();
  await capture('taxes');

  await press(page, 'Edit VAT');
  await capture('tax-edit');
  await press(page, 'Delete tax');
  await press(page, 'Delete');
  await expect(page.getByText(/on past sales/)).toBeVisible();
  await capture('tax-in-use');
  await press(page, 'Back');

  await press(page, 'Add tax');
  await press(page, 'Save');
  await capture('tax-invalid');
  await page.getByLabel('Name', { exact: true }).fill('vat');
  await page.getByLabel('Rate', { exact: true }).fill('7.5');
  await press(page, 'Save');
  await expect(page.getByText('You already have a tax with this name.')).toBeVisible();
  await capture('tax-duplicate');

  await context.setOffline(true);
  await expect(page.getByText("You're offline").last()).toBeVisible();
  await capture('tax-offline');
});

test('terminals', async ({ page, context, signIn, capture, terminal }) => {
  const seller = await signIn('empty');
  await getTab(page, 'Profile').click();
  await capture('profile-new');
  await press(page, 'Taxes');
  await expect(page.getByText('No taxes')).toBeVisible();
  await capture('taxes-empty');
  await press(page, 'Back');

  let answerWithNoTerminals = () => {};
  const json = { result: { terminals: [] } };
  await page.route(
    '**/discoverTerminals',
    (route) => void (answerWithNoTerminals = () => route.fulfill({ json })),
  );
  await press(page, 'Terminals');
  await capture('terminals-searching');
  answerWithNoTerminals();
  await expect(page.getByText('No terminals found')).toBeVisible();
  await capture('terminals-none');

  await page.unroute('**/discoverTerminals');
  await press(page, 'Search again');
  await expect(page.getByText('Available terminals')).toBeVisible();
  await capture('terminals-available');
  await press(page, 'Pair Counter terminal');
  await expect(page.getByText('Paired terminal')).toBeVisible();
  await capture('terminals-paired');

  await terminal.setBehavior(seller.terminalId, { payment: 'offline' });
  await press(page, 'Search again');
  await expect(page.getByText(/switched on/)).toBeVisible();
  await capture('terminals-unreachable');
  await press(page, 'Unpair');
  await capture('terminals-unpair');
  await press(page, 'Unpair');
  await expect(page.getByText('Available terminals')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await capture('terminals-offline');
});
