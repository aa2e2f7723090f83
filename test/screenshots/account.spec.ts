import { expect, getTab, pressButtons, test } from './support/fixtures';

test('sign-in', async ({ page, capture }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await capture('sign-in');

  const popup = page.waitForEvent('popup');
  await pressButtons(page, 'Continue');
  await (await popup).waitForLoadState();
  await capture('sign-in-busy');

  await (await popup).close();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('sign-in-error');
});

test('profile', async ({ page, signIn, capture }) => {
  await signIn('demo');
  // The currency check needs the products.
  await expect(page.getByText('Apple', { exact: true })).toBeAttached();
  await getTab(page, 'Profile').click();
  await capture('profile');

  await pressButtons(page, 'Edit profile');
  await capture('profile-edit');
  await page.getByTestId('picker-Currency').selectOption('GBP');
  await pressButtons(page, 'Save');
  await capture('profile-currency-confirm');
  await pressButtons(page, 'Cancel');
  await page.getByTestId('picker-Currency').selectOption('JPY');
  await pressButtons(page, 'Save');
  await expect(page.getByText(/different number of decimals/)).toBeVisible();
  await capture('profile-currency-refused');
  await pressButtons(page, 'Back');
  await capture('profile-discard');
  await pressButtons(page, 'Discard');

  await pressButtons(page, 'Sign out');
  await capture('profile-sign-out');
  await pressButtons(page, 'Cancel');
  await pressButtons(page, 'Delete account');
  await capture('delete');
  await pressButtons(page, 'Delete account');
  await capture('delete-confirm');

  let failRequest = () => {};
  await page.route('**/deleteAccount', (route) => void (failRequest = () => route.abort()));
  await pressButtons(page, 'Delete everything');
  await capture('delete-running');
  failRequest();
  await expect(page.getByText("Deletion didn't finish")).toBeVisible();
  await capture('delete-interrupted');
});

test('taxes', async ({ page, context, signIn, capture }) => {
  await signIn('demo');
  await getTab(page, 'Profile').click();
  await pressButtons(page, 'Taxes');
  await page.getByRole('switch', { name: 'Sugar Tax Active' }).click();
  await capture('taxes');

  await pressButtons(page, 'Edit VAT');
  await capture('tax-edit');
  await pressButtons(page, 'Delete tax');
  await pressButtons(page, 'Delete');
  await expect(page.getByText(/on past sales/)).toBeVisible();
  await capture('tax-in-use');
  await pressButtons(page, 'Back');

  await pressButtons(page, 'Add tax');
  await pressButtons(page, 'Save');
  await capture('tax-invalid');
  await page.getByLabel('Name', { exact: true }).fill('vat');
  await page.getByLabel('Rate', { exact: true }).fill('7.5');
  await pressButtons(page, 'Save');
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
  await pressButtons(page, 'Taxes');
  await expect(page.getByText('No taxes')).toBeVisible();
  await capture('taxes-empty');
  await pressButtons(page, 'Back');

  let answerWithNoTerminals = () => {};
  const json = { result: { terminals: [] } };
  await page.route(
    '**/discoverTerminals',
    (route) => void (answerWithNoTerminals = () => route.fulfill({ json })),
  );
  await pressButtons(page, 'Terminals');
  await capture('terminals-searching');
  answerWithNoTerminals();
  await expect(page.getByText('No terminals found')).toBeVisible();
  await capture('terminals-none');

  await page.unroute('**/discoverTerminals');
  await pressButtons(page, 'Search again');
  await expect(page.getByText('Available terminals')).toBeVisible();
  await capture('terminals-available');
  await pressButtons(page, 'Pair Counter terminal');
  await expect(page.getByText('Paired terminal')).toBeVisible();
  await capture('terminals-paired');

  await terminal.setBehavior(seller.terminalId, { payment: 'offline' });
  await pressButtons(page, 'Search again');
  await expect(page.getByText(/switched on/)).toBeVisible();
  await capture('terminals-unreachable');
  await pressButtons(page, 'Unpair');
  await capture('terminals-unpair');
  await pressButtons(page, 'Unpair');
  await expect(page.getByText('Available terminals')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await capture('terminals-offline');
});
